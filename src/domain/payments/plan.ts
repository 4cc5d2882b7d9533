import { isDay, UNKNOWN_DAY } from '../days';
import { newInstalment } from '../records';
import type { Cents, Day, Id, Instalment, PastDay, Purchase } from '../types';
import { withOrderDate } from '../waiting/promises';
import { isUnpaid } from './bill';
import { arrived } from './endings';
import { isFee } from './fees';
import { isShippingToBeQuoted, priceRowsOf, withInstalment, withoutInstalment } from './instalments';
import { datedFrom, layawayDate, paidWithOrder, sharePrice, withPreset, type Preset } from './presets';

/** What the editor remembers of a preset, so that its rows can follow what is typed after it. Only a draft stores it. */
export interface Guide {
  preset: Preset | null;
  /** Rows whose amounts share the price, until the collector types one. */
  sharing: Id[];
  /** Rows that a preset made and the collector has not changed. Only these may go without a question. */
  untouched: Id[];
  /** Rows that a preset made. In a foreign price they follow the rate though they are ticked, until a charge is typed. */
  estimated?: Id[];
  /** What a purchase had cost when it was made foreign. The rate is worked out from it, until one is typed. */
  charged?: Cents;
  /** The dates as they were before "Already have it" or a layaway moved them. */
  datesBefore?: Pick<Purchase, 'orderDate' | 'deliveredAt'>;
  /** Shipping rows that went when a delivery was entered, and return if it is cleared. */
  unquoted?: Instalment[];
}

/** A purchase while it is being edited. */
export interface Plan extends Guide {
  purchase: Purchase;
}

const without = (ids: Id[], id: Id) => ids.filter((other) => other !== id);

/** "Already have it" is known again by its marks, so that a duplicate or a slip can take another preset. */
export function guideFor(purchase: Purchase, today: Day): Guide {
  const [only, ...more] = priceRowsOf(purchase);
  const isOwned = only?.followsPrice && only.paidAt === UNKNOWN_DAY && purchase.deliveredAt === UNKNOWN_DAY;
  if (!isOwned || more.length > 0) return { preset: null, sharing: [], untouched: [] };
  const datesBefore = { orderDate: today, deliveredAt: null };
  return { preset: 'owned', sharing: [], untouched: [only.id], datesBefore };
}

/** The last step of every change. */
export function balanced(plan: Plan, unit: Cents): Plan {
  const instalments = plan.purchase.instalments.map((row) =>
    row.foreignAmount !== null && plan.estimated?.includes(row.id) ? { ...row, amount: null } : row,
  );
  return { ...plan, purchase: sharePrice({ ...plan.purchase, instalments }, plan.sharing, unit) };
}

/** The collector's own rows that a preset would replace. */
export const ownPriceRows = ({ purchase, untouched }: Plan): Instalment[] =>
  priceRowsOf(purchase).filter(({ id }) => !untouched.includes(id));

/** Takes back all that the preset did and the collector left as it was. */
export function clearPreset({ purchase, preset, untouched, datesBefore }: Plan): Plan {
  const { orderDate, deliveredAt, instalments } = purchase;
  const cleared = {
    ...purchase,
    instalments: instalments.filter(({ id }) => !untouched.includes(id)),
    orderDate: orderDate ?? datesBefore?.orderDate ?? null,
    deliveredAt:
      preset === 'owned' && datesBefore && deliveredAt === UNKNOWN_DAY
        ? datesBefore.deliveredAt
        : deliveredAt,
  };
  return { purchase: cleared, preset: null, sharing: [], untouched: [] };
}

export function choosePreset(plan: Plan, preset: Preset, today: Day): Plan {
  const before = clearPreset(plan).purchase;
  const purchase = withPreset(before, preset, today);
  const made = purchase.instalments.filter((row) => !before.instalments.includes(row));
  // A preorder's deposit is whatever the shop asked for.
  const sharing = made.filter(
    ({ kind }) => preset === 'layaway' || (preset === 'preorder' && kind === 'final'),
  );
  const { orderDate, deliveredAt } = before;
  return {
    purchase,
    preset,
    sharing: sharing.map(({ id }) => id),
    untouched: made.map(({ id }) => id),
    estimated: made.map(({ id }) => id),
    datesBefore: preset === 'owned' || preset === 'layaway' ? { orderDate, deliveredAt } : undefined,
  };
}

