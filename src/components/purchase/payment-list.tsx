import { t } from '@lingui/core/macro';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { attempt } from '../outcomes';
import { nextKindOf, remainderOf, unplannedOf } from '@/domain/payments/instalments';
import { newInstalment } from '@/domain/records';
import type { Instalment, Purchase } from '@/domain/types';
import { useMoney } from '@/state/snapshot';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { PaymentRow } from './payment-row';
import { PaymentSheet } from './payment-sheet';

interface Props {
  purchase: Purchase;
  /** The verb that closes a payment's sheet. */
  action?: string;
  errorAt?: (index: number) => string | undefined;
  onTick: (instalment: Instalment) => void;
  onPut: (instalment: Instalment) => Promise<unknown>;
  onRemove: (instalment: Instalment) => Promise<unknown>;
}

/** The payment plan, the same in the editor and on Item Detail. */
export function PaymentList({ purchase, action, errorAt, onTick, onPut, onRemove }: Props): ReactElement {
  const money = useMoney();
  const [opened, open] = useState<Instalment | null>(null);
  // One id for the suggested row, so that a double tap adds it once.
  const [suggested, setSuggested] = useState(() => newInstalment('final'));
  const { instalments } = purchase;
  const remainder = instalments.length > 0 ? remainderOf(purchase) : null;
  const unplanned = unplannedOf(purchase) ?? 0;
  const amount = money(Math.abs(unplanned));

  async function addRemainder() {
    if (await attempt(onPut({ ...suggested, amount: remainder }))) setSuggested(newInstalment('final'));
  }

  return (
    <Column gap="s">
      {instalments.length > 0 && (
        <Column gap="xs" role="list" aria-label={t`Payments`}>
          {instalments.map((row, index) => (
            <PaymentRow
              key={row.id}
              purchase={purchase}
              instalment={row}
              error={errorAt?.(index)}
              onTick={() => onTick(row)}
              onOpen={() => open(row)}
            />
          ))}
        </Column>
      )}
      {unplanned < 0 && (
        <Banner
          tint="amber"
          icon={TriangleAlert}
          title={t`The payments are ${amount} above the total price.`}
        />
      )}
      {remainder ? (
        <Button kind="dashed" label={t`Add the remaining ${amount}`} onPress={addRemainder} />
      ) : null}
      <Row>
        <Button
          kind="plain"
          icon={Plus}
          label={t`Add payment`}
          onPress={() => open(newInstalment(nextKindOf(purchase)))}
        />
      </Row>
      {opened && (
        <PaymentSheet
          purchase={purchase}
          instalment={opened}
          action={action}
          onSave={onPut}
          onRemove={async () => (await attempt(onRemove(opened))) && open(null)}
          onClose={() => open(null)}
        />
      )}
    </Column>
  );
}
