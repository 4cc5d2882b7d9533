import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { differencesOf } from '@/backup/merge/conflict';
import type { Step } from '@/backup/merge/plan';
import { nameIn, type MergePreview } from '@/backup/merge/preview';
import { kindNamed } from '@/domain/collection';
import { DAYS_UNTIL_PURGE as days } from '@/journal/purge';
import { useMoney } from '@/state/money';
import { Banner } from '@/ui/banner';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { listOf } from '../describe';
import { CappedCard } from './capped-card';
import { titleOf } from './difference-choice';

function Line({ name, detail }: { name: string; detail: string }): ReactElement {
  return (
    <Column gap="none">
      <Text>{name}</Text>
      <Text variant="small" tone="muted" numberOfLines={2}>
        {detail}
      </Text>
    </Column>
  );
}

function recordRow(step: Step): ReactElement {
  const { id, kind, before, after } = step;
  return <Line key={id} name={nameIn(step)} detail={kindNamed(kind!).labelOf((after ?? before)!)} />;
}

function changeRow(step: Step): ReactElement {
  const changed = differencesOf({ kind: step.kind!, copies: { here: step.before!, there: step.after! } });
  return <Line key={step.id} name={nameIn(step)} detail={listOf(changed.map(titleOf))} />;
}

export function Cautions({ preview }: { preview: MergePreview }): ReactElement {
  const money = useMoney();
  const { before, after: currency } = preview.currency;
  const backupCurrency = preview.backup.settings.currency!;
  const { missing } = preview.photos;
  const relabelRow = ({ id, name, amount }: MergePreview['relabelled'][number]) => (
    <Line key={id} name={name} detail={`${money(amount, backupCurrency)} → ${money(amount, currency)}`} />
  );
  return (
    <>
      {missing > 0 && (
        <Banner
          tint="amber"
          title={plural(missing, {
            one: '# photo is missing or damaged',
            other: '# photos are missing or damaged',
          })}
          detail={t`Everything else can be merged.`}
        />
      )}
      {currency !== before && (
        <Banner tint="amber" title={t`This journal will use ${currency}, as the backup does`} />
      )}
      {currency !== backupCurrency && preview.relabelled.length === 0 && (
        <Banner
          tint="amber"
          title={t`The backup is in ${backupCurrency}, and this journal in ${currency}`}
          detail={t`Amounts are never converted. Choose the same currency on both devices.`}
        />
      )}
      <CappedCard
        title={t`To relabel as ${currency}`}
        hint={t`The backup is in ${backupCurrency}. Its amounts keep their figures: nothing is converted.`}
        entries={preview.relabelled}
        row={relabelRow}
      />
    </>
  );
}

/** What the merge does without asking. */
export function Effects({ preview: { effects } }: { preview: MergePreview }): ReactElement {
  return (
    <>
      <CappedCard title={t`To add`} entries={effects.added} row={recordRow} />
      <CappedCard title={t`To change`} entries={effects.changed} row={changeRow} />
      <CappedCard
        title={t`To delete`}
        hint={t`A deleted item waits in Recently deleted for ${days} days.`}
        entries={effects.deleted}
        row={recordRow}
      />
      <CappedCard
        title={t`To bring back`}
        hint={t`Deleted here, but edited or restored on the other device.`}
        entries={effects.returned}
        row={recordRow}
      />
      <CappedCard
        title={t`To keep`}
        hint={t`Deleted on the other device, which had not seen your edit.`}
        entries={effects.spared}
        row={recordRow}
      />
    </>
  );
}