export function putRow(plan: Plan, row: Instalment): Plan {
  const earlier = plan.purchase.instalments.find(({ id }) => id === row.id);
  const purchase = withInstalment(plan.purchase, row);
  const keepsShare =
    earlier?.amount === row.amount && earlier.foreignAmount === row.foreignAmount && !isFee(row.kind);
  const sharing = keepsShare ? plan.sharing : without(plan.sharing, row.id);
  // Once she ticks one herself, or says when she paid it, the plan is a record, and nothing that is ticked moves again.
  const isTicking = !isUnpaid(row) && row.paidAt !== earlier?.paidAt;
  const isFixed = (id: Id) =>
    isTicking &&
    purchase.instalments.some((other) => other.id === id && !isUnpaid(other) && other.amount !== null);
  const isAsItWas = (id: Id) =>
    purchase.instalments.some((other) => other.id === id && plan.purchase.instalments.includes(other));
  const isCharged =
    isTicking || (row.foreignAmount !== null && row.amount !== null && row.amount !== earlier?.amount);
  return {
    ...plan,
    purchase,
    sharing: sharing.filter((id) => !isFixed(id)),
    untouched: plan.untouched.filter(isAsItWas),
    estimated: isCharged ? plan.estimated && without(plan.estimated, row.id) : plan.estimated,
  };
}

/** A payment of the past that is entered only now, as in a back-dated layaway, was paid when it fell due. */
export function tickedOn({ id, dueDate }: Instalment, stored: Purchase | null, today: Day): Day {
  const isPast = dueDate !== null && isDay(dueDate) && dueDate < today;
  return isPast && !stored?.instalments.some((row) => row.id === id) ? dueDate : today;
}

export function removeRow(plan: Plan, id: Id): Plan {
  const purchase = withoutInstalment(plan.purchase, id);
  return { ...plan, purchase, preset: priceRowsOf(purchase).length > 0 ? plan.preset : null };
}

/** One more layaway payment, a month after the last. */
export function lengthenLayaway(plan: Plan): Plan {
  const rows = priceRowsOf(plan.purchase);
  const days = rows.flatMap(({ dueDate }) => layawayDate(dueDate, 0) ?? []).sort();
  let dueDate = days[0] ?? null;
  for (let month = 1; dueDate !== null && dueDate <= days.at(-1)!; month++)
    dueDate = layawayDate(days[0]!, month);
  const row = newInstalment('final', { dueDate });
  return {
    ...plan,
    purchase: withInstalment(plan.purchase, row),
    sharing: [...plan.sharing, row.id],
    untouched: [...plan.untouched, row.id],
  };
}

/** A layaway that began before the order date was ordered then. */
export function setFirstPayment(plan: Plan, first: Day | null, today: Day): Plan {
  const chosen = plan.datesBefore?.orderDate ?? null;
  const orderDate = chosen !== null && first !== null && isDay(first) && first < chosen ? first : chosen;
  return { ...plan, purchase: { ...datedFrom(plan.purchase, first, today), orderDate } };
}

/** What a preset dated by the order moves with the order's date. */
export function setOrderDate(plan: Plan, orderDate: Day | null, today: Day): Plan {
  const { purchase, preset } = plan;
  const [first] = priceRowsOf(purchase);
  const moved = withOrderDate(purchase, orderDate, today);
  if (preset === 'layaway') {
    const follows = first?.dueDate === purchase.orderDate;
    const datesBefore = { orderDate, deliveredAt: purchase.deliveredAt };
    return { ...plan, datesBefore, purchase: follows ? datedFrom(moved, orderDate, today) : moved };
  }
  const follows =
    (preset === 'paidInFull' || preset === 'preorder') && first?.paidAt === paidWithOrder(purchase.orderDate);
  const instalments = purchase.instalments.map((row) =>
    follows && row === first ? { ...row, paidAt: paidWithOrder(orderDate) } : row,
  );
  return { ...plan, purchase: { ...moved, instalments } };
}

export function setDelivery({ purchase, unquoted = [], ...guide }: Plan, deliveredAt: PastDay | null): Plan {
  if (deliveredAt === null)
    return { ...guide, purchase: unquoted.reduce(withInstalment, { ...purchase, deliveredAt }) };
  // A row that was added after the delivery is meant to be there.
  if (purchase.deliveredAt !== null) return { ...guide, unquoted, purchase: { ...purchase, deliveredAt } };
  return {
    ...guide,
    unquoted: purchase.instalments.filter(isShippingToBeQuoted),
    purchase: arrived(purchase, deliveredAt),
  };
}
