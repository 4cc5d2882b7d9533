import { UNKNOWN_DAY } from '../days';
import { newInstalment } from '../records';
import type { Cents, Day, Id, Instalment, Purchase } from '../types';
import { isFee, isFullPayment, priceRowsOf, withInstalment, withoutInstalment } from './instalments';
import { layawayDate, paidWithOrder, sharePrice, withPreset, type Preset } from './presets';

/** What the editor remembers of a preset, so that its rows can follow what is typed after it. Never stored. */
export interface Guide {
  preset: Preset | null;
  /** Rows whose amounts share the price, until the collector types one. */
  sharing: Id[];
  /** Rows that a preset made and the collector has not changed. Only these may go without a question. */
  untouched: Id[];
  /** The dates as they were before "Already have it". */
  datesBefore?: Pick<Purchase, 'orderDate' | 'deliveredAt'>;
}

/** A purchase while it is being edited. */
export interface Plan extends Guide {
  purchase: Purchase;
}

const without = (ids: Id[], id: Id) => ids.filter((other) => other !== id);

/** A full payment that was saved with no price takes the price when it is found. */
export function guideFor(purchase: Purchase): Guide {
  const open = purchase.instalments.filter(
    (row) => row.amount === null && purchase.totalPrice === null && isFullPayment(purchase, row),
  );
  return { preset: null, sharing: open.map(({ id }) => id), untouched: [] };
}

/** The last step of every change. */
export const balanced = (plan: Plan, unit: Cents): Plan => ({
  ...plan,
  purchase: sharePrice(plan.purchase, plan.sharing, unit),
});

/** The collector's own rows that a preset would replace. */
export const ownPriceRows = ({ purchase, untouched }: Plan): Instalment[] =>
  priceRowsOf(purchase).filter(({ id }) => !untouched.includes(id));

/** Takes back all that the preset did and the collector left as it was. */
export function clearPreset({ purchase, untouched, datesBefore }: Plan): Plan {
  const { orderDate, deliveredAt, instalments } = purchase;
  const cleared = {
    ...purchase,
    instalments: instalments.filter(({ id }) => !untouched.includes(id)),
    orderDate: orderDate ?? datesBefore?.orderDate ?? null,
    deliveredAt: datesBefore && deliveredAt === UNKNOWN_DAY ? datesBefore.deliveredAt : deliveredAt,
  };
  return { purchase: cleared, preset: null, sharing: [], untouched: [] };
}

export function choosePreset(plan: Plan, preset: Preset, today: Day): Plan {
  const before = clearPreset(plan).purchase;
  const purchase = withPreset(before, preset, today);
  const made = purchase.instalments.filter((row) => !before.instalments.includes(row));
  // A preorder's deposit is whatever the shop asked for.
  const sharing = made.filter(({ kind }) => kind === 'final' || preset === 'layaway');
  const { orderDate, deliveredAt } = before;
  return {
    purchase,
    preset,
    sharing: sharing.map(({ id }) => id),
    untouched: made.map(({ id }) => id),
    datesBefore: preset === 'owned' ? { orderDate, deliveredAt } : undefined,
  };
}

export function putRow(plan: Plan, row: Instalment): Plan {
  const earlier = plan.purchase.instalments.find(({ id }) => id === row.id);
  const keepsShare = earlier?.amount === row.amount && !isFee(row.kind);
  return {
    ...plan,
    purchase: withInstalment(plan.purchase, row),
    sharing: keepsShare ? plan.sharing : without(plan.sharing, row.id),
    untouched: without(plan.untouched, row.id),
  };
}

export function removeRow(plan: Plan, id: Id): Plan {
  const purchase = withoutInstalment(plan.purchase, id);
  return { ...plan, purchase, preset: priceRowsOf(purchase).length > 0 ? plan.preset : null };
}

/** One more layaway payment, a month after the last. */
export function lengthenLayaway(plan: Plan): Plan {
  const rows = priceRowsOf(plan.purchase);
  const row = newInstalment('final', { dueDate: layawayDate(rows[0]?.dueDate ?? null, rows.length) });
  return {
    ...plan,
    purchase: withInstalment(plan.purchase, row),
    sharing: [...plan.sharing, row.id],
    untouched: [...plan.untouched, row.id],
  };
}

/** What a preset recorded as paid with the order moves with the order's date. */
export function setOrderDate(plan: Plan, orderDate: Day | null): Plan {
  const { purchase, preset } = plan;
  const first = preset === 'paidInFull' || preset === 'preorder' ? priceRowsOf(purchase)[0] : undefined;
  const instalments = purchase.instalments.map((row) =>
    row === first && row.paidAt === paidWithOrder(purchase.orderDate)
      ? { ...row, paidAt: paidWithOrder(orderDate) }
      : row,
  );
  return { ...plan, purchase: { ...purchase, orderDate, instalments } };
}
