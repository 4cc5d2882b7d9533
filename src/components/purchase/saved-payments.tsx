import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { attempt } from '../outcomes';
import { usePay } from '../payments/use-pay';
import { usePurchaseEdit } from '../payments/use-purchase-edit';
import {
  changeInstalment,
  instalmentTitle,
  withInstalment,
  withoutInstalment,
} from '@/domain/payments/instalments';
import type { Instalment, Item, Purchase } from '@/domain/types';
import { PaymentList } from './payment-list';

/** The payment rows on Item Detail. Each change is saved at once, with Undo. */
export function SavedPayments({ item, purchase }: { item: Item; purchase: Purchase }): ReactElement {
  const edit = usePurchaseEdit();
  const { pay, sheet } = usePay();

  function untick(row: Instalment) {
    const payment = instalmentTitle(purchase, row);
    void attempt(
      edit(item, t`${payment} marked as not paid`, (latest) =>
        changeInstalment(latest, row.id, { paidAt: null }),
      ),
    );
  }

  return (
    <>
      <PaymentList
        purchase={purchase}
        onTick={(row) => (row.paidAt === null ? pay(item, row) : untick(row))}
        onPut={(row) => edit(item, t`Payment saved`, (latest) => withInstalment(latest, row))}
        onRemove={({ id }) => edit(item, t`Payment removed`, (latest) => withoutInstalment(latest, id))}
      />
      {sheet}
    </>
  );
}
