import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { changeInstalment, instalmentTitle } from '@/domain/payments/instalments';
import type { Instalment, Item } from '@/domain/types';
import { useToday } from '@/state/today';
import { attempt } from '../outcomes';
import { AmountSheet } from './amount-sheet';
import { usePurchaseEdit } from './use-purchase-edit';

interface Paying {
  /** Marks it paid today, with Undo. An amount that is not known is asked for first. */
  pay: (item: Item, instalment: Instalment) => void;
  /** To be rendered by the caller. */
  sheet: ReactElement | null;
}

export function usePay(): Paying {
  const edit = usePurchaseEdit();
  const today = useToday();
  // Held here, since a list may hand its row to another item while the sheet is open.
  const [asked, setAsked] = useState<{ item: Item; instalment: Instalment } | null>(null);

  function save(item: Item, instalment: Instalment) {
    const { name } = item;
    const { id, amount, addedToTotal } = instalment;
    const payment = instalmentTitle(item.purchase!, instalment);
    return edit(item, t`${payment} for “${name}” paid`, (purchase) =>
      changeInstalment(purchase, id, { amount, addedToTotal, paidAt: today }),
    );
  }

  return {
    pay: (item, instalment) =>
      instalment.amount === null ? setAsked({ item, instalment }) : void attempt(save(item, instalment)),
    sheet: asked && (
      <AmountSheet
        purchase={asked.item.purchase!}
        instalment={asked.instalment}
        onSave={(instalment) => save(asked.item, instalment)}
        onClose={() => setAsked(null)}
      />
    ),
  };
}
