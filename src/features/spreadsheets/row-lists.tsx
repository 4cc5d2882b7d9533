import { t } from '@lingui/core/macro';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { StatusBadges } from '@/components/status-badges';
import { formatDay } from '@/domain/days';
import { priceOf } from '@/domain/items/price';
import { CATEGORY_LABELS, countPhotos, type Label } from '@/domain/labels';
import { purchaseOf } from '@/domain/orders/shares';
import { MAX_NOTES } from '@/domain/schema/field-kinds';
import { dotted } from '@/domain/text';
import type { RowChoice } from '@/spreadsheet/import/choices';
import type { LeftOut, Reason } from '@/spreadsheet/import/collect';
import { MAX_PICTURES, type Entry } from '@/spreadsheet/import/preview';
import type { Place, Problem, ProblemKind } from '@/spreadsheet/import/row';
import { useMoney } from '@/state/money';
import { IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { textWidth } from '@/ui/text-scale';
import { Capped } from './capped';
import { useCellText } from './use-cell-text';

const PROBLEM_LABELS: Record<Exclude<ProblemKind, 'rounded'>, Label> = {
  amount: () => t`Not readable as an amount. Kept in the notes.`,
  day: () => t`Not readable as a date. Kept in the notes.`,
  partialDay: () => t`Not a whole date. Kept in the notes.`,
  word: () => t`Not understood. Kept in the notes.`,
  tooLong: () => t`Too long for its field. Kept in the notes.`,
  order: () => t`Earlier than the date that it must follow. Kept in the notes.`,
  disagrees: () => t`Does not agree with the row’s payments. Kept in the notes.`,
  formula: () => t`A formula with no result. Save the file in your spreadsheet program and try again.`,
  pictures: () => t`An item holds ${MAX_PICTURES} photos. The other pictures are left out.`,
  tooMany: () => t`More than an item has room for.`,
  shortened: () => t`Shortened, and kept whole in the notes.`,
  unnamed: () => t`The row has no name. It is imported as “Unnamed”.`,
  notesCut: () => t`Notes hold ${MAX_NOTES} characters. The rest is left out.`,
};

const REASON_LABELS: Record<Reason, Label> = {
  title: () => t`Above the list`,
  header: () => t`The header again`,
  heading: () => t`A heading`,
  total: () => t`A total`,
  note: () => t`A remark`,
  empty: () => t`Names no item`,
  beside: () => t`Beside the list`,
  hidden: () => t`Hidden`,
  chosen: () => t`Left out by you`,
};

export type ChooseRow = (place: Place, choice: RowChoice) => void;

export const placeText = ({ tab, row }: Place): string => (tab ? t`${tab}, row ${row}` : t`Row ${row}`);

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

function WithAction({ action, children }: { action: ReactNode; children: ReactNode }): ReactElement {
  return (
    <Row gap="xs">
      <Column grow>{children}</Column>
      {action}
    </Row>
  );
}

const countOf = ({ length }: readonly unknown[]) => <Text tone="muted">{length.toLocaleString()}</Text>;

export function ProblemsCard({ problems }: { problems: readonly Problem[] }): ReactElement | null {
  const cellText = useCellText();
  const listed = problems.flatMap(({ kind, ...problem }) => (kind === 'rounded' ? [] : { kind, ...problem }));
  if (listed.length === 0) return null;
  return (
    <Card title={t`Problems`}>
      <Capped entries={listed}>
        {({ column, kind, ...problem }) => {
          const [place, text] = [placeText(problem), cellText(problem.text)];
          return (
            <Lines title={text ? t`${place}, ${column}: “${text}”` : place} detail={PROBLEM_LABELS[kind]()} />
          );
        }}
      </Capped>
    </Card>
  );
}

export function LeftOutCard({
  rows,
  onChoose,
}: {
  rows: readonly LeftOut[];
  onChoose: ChooseRow;
}): ReactElement | null {
  const cellText = useCellText();
  if (rows.length === 0) return null;
  // What she has just left out is at hand to be brought back.
  const sorted = [...rows].sort((a, b) => Number(b.reason === 'chosen') - Number(a.reason === 'chosen'));
  return (
    <Card title={t`Left out`} aside={countOf(rows)}>
      <Capped entries={sorted}>
        {(row) => {
          const place = placeText(row);
          const bringBack = (
            <IconButton
              icon={Plus}
              label={t`Import as an item: ${place}`}
              onPress={() => onChoose(row, 'in')}
            />
          );
          return (
            <WithAction action={row.reason !== 'beside' && bringBack}>
              <Lines title={cellText(row.text)} detail={`${place} · ${REASON_LABELS[row.reason]()}`} />
            </WithAction>
          );
        }}
      </Capped>
    </Card>
  );
}

function ItemLine({ entry: { item, pictures } }: { entry: Entry }): ReactElement {
  const money = useMoney();
  const price = priceOf(item);
  const { store, orderDate } = purchaseOf(item) ?? {};
  const photos = pictures.length > 0 && countPhotos(pictures.length);
  const facts = [CATEGORY_LABELS[item.category](), store, orderDate && formatDay(orderDate), photos];
  return (
    <Row wrap gap="m" style={styles.item}>
      <Column style={styles.words}>
        <Lines title={item.name} detail={dotted(...facts)} />
      </Column>
      <Column gap="xs" style={styles.figures}>
        {price !== null && <Text variant="label">{money(price)}</Text>}
        <StatusBadges item={item} />
      </Column>
    </Row>
  );
}

interface EntriesProps {
  entries: readonly Entry[];
  onChoose: ChooseRow;
}

export function AddedCard({ entries, onChoose }: EntriesProps): ReactElement | null {
  if (entries.length === 0) return null;
  return (
    <Card title={t`What will be added`} aside={countOf(entries)}>
      <Capped entries={entries}>
        {(entry) => {
          const { name } = entry.item;
          return (
            <WithAction
              action={
                <IconButton
                  icon={X}
                  label={t`Leave out ${name}`}
                  onPress={() => onChoose(entry.place, 'out')}
                />
              }
            >
              <ItemLine entry={entry} />
            </WithAction>
          );
        }}
      </Capped>
    </Card>
  );
}

export function UnchangedCard({ entries, onChoose }: EntriesProps): ReactElement | null {
  if (entries.length === 0) return null;
  return (
    <Card title={t`Already in your journal`} aside={countOf(entries)}>
      <Capped entries={entries} first={3}>
        {({ place, item: { name } }) => (
          <WithAction
            action={
              <IconButton
                icon={Plus}
                label={t`Add another ${name}`}
                onPress={() => onChoose(place, 'apart')}
              />
            }
          >
            <Lines title={name} detail={placeText(place)} />
          </WithAction>
        )}
      </Capped>
    </Card>
  );
}

const styles = StyleSheet.create({
  item: { justifyContent: 'flex-end', rowGap: 0 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(100) },
  figures: { alignItems: 'flex-end' },
});
