import { t } from '@lingui/core/macro';
import { dequal } from 'dequal';
import type { ReactElement } from 'react';
import type { Choices, Conflict, Resolution } from '@/backup/merge/conflict';
import type { Choice, Difference, Fact } from '@/domain/merge/difference';
import type { MergePreview } from '@/backup/merge/preview';
import { KIND_NAMES, titleOf } from '@/domain/collection';
import type { StoredRecord } from '@/domain/kinds';
import { unplannedOf } from '@/domain/payments/instalments';
import { foreignCurrencyOf, purchaseIn } from '@/domain/payments/purchase-in';
import { settledOn } from '@/domain/payments/bill';
import type { Id } from '@/domain/types';
import type { Journal } from '@/journal/journal';
import { useMoney } from '@/state/money';
import { Banner } from '@/ui/banner';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { DifferenceChoice } from './difference-choice';
import { factWords } from './fact-words';
import { SideButtons } from './side-buttons';

interface Props {
  journal: Journal;
  preview: MergePreview;
  conflict: Conflict;
  choices: Choices;
  resolution: Resolution;
  onChoose: (differences: Difference[], choice: Choice) => void;
}

const touchesPayments = ({ copies: { here, there } }: Conflict) =>
  !dequal(purchaseIn(here), purchaseIn(there));

/** What the chosen payments come to, since rows from two plans can count one payment twice. */
function PaymentResult({
  record,
  currency,
}: {
  record: StoredRecord;
  currency: string;
}): ReactElement | null {
  const money = useMoney();
  const purchase = purchaseIn(record);
  if (!purchase || purchase.totalPrice === null) return null;
  const excess = -unplannedOf(purchase)!;
  const total = money(purchase.totalPrice, currency);
  const paid = money(settledOn(purchase), currency);
  const above = money(excess, currency);
  return (
    <Banner
      tint={excess > 0 ? 'amber' : 'neutral'}
      title={t`With these choices, ${paid} of ${total} is paid`}
      detail={excess > 0 ? t`The payments add up to ${above} more than the total price.` : undefined}
    />
  );
}

/** One record that was changed on both devices. */
export function ConflictChoices({
  journal,
  preview,
  conflict,
  choices,
  resolution,
  onChoose,
}: Props): ReactElement {
  const money = useMoney();
  const { conflicts, backup } = preview;
  const { deviceName } = backup.record;
  const currency = preview.currency.after;
  const { differences } = conflict;
  const place = conflicts.indexOf(conflict) + 1;
  const count = conflicts.length;
  function nameOf(id: Id) {
    const kind = KIND_NAMES.find((name) => journal.snapshot.find(name, id)) ?? backup.kindOf(id);
    return kind
      ? titleOf({ kind, record: journal.snapshot.find(kind, id) ?? backup.read(id)! })
      : t`a removed item`;
  }
  function wordsOf(fact: Fact) {
    const isTheirs = differences.some(({ options }) => options.there?.includes(fact));
    const foreignCurrency = foreignCurrencyOf(conflict.copies[isTheirs ? 'there' : 'here']);
    return factWords(fact, (amount, its = currency) => money(amount, its), nameOf, foreignCurrency);
  }
  return (
    <Column gap="l">
      <Text variant="small" tone="muted">
        {count === 1
          ? t`Changed on both devices. Choose what to keep.`
          : t`${place} of ${count} changed on both devices. Choose what to keep.`}
      </Text>
      {differences.length > 1 && (
        <SideButtons deviceName={deviceName} onChoose={(side) => onChoose(differences, side)} />
      )}
      {differences.map((difference) => (
        <DifferenceChoice
          key={difference.key}
          difference={difference}
          owners={{ here: t`This device`, there: deviceName }}
          wordsOf={wordsOf}
          choice={choices.get(difference.key)}
          onChoose={(choice) => onChoose([difference], choice)}
        />
      ))}
      {resolution.problem && <Banner tint="red" title={resolution.problem} />}
      {resolution.record && touchesPayments(conflict) && (
        <PaymentResult record={resolution.record} currency={currency} />
      )}
    </Column>
  );
}
