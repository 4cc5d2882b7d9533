import { plural, t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { Fact, Facts } from '@/components/facts';
import { attempt } from '@/components/outcomes';
import { ArrivedButton } from '@/components/payments/arrived-button';
import { usePurchaseEdit } from '@/components/payments/use-purchase-edit';
import { PURCHASE_FIELDS } from '@/domain/fields';
import { MODULE_LABELS, PAYMENT_STATUS_LABELS } from '@/domain/labels';
import { reopened } from '@/domain/payments/endings';
import { paymentStatusOf, purchaseWait, settledOn } from '@/domain/status';
import type { Day, Item, Purchase } from '@/domain/types';
import { useMoney } from '@/state/snapshot';
import { useToday } from '@/state/today';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Column, Row, SideBySide } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { CancelSheet } from '@/components/purchase/cancel-sheet';
import { SavedPayments } from '@/components/purchase/saved-payments';

interface Props {
  item: Item;
  purchase: Purchase;
}

const NOTES = ['foreignPrice', 'orderNumber', 'trackingNumber'] as const;

function describeWait({ item, purchase }: Props, today: Day): string | null {
  if (purchase.cancelledAt) return t`Order cancelled`;
  const days = purchaseWait(purchase, today);
  if (days === null) return null;
  if (purchase.deliveredAt)
    return plural(days, { 0: 'Arrived the same day', one: 'Took # day', other: 'Took # days' });
  return item.sale || purchase.orderDate! > today
    ? null
    : plural(days, { 0: 'Ordered today', one: 'Waiting # day', other: 'Waiting # days' });
}

function Progress({ purchase }: { purchase: Purchase }): ReactElement {
  const money = useMoney();
  const { totalPrice, instalments, manualStatus } = purchase;
  const status = paymentStatusOf(purchase);
  const settled = settledOn(purchase);
  const paid = money(settled);
  const total = money(totalPrice ?? 0);
  // A deposit that was only marked by hand has no amount to show.
  const isMeasured = Boolean(totalPrice) && (instalments.length > 0 || manualStatus !== 'deposit_paid');
  const price =
    totalPrice !== null
      ? total
      : settled > 0
        ? t`${paid} so far, total not known yet`
        : t`Price not known yet`;
  return (
    <Column gap="s">
      <Row spread wrap>
        <Text variant="strong">{isMeasured ? t`${paid} of ${total}` : price}</Text>
        <Text variant="label" tone={status === 'paid' ? 'green' : 'muted'}>
          {PAYMENT_STATUS_LABELS[status]()}
        </Text>
      </Row>
      {isMeasured && <ProgressBar label={t`Payment progress`} fraction={settled / totalPrice!} />}
    </Column>
  );
}

function OpenOrder({ item, purchase, onCancel }: Props & { onCancel: () => void }): ReactElement {
  const isAwaited = purchase.deliveredAt === null;
  return (
    <>
      <Progress purchase={purchase} />
      <SavedPayments item={item} purchase={purchase} />
      <Facts
        fields={PURCHASE_FIELDS}
        of={purchase}
        only={['orderDate', isAwaited ? 'expectedDelivery' : 'deliveredAt', ...NOTES]}
      />
      {isAwaited && (!item.sale || purchase.expectedDelivery) && (
        <SideBySide>
          <ArrivedButton item={item} />
          {!item.sale && <Button kind="outline" label={t`Cancel order`} onPress={onCancel} />}
        </SideBySide>
      )}
    </>
  );
}

function CancelledOrder({ item, purchase, onCorrect }: Props & { onCorrect: () => void }): ReactElement {
  const edit = usePurchaseEdit();
  const money = useMoney();
  const { name } = item;
  return (
    <>
      <Facts
        fields={PURCHASE_FIELDS}
        of={purchase}
        only={[
          'orderDate',
          'cancelledAt',
          ...NOTES,
          'totalBeforeCancelling',
          'paidBeforeCancelling',
          'refund',
        ]}
      >
        <Fact label={t`Kept by the shop`} value={money(purchase.totalPrice ?? 0)} />
      </Facts>
      <SideBySide>
        <Button label={t`Change refund`} onPress={onCorrect} />
        <Button
          kind="outline"
          label={t`Reopen order`}
          onPress={() => attempt(edit(item, t`Order of “${name}” reopened`, reopened))}
        />
      </SideBySide>
    </>
  );
}

export function PurchaseCard(props: Props): ReactElement {
  const [isCancelling, setCancelling] = useState(false);
  const summary = [props.purchase.store, describeWait(props, useToday())].filter(Boolean).join(' · ');
  const openSheet = () => setCancelling(true);
  return (
    <Card
      title={MODULE_LABELS.purchase()}
      aside={
        <Text variant="small" tone="muted" style={{ flexShrink: 1 }}>
          {summary}
        </Text>
      }
    >
      {props.purchase.cancelledAt ? (
        <CancelledOrder {...props} onCorrect={openSheet} />
      ) : (
        <OpenOrder {...props} onCancel={openSheet} />
      )}
      {isCancelling && <CancelSheet {...props} onClose={() => setCancelling(false)} />}
    </Card>
  );
}
