import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import type { Due } from '@/domain/finance/due';
import { isAmountAsked } from '@/domain/payments/foreign';
import { instalmentTitle } from '@/domain/payments/instalments';
import { withPaid } from '@/domain/payments/row-edits';
import type { Instalment } from '@/domain/types';
import { useToday } from '@/state/today';
import { attempt } from '../outcomes';
import { AmountSheet } from './amount-sheet';
import { usePurchaseEdit } from './use-purchase-edit';

interface Paying {
  /** Marks it paid today, with Undo. An amount that is not known, or rests on a rate, is asked for first. */
  pay: (due: Due) => Promise<unknown>;
  /** To be rendered by the caller. */
  sheet: ReactElement | null;
}

export function usePay(): Paying {
  const edit = usePurchaseEdit();
  const today = useToday();
  // Held here, since a list may hand its row to another item while the sheet is open.
  const [asked, setAsked] = useState<Due | null>(null);

  function save({ bill, instalment }: Due, answered: Instalment = instalment) {
    const { name } = bill;
    const payment = instalmentTitle(bill.purchase, instalment);
    return edit(bill, t`${payment} for “${name}” paid`, (purchase) =>
      withPaid(purchase, instalment, answered, today),
    );
  }

  return {
    pay: async (due) => (isAmountAsked(due.instalment) ? setAsked(due) : attempt(save(due))),
    sheet: asked && (
      <AmountSheet
        purchase={asked.bill.purchase}
        instalment={asked.instalment}
        onSave={(answered) => save(asked, answered)}
        onClose={() => setAsked(null)}
      />
    ),
  };
}
