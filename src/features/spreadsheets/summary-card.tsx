import { plural, t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { announceUndo, attempt } from '@/components/outcomes';
import { billsOf, totalsOf } from '@/domain/finance/figures';
import { countItems, countPhotos } from '@/domain/labels';
import { sumOf } from '@/domain/money/amounts';
import { isStopped } from '@/domain/payments/bill';
import { addedBy } from '@/domain/payments/fees';
import type { Choices } from '@/spreadsheet/import/choices';
import { entriesToWrite, type Preview } from '@/spreadsheet/import/preview';
import { isOpen } from '@/spreadsheet/import/questions';
import type { Problem } from '@/spreadsheet/import/row';
import { importPreview } from '@/spreadsheet/import/write';
import { useMoney } from '@/state/money';
import { useJournal } from '@/state/services';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { SwitchRow } from '@/ui/toggles';
import { placeText } from './row-lists';
import { TaskProgress } from './task-progress';
import { useTask } from './use-task';

const Figures = memo(function Figures({ preview }: { preview: Preview }): ReactElement {
  const money = useMoney();
  const items = preview.added.map(({ item }) => item);
  const orders = preview.orders.filter(({ before }) => !before).length;
  const photos = sumOf(preview.added, ({ pictures }) => pictures.length);
  const problems = preview.problems.filter(({ kind }) => kind !== 'rounded');
  const totals = totalsOf(items);
  const wishes = items.filter(({ wish }) => wish).length;
  const added =
    sumOf(billsOf(items), (bill) => (isStopped(bill) ? 0 : addedBy(bill.purchase.instalments))) +
    sumOf(items, (item) => sumOf(item.makeup, ({ fee }) => fee)) +
    totals.materials;
  const [prices, extras, owed] = [money(totals.spent - added), money(added), money(totals.outstanding)];
  return (
    <>
      <Column gap="none">
        <Text variant="small" tone="muted">{t`Total spent`}</Text>
        <Text variant="display">{money(totals.spent)}</Text>
        {added > 0 && (
          <Text
            variant="small"
            tone="muted"
          >{t`${prices} in prices, and ${extras} in shipping and other costs`}</Text>
        )}
      </Column>
      <Row wrap gap="xs">
        <Badge tint="green" label={countItems(items.length - wishes)} />
        {wishes > 0 && <Badge tint="violet" label={plural(wishes, { one: '# wish', other: '# wishes' })} />}
        {orders > 0 && <Badge tint="neutral" label={plural(orders, { one: '# order', other: '# orders' })} />}
        {photos > 0 && <Badge tint="blue" label={countPhotos(photos)} />}
        {totals.outstanding > 0 && <Badge tint="amber" label={t`${owed} to pay`} />}
        {totals.unknownCosts > 0 && (
          <Badge
            tint="neutral"
            label={plural(totals.unknownCosts, { one: '# cost not known', other: '# costs not known' })}
          />
        )}
        {problems.length > 0 && (
          <Badge tint="red" label={plural(problems.length, { one: '# problem', other: '# problems' })} />
        )}
      </Row>
    </>
  );
});

function Rounding({ problems }: { problems: readonly Problem[] }): ReactElement | null {
  const rounded = problems.filter(({ kind }) => kind === 'rounded');
  if (rounded.length === 0) return null;
  const place = placeText(rounded[0]!);
  return (
    <Text variant="small" tone="muted">
      {plural(rounded.length, {
        one: `One amount is rounded, to what its cell shows or to two decimals (${place}).`,
        other: `# amounts are rounded, to what their cells show or to two decimals (first: ${place}).`,
      })}
    </Text>
  );
}

function wordsFor(count: number, updates: number): { action: string; done: string } {
  if (updates === 0)
    return {
      action: plural(count, { one: 'Import # item', other: 'Import # items' }),
      done: plural(count, { one: '# item imported', other: '# items imported' }),
    };
  if (count > 0)
    return {
      action: t`Import ${count} and update ${updates}`,
      done: t`${count} imported, ${updates} updated`,
    };
  return {
    action: plural(updates, { one: 'Update # item', other: 'Update # items' }),
    done: plural(updates, { one: '# item updated', other: '# items updated' }),
  };
}

interface Props {
  name: string;
  preview: Preview;
  choices: Choices;
  /** The preview has yet to follow the latest choice. */
  isStale: boolean;
  onHiddenRows: (areImported: boolean) => void;
}

export function SummaryCard({ name, preview, choices, isStale, onHiddenRows }: Props): ReactElement {
  const journal = useJournal();
  const task = useTask();
  const { added, unchanged, questions, hiddenRows } = preview;
  const entries = entriesToWrite(preview);
  const changed = [...preview.changed, ...preview.orders.filter(({ before }) => before)];
  const updates = changed.filter(({ isChosen }) => isChosen).length;
  const { action, done } = wordsFor(added.length, updates);
  const isWaiting = isStale || questions.some(isOpen);

  async function run() {
    const imported = await task.run((control) =>
      importPreview(journal, preview, { ...control, name, choices }),
    );
    if (!imported) return;
    const lacking = imported.withoutPicture.length;
    const remark = plural(lacking, {
      one: 'A picture of # item could not be read.',
      other: 'Pictures of # items could not be read.',
    });
    announceUndo(lacking > 0 ? `${done} · ${remark}` : done, imported.undo);
    router.dismissTo('/');
  }

  return (
    <Card title={added.length + changed.length === 0 ? t`Nothing to import` : undefined}>
      {added.length > 0 && <Figures preview={preview} />}
      {changed.length > 0 && (
        <Text>
          {plural(changed.length, {
            one: '# row differs from its item. See below.',
            other: '# rows differ from their items. See below.',
          })}
        </Text>
      )}
      {unchanged.length > 0 && (
        <Text tone="muted">
          {plural(unchanged.length, {
            one: '# row is in your journal already, and is not added again.',
            other: '# rows are in your journal already, and are not added again.',
          })}
        </Text>
      )}
      {added.length + changed.length + unchanged.length === 0 && (
        <Text tone="muted">{t`No row names an item. Check below which column holds the names.`}</Text>
      )}
      <Rounding problems={preview.problems} />
      {hiddenRows > 0 && (
        <SwitchRow
          label={plural(hiddenRows, { one: 'Include # hidden row', other: 'Include # hidden rows' })}
          value={choices.withHiddenRows}
          onChange={onHiddenRows}
        />
      )}
      {added.length + updates > 0 && (
        <Button
          kind="primary"
          label={action}
          disabled={isWaiting}
          busy={task.progress !== null}
          onPress={() => attempt(run())}
        />
      )}
      <TaskProgress
        label={t`Importing`}
        task={task}
        canCancel={entries.some(({ pictures }) => pictures.length > 0)}
      />
      {questions.some(isOpen) && (
        <Text variant="small" tone="muted">{t`Answer the questions above first. The total may change.`}</Text>
      )}
    </Card>
  );
}
