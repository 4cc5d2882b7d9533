import { plural, t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { offerUndo } from '@/components/outcomes';
import { totalsOf } from '@/domain/finance/figures';
import { sumOf } from '@/domain/money';
import { isFee } from '@/domain/payments/instalments';
import type { Item } from '@/domain/types';
import { importPreview, type Preview } from '@/spreadsheet/import/preview';
import { useJournal } from '@/state/services';
import { useMoney } from '@/state/snapshot';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';

const feesOnTop = ({ purchase }: Item) =>
  sumOf(purchase?.instalments ?? [], ({ kind, addedToTotal, amount }) =>
    isFee(kind) && addedToTotal ? amount : 0,
  );

function Figures({ items, problems }: Pick<Preview, 'items' | 'problems'>): ReactElement {
  const money = useMoney();
  const totals = useMemo(() => totalsOf(items), [items]);
  const wishes = items.filter(({ wish }) => wish).length;
  const added =
    sumOf(items, (item) => feesOnTop(item) + sumOf(item.makeup, ({ fee }) => fee)) + totals.materials;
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
        <Badge tint="green" label={plural(items.length - wishes, { one: '# item', other: '# items' })} />
        {wishes > 0 && <Badge tint="violet" label={plural(wishes, { one: '# wish', other: '# wishes' })} />}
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
}

export function SummaryCard({ preview }: { preview: Preview }): ReactElement {
  const journal = useJournal();
  const [progress, setProgress] = useState<number | null>(null);
  const { items, problems, questions, known } = preview;
  const count = items.length;
  const isOpen = questions.some(({ answer }) => !answer);

  async function run() {
    setProgress(0);
    const message = plural(count, { one: '# item imported', other: '# items imported' });
    const write = importPreview(journal, preview, (fraction) => setProgress(Math.floor(fraction * 20) / 20));
    if (await offerUndo(message, write)) router.dismissTo('/');
    else setProgress(null);
  }

  return (
    <Card title={count === 0 ? t`Nothing to import` : undefined}>
      {count > 0 && <Figures items={items} problems={problems} />}
      {known > 0 && (
        <Text tone="muted">
          {plural(known, {
            one: '# row is in your journal already, and is not added again.',
            other: '# rows are in your journal already, and are not added again.',
          })}
        </Text>
      )}
      {count + known === 0 && (
        <Text tone="muted">{t`No row names an item. Check below which column holds the names.`}</Text>
      )}
      {progress !== null && <ProgressBar label={t`Importing`} fraction={progress} />}
      {count > 0 && (
        <Button
          kind="primary"
          label={plural(count, { one: 'Import # item', other: 'Import # items' })}
          disabled={isOpen}
          busy={progress !== null}
          onPress={run}
        />
      )}
      {isOpen && (
        <Text variant="small" tone="muted">{t`Answer the questions above first. The total may change.`}</Text>
      )}
    </Card>
  );
}
