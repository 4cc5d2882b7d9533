import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { ListRow } from '@/ui/list-row';
import { LongList } from '@/ui/long-list';
import { SearchField } from '@/ui/search-field';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { Tick } from '@/ui/toggles';
import { findCurrencies } from './currencies';

interface Props {
  chosen?: string;
  onPick: (currency: string) => unknown;
  onClose: () => void;
}

export function CurrencyPicker({ chosen, onPick, onClose }: Props): ReactElement {
  const [query, setQuery] = useState('');
  return (
    <Sheet tall title={t`Currency`} onClose={onClose}>
      <SearchField label={t`Search currencies`} value={query} onChange={setQuery} />
      <LongList
        rows={findCurrencies(query)}
        rowHeight={60}
        query={query}
        empty={<Text tone="muted">{t`Nothing matches`}</Text>}
      >
        {({ code, name }) => (
          <ListRow
            aria-current={code === chosen}
            title={code}
            detail={name}
            trailing={code === chosen ? <Tick checked /> : null}
            onPress={() => onPick(code)}
          />
        )}
      </LongList>
    </Sheet>
  );
}
