import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { SearchSheet } from '@/components/search-sheet';
import { fold } from '@/domain/text';
import { COLUMNS, isOfExports } from '@/spreadsheet/columns';
import { columnTitle, type SheetColumn, type Target } from '@/spreadsheet/layout/match-columns';
import { HEADERS } from '@/spreadsheet/words/headers';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { RadioRow } from '@/ui/toggles';
import { Capped } from './capped';
import { useCellText } from './use-cell-text';

const TARGETS = (['toNotes', 'drop', ...HEADERS.meanings.filter((key) => !isOfExports(key))] as const).map(
  (id) => ({ id }),
);

const labelOf = (target: Target): string =>
  target === 'toNotes' ? t`Keep in the notes` : target === 'drop' ? t`Leave out` : COLUMNS[target].label();
const textOf = ({ id }: { id: Target }) => fold(labelOf(id));

interface Props {
  columns: readonly SheetColumn[];
  onMatch: (id: string, target: Target) => void;
}

export function ColumnsCard({ columns, onMatch }: Props): ReactElement | null {
  const [changing, setChanging] = useState<SheetColumn | null>(null);
  const cellText = useCellText();
  if (columns.length === 0) return null;
  return (
    <Card tight title={t`Columns`}>
      <Capped entries={columns.filter(({ examples }) => examples.length > 0)} first={20}>
        {(column) => (
          <ListRow
            title={`${columnTitle(column)} → ${labelOf(column.target)}`}
            tone={column.target === 'drop' ? 'muted' : 'text'}
            detail={cellText(column.examples[0]!.text.slice(0, 60))}
            onPress={() => setChanging(column)}
          />
        )}
      </Capped>
      {changing && (
        <SearchSheet
          isChoice
          title={columnTitle(changing)}
          header={
            <Text variant="small" tone="muted" numberOfLines={2}>
              {changing.examples
                .slice(0, 3)
                .map(({ text }) => cellText(text))
                .join(' · ')}
            </Text>
          }
          entries={TARGETS}
          textOf={textOf}
          row={({ id }) => (
            <RadioRow
              label={labelOf(id)}
              checked={id === changing.target}
              onPress={() => {
                onMatch(changing.id, id);
                setChanging(null);
              }}
            />
          )}
          onClose={() => setChanging(null)}
        />
      )}
    </Card>
  );
}
