import { plural, t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { PURCHASE_FIELDS } from '@/domain/fields';
import { isSettled, paymentStatusOf } from '@/domain/items/status';
import { MODULE_LABELS, PAYMENT_STATUS_LABELS } from '@/domain/labels';
import { awaitedBillsFor } from '@/domain/orders/arrival';
import { isParcel } from '@/domain/orders/shares';
import { hasUnknownPayment, isCostKnown, settledOn, spentOn, type Bill } from '@/domain/payments/bill';
import { reopened } from '@/domain/payments/endings';
import { isForeign } from '@/domain/payments/foreign';
import { dotted } from '@/domain/text';
import type { Day, Purchase } from '@/domain/types';
import { purchaseWait } from '@/domain/waiting/waits';
import { useMoney } from '@/state/money';
import { useToday } from '@/state/today';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Column, Row, SideBySide } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { Fact, Facts } from '../facts';
import { attempt } from '../outcomes';
import { ArrivedButton } from '../payments/arrived-button';
import { useAmounts } from '../payments/use-amounts';
import { usePurchaseEdit } from '../payments/use-purchase-edit';
import { Receipts } from '../photos/receipts';
import { Delays, ForeignFacts } from './purchase-facts';
import { RefundSheet } from './refund-sheet';
import { SavedPayments } from './saved-payments';
import { SettledPurchase } from './settled-purchase';

interface Props {
  bill: Bill;
  onRefund: (cancels: boolean) => void;
}

const WHILE_AWAITED = ['expectedDelivery', 'estimate', 'shippedAt', 'disputeUntil'] as const;
const ONCE_DELIVERED = ['shippedAt', 'deliveredAt'] as const;
const NOTES = ['foreignPrice', 'orderNumber', 'trackingNumber'] as const;

const isSold = ({ item, order }: Bill) => !order && item.sale !== null;

/** The parcel's card, on the same page, has the button. */
const comesInParcel = ({ item, order }: Bill) => !order && awaitedBillsFor(item).some(isParcel);

function describeWait(bill: Bill, today: Day): string | null {
  const { purchase } = bill;
  if (purchase.cancelledAt) return t`Order cancelled`;
  const days = purchaseWait(purchase, today);
  if (days === null) return null;
  if (purchase.deliveredAt)
    return plural(days, { 0: 'Arrived the same day', one: 'Took # day', other: 'Took # days' });
  return isSold(bill) || purchase.orderDate! > today
    ? null
    : plural(days, { 0: 'Ordered today', one: 'Waiting # day', other: 'Waiting # days' });
}

function Progress({ purchase }: { purchase: Purchase }): ReactElement {
  const money = useMoney();
  const { totalPrice } = purchase;
  const status = paymentStatusOf(purchase);
  const settled = settledOn(purchase);
  const paid = money(settled);
  const total = useAmounts(purchase).total ?? '';
  const isMeasured = Boolean(totalPrice) && !hasUnknownPayment(purchase);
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

function OpenOrder({ bill, onRefund }: Props): ReactElement {
  const { purchase } = bill;
  const isAwaited = purchase.deliveredAt === null && !bill.isTakenOver;
  const refund = (settledOn(purchase) > 0 || hasUnknownPayment(purchase) || purchase.refund !== null) && (
    <Button
      kind="plain"
      label={purchase.refund ? t`Change refund` : t`Add refund`}
      onPress={() => onRefund(false)}
    />
  );
  return (
    <>
      {(purchase.totalPrice !== 0 || isCostKnown(bill)) && <Progress purchase={purchase} />}
      <SavedPayments bill={bill} more={refund} />
      <Facts
        fields={PURCHASE_FIELDS}
        of={purchase}
        only={['orderDate', ...(isAwaited ? WHILE_AWAITED : ONCE_DELIVERED), 'refund', ...NOTES]}
      >
        {isForeign(purchase) && <ForeignFacts purchase={purchase} />}
      </Facts>
      <Delays purchase={purchase} />
      <Receipts of={purchase} />
      {isAwaited && (!isSold(bill) || purchase.expectedDelivery) && (
        <SideBySide>
          {!comesInParcel(bill) && <ArrivedButton bill={bill} />}
          {!isSold(bill) && <Button kind="outline" label={t`Cancel order`} onPress={() => onRefund(true)} />}
        </SideBySide>
      )}
    </>
  );
}

function CancelledOrder({ bill, onRefund }: Props): ReactElement {
  const edit = usePurchaseEdit();
  const money = useMoney();
  const { name, purchase } = bill;
  const kept = spentOn(bill);
  return (
    <>
      <SavedPayments bill={bill} />
      <Facts
        fields={PURCHASE_FIELDS}
        of={purchase}
        only={['orderDate', 'cancelledAt', ...NOTES, 'totalPrice', 'refund']}
      >
        <Fact label={t`Kept by the shop`} value={kept === null ? t`Not known yet` : money(kept)} />
      </Facts>
      <Receipts of={purchase} />
      <SideBySide>
        <Button label={t`Change refund`} onPress={() => onRefund(true)} />
        <Button
          kind="outline"
          label={t`Reopen order`}
          onPress={() => attempt(edit(bill, t`Order of “${name}” reopened`, reopened))}
        />
      </SideBySide>
    </>
  );
}

export function PurchaseCard({ bill }: { bill: Bill }): ReactElement {
  const [refund, setRefund] = useState<{ cancels: boolean } | null>(null);
  const summary = dotted(bill.purchase.store, describeWait(bill, useToday()));
  const Body = bill.purchase.cancelledAt ? CancelledOrder : OpenOrder;
  // Decided when the page opens, so that the last tick does not fold the card under the finger.
  const [isFolded] = useState(!bill.order && isSettled(bill));
  const aside = (
    <Text variant="small" tone="muted" style={{ flexShrink: 1 }}>
      {summary}
    </Text>
  );
  const body = (
    <>
      <Body bill={bill} onRefund={(cancels) => setRefund({ cancels })} />
      {refund && <RefundSheet bill={bill} {...refund} onClose={() => setRefund(null)} />}
    </>
  );
  return isFolded ? (
    <SettledPurchase bill={bill}>
      {summary !== '' && aside}
      {body}
    </SettledPurchase>
  ) : (
    <Card title={MODULE_LABELS.purchase()} aside={aside}>
      {body}
    </Card>
  );
}
