import { applyChanges } from '../merge/three-way';
import { INSTALMENT } from '../modules';
import type { Day, Instalment, Purchase } from '../types';
import { withInstalment } from './instalments';

/** Writes what was changed from `base` onto the row as it is now. A row that is not there is added. */
export function withEdited(purchase: Purchase, base: Instalment, edited: Instalment): Purchase {
  const latest = purchase.instalments.find(({ id }) => id === edited.id);
  return withInstalment(purchase, latest ? applyChanges(INSTALMENT, base, edited, latest) : edited);
}

/** Ticks a payment, with what was answered about its amount. One that is paid already keeps its day. */
export function withPaid(purchase: Purchase, row: Instalment, answered: Instalment, today: Day): Purchase {
  const paidAt = purchase.instalments.find(({ id }) => id === row.id)?.paidAt ?? today;
  return withEdited(purchase, row, { ...answered, paidAt });
}
