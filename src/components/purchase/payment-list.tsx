import { t } from '@lingui/core/macro';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement, type ReactNode } from 'react';
import { attempt } from '../outcomes';
import {
  isShippingNeverQuoted,
  nextKindOf,
  paymentsOf,
  remainderOf,
  restOf,
  unplannedOf,
} from '@/domain/payments/instalments';
import { newInstalment } from '@/domain/records';
import type { Instalment, Purchase } from '@/domain/types';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { useAmounts } from '../payments/use-amounts';
import { useReminderNote } from '../reminder-note';
import { PaymentRow } from './payment-row';
import { PaymentSheet } from './payment-sheet';

interface Props {
  purchase: Purchase;
  /** False in an editor, where nothing is saved before the whole form is. */
  isSaved?: boolean;
  /** Why the unpaid rows no longer count, if they do not. */
  stopped?: string;
  /** Beside "Add payment". */
  more?: ReactNode;
  errorAt?: (index: number) => string | undefined;
  onTick: (instalment: Instalment) => unknown;
  onPut: (instalment: Instalment, before: Instalment) => Promise<unknown>;
  onRemove: (instalment: Instalment) => Promise<unknown>;
}

/** The payment plan, the same in an editor and on a page. */
export function PaymentList({
  purchase,
  isSaved,
  stopped,
  more,
  errorAt,
  onTick,
  onPut,
  onRemove,
}: Props): ReactElement {
  const noteFor = useReminderNote();
  const amounts = useAmounts(purchase);
  const [opened, open] = useState<Instalment | null>(null);
  const { instalments } = purchase;
  const remainder = instalments.length > 0 && !stopped ? remainderOf(purchase) : null;
  const unquoted = !stopped && instalments.find((row) => isShippingNeverQuoted(purchase, row));
  const unplanned = unplannedOf(purchase) ?? 0;
  const amount = amounts.part(Math.abs(unplanned));

  function addRemainder() {
    const row = newInstalment('final', restOf(purchase, remainder));
    return attempt(onPut(row, row));
  }

  return (
    <Column gap="s">
      {instalments.length > 0 && (
        <Column gap="xs" role="list" aria-label={t`Payments`}>
          {paymentsOf(purchase).map((row) => (
            <PaymentRow
              key={row.id}
              purchase={purchase}
              instalment={row}
              error={errorAt?.(instalments.indexOf(row))}
              stopped={row.paidAt === null ? stopped : undefined}
              reminder={stopped ? null : noteFor(row)}
              onTick={() => onTick(row)}
              onOpen={() => open(row)}
            />
          ))}
        </Column>
      )}
      {unplanned < 0 && !stopped && (
        <Banner
          tint="amber"
          icon={TriangleAlert}
          title={t`The payments are ${amount} above the total price.`}
        />
      )}
      {remainder ? (
        <Button kind="dashed" label={t`Add the remaining ${amount}`} onPress={addRemainder} />
      ) : null}
      {unquoted && (
        <Button
          kind="dashed"
          label={t`It came with no shipping fee`}
          onPress={() => attempt(onRemove(unquoted))}
        />
      )}
      {!stopped && (
        <Row wrap spread gap="none">
          <Button
            kind="plain"
            icon={Plus}
            label={t`Add payment`}
            onPress={() => open(newInstalment(nextKindOf(purchase)))}
          />
          {more}
        </Row>
      )}
      {opened && (
        <PaymentSheet
          purchase={purchase}
          instalment={opened}
          isSaved={isSaved}
          onSave={onPut}
          onRemove={async () => (await attempt(onRemove(opened))) && open(null)}
          onClose={() => open(null)}
        />
      )}
    </Column>
  );
}
