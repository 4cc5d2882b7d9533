import { t } from '@lingui/core/macro';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { searchMatcher } from '@/domain/search/search';
import type { Id } from '@/domain/types';
import { DELIBERATE } from '@/ui/arrow-keys';
import { Column } from '@/ui/layout';
import { LongList } from '@/ui/long-list';
import { SearchField } from '@/ui/search-field';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';

interface Props<Entry> {
  title: string;
  entries: readonly Entry[];
  /** The folded text that the search looks through. Declare it outside the component. */
  textOf: (entry: Entry) => string;
  row: (entry: Entry) => ReactElement;
  /** The rows are radios, few enough to be drawn all at once for the arrow keys. */
  isChoice?: boolean;
  /** Said where there are no entries at all. */
  empty?: string;
  /** Between the search and the list. */
  header?: ReactNode;
  footer?: (query: string) => ReactNode;
  onClose: () => void;
}

/** A list of any length in a sheet, with a search above it. */
export function SearchSheet<Entry extends { id: Id }>({
  title,
  entries,
  textOf,
  row,
  isChoice,
  empty,
  header,
  footer,
  onClose,
}: Props<Entry>): ReactElement {
  const [query, setQuery] = useState('');
  const found = useMemo(() => {
    const matches = searchMatcher(query);
    return query ? entries.filter((entry) => matches(textOf(entry))) : entries;
  }, [entries, query, textOf]);
  const choice = isChoice && ({ ...DELIBERATE, role: 'radiogroup', 'aria-label': title } as const);
  return (
    <Sheet tall title={title} onClose={onClose} footer={footer?.(query.trim())}>
      <SearchField label={t`Search`} value={query} onChange={setQuery} />
      {header}
      <Column {...choice} grow style={styles.list}>
        <LongList
          rows={found}
          rowHeight={64}
          query={query}
          drawsAll={isChoice}
          empty={
            <Text tone="muted" style={styles.empty}>
              {entries.length === 0 ? empty : t`Nothing matches this search.`}
            </Text>
          }
        >
          {row}
        </LongList>
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { minHeight: 0, marginBottom: -space.l },
  empty: { padding: space.xl, textAlign: 'center' },
});
