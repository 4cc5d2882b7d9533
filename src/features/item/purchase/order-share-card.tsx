import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { openBill } from '@/components/links';
import { ArrivedButton } from '@/components/payments/arrived-button';
import { useAmounts } from '@/components/payments/use-amounts';
import { Delays } from '@/components/purchase/purchase-facts';
import { paymentStatusOf } from '@/domain/items/status';
import { PAYMENT_STATUS_LABELS } from '@/domain/labels';
import { awaitedOn } from '@/domain/orders/arrival';
import { isParcel, orderLabelOf, type OrderShare } from '@/domain/orders/shares';
import { hasOpenPrice, spentOn } from '@/domain/payments/bill';
import { dotted } from '@/domain/text';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';

/** An item's part in an order, and the way to that order. */
export function OrderShareCard({ share: { bill, item, amount } }: { share: OrderShare }): ReactElement {
  const { order } = bill;
  const { part } = useAmounts(order);
  const [share, total] = [part(amount ?? 0), part(spentOn(bill) ?? 0)];
  const status = order.cancelledAt
    ? t`Order cancelled`
    : (amount !== null || order.totalPrice === null) && PAYMENT_STATUS_LABELS[paymentStatusOf(order)]();
  // Nothing is sent before its price is paid.
  const canArrive = awaitedOn(bill).includes(item!) && !hasOpenPrice(bill);
  return (
    <Card
      title={orderLabelOf(bill)}
      aside={
        <Text variant="small" tone="muted" style={{ flexShrink: 1 }}>
          {dotted(order.store, status)}
        </Text>
      }
    >
      <ListRow
        role="link"
        title={bill.name}
        detail={amount === null ? t`Price not known yet` : t`Its share is ${share} of ${total}`}
        onPress={() => openBill(bill)}
      />
      <Delays purchase={order} />
      {canArrive && <ArrivedButton bill={bill} only={isParcel(bill) ? undefined : item!} />}
    </Card>
  );
}
