import type { ComponentProps, ReactElement } from 'react';
import type { Bill } from '@/domain/payments/bill';
import { ItemRow } from '../item-row';
import { openBill } from '../links';

type Props = { bill: Bill } & Pick<ComponentProps<typeof ItemRow>, 'detail' | 'figure' | 'action'>;

/** A purchase's item, or an order under its own name with its first item's picture. */
export function BillRow({ bill, ...row }: Props): ReactElement {
  const item = bill.order ? { ...bill.item, name: bill.name, sale: null } : bill.item;
  return <ItemRow {...row} item={item} onPress={() => openBill(bill)} />;
}
