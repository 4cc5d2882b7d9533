import { t } from '@lingui/core/macro';
import type { ReactElement, ReactNode } from 'react';
import { isStopped, type Bill } from '@/domain/payments/bill';
import { changeInstalment, instalmentTitle, withoutInstalment } from '@/domain/payments/instalments';
import { withEdited } from '@/domain/payments/row-edits';
import type { Instalment } from '@/domain/types';
import { attempt } from '../outcomes';
import { usePay } from '../payments/use-pay';
import { usePurchaseEdit } from '../payments/use-purchase-edit';
import { PaymentList } from './payment-list';

/** The payment rows of a saved purchase. Each change is saved at once, with Undo. */
export function SavedPayments({ bill, more }: { bill: Bill; more?: ReactNode }): ReactElement {
  const edit = usePurchaseEdit();
  const { pay, sheet } = usePay();
  const { purchase } = bill;

  function untick(row: Instalment) {
    const payment = instalmentTitle(purchase, row);
    return attempt(
      edit(bill, t`${payment} marked as not paid`, (latest) =>
        changeInstalment(latest, row.id, { paidAt: null }),
      ),
    );
  }

  return (
    <>
      <PaymentList
        purchase={purchase}
        isSaved
        stopped={
          !isStopped(bill) ? undefined : purchase.cancelledAt ? t`No longer due` : t`The buyer pays it`
        }
        more={more}
        onTick={(instalment) => (instalment.paidAt === null ? pay({ bill, instalment }) : untick(instalment))}
        onPut={(row, before) => edit(bill, t`Payment saved`, (latest) => withEdited(latest, before, row))}
        onRemove={({ id }) => edit(bill, t`Payment removed`, (latest) => withoutInstalment(latest, id))}
      />
      {sheet}
    </>
  );
}
