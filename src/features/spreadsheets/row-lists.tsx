import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { StatusBadges } from '@/components/status-badges';
import { formatDay } from '@/domain/days';
import { MAX_NOTES } from '@/domain/field-kinds';
import { CATEGORY_LABELS, type Label } from '@/domain/labels';
import { priceOf } from '@/domain/status';
import type { Item } from '@/domain/types';
import type { Problem, ProblemKind } from '@/spreadsheet/import/row';
import type { Line } from '@/spreadsheet/read/table';
import { useMoney } from '@/state/snapshot';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { textWidth } from '@/ui/text-scale';
import { Capped } from './capped';

const PROBLEM_LABELS: Record<ProblemKind, Label> = {
  amount: () => t`Not readable as an amount. Kept in the notes.`,
  day: () => t`Not readable as a date. Kept in the notes.`,
  partialDay: () => t`Not a whole date. Kept in the notes.`,
  word: () => t`Not understood. Kept in the notes.`,
  tooLong: () => t`Too long for its field. Kept in the notes.`,
  order: () => t`Earlier than the date that it must follow. Kept in the notes.`,
  disagrees: () => t`Does not agree with the row’s payments. Kept in the notes.`,
  shortened: () => t`Shortened, and kept whole in the notes.`,
  unnamed: () => t`The row has no name. It is imported as “Unnamed”.`,
  notesCut: () => t`Notes hold ${MAX_NOTES} characters. The rest is left out.`,
};

function Lines({ title, detail }: { title: string; detail: string }): ReactElement {
  return (
    <Column gap="none">
      <Text numberOfLines={2}>{title.slice(0, 200)}</Text>
      <Text variant="small" tone="muted">
        {detail}
      </Text>
    </Column>
  );
}

export function ProblemsCard({ problems }: { problems: readonly Problem[] }): ReactElement {
  return (
    <Card title={t`Problems`}>
      <Capped entries={problems}>
        {({ row, column, text, kind }) => (
          <Lines
            title={text ? t`Row ${row}, ${column}: “${text}”` : t`Row ${row}`}
            detail={PROBLEM_LABELS[kind]()}
          />
        )}
      </Capped>
    </Card>
  );
}

export function LeftOutCard({ lines }: { lines: readonly Line[] }): ReactElement {
  return (
    <Card title={t`Rows that are not items`}>
      <Capped entries={lines}>
        {({ number: row, cells }) => (
          <Lines title={cells.filter((cell) => cell !== '').join(' · ')} detail={t`Row ${row}`} />
        )}
      </Capped>
    </Card>
  );
}

function ItemLine({ item }: { item: Item }): ReactElement {
  const money = useMoney();
  const price = priceOf(item);
  const { store, orderDate } = item.purchase ?? {};
  const facts = [CATEGORY_LABELS[item.category](), store, orderDate && formatDay(orderDate)];
  return (
    <Row wrap gap="m" style={styles.item}>
      <Column style={styles.words}>
        <Lines title={item.name} detail={facts.filter(Boolean).join(' · ')} />
      </Column>
      <Column gap="xs" style={styles.figures}>
        {price !== null && <Text variant="label">{money(price)}</Text>}
        <StatusBadges item={item} />
      </Column>
    </Row>
  );
}

export function ItemsCard({ items }: { items: readonly Item[] }): ReactElement {
  return (
    <Card title={t`What will be added`}>
      <Capped entries={items}>{(item) => <ItemLine item={item} />}</Capped>
    </Card>
  );
}

const styles = StyleSheet.create({
  item: { justifyContent: 'flex-end', rowGap: 0 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(120) },
  figures: { alignItems: 'flex-end' },
});
