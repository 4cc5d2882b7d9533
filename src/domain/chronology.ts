import { t } from '@lingui/core/macro';
import { ValidationError, type TestConfig } from 'yup';
import { isDay } from './days';
import { boughtShareOf } from './orders/shares';
import type { Day, Id, Instalment, Item, MakeupSession, PastDay, Purchase } from './types';

/** A day on which something is said to have happened. */
export interface Happening {
  path: string;
  day: PastDay | null;
  /** The day of its order, which it cannot come before. */
  ordered?: Day | null;
  /** The day of its arrival, which it cannot come after. */
  delivered?: PastDay | null;
  /** The day of a sale, likewise. */
  sold?: PastDay | null;
}

/** An item as the journal holds it, which knows its orders. A form's copy does not. */
export type FindItem = (id: Id) => Item | undefined;

/** What a form tells its schema. Without it, as in a restore, these rules are not checked. */
export interface FormContext<Value> {
  today: Day;
  initial: Value;
  findItem: FindItem;
}

export const paymentHappenings = (
  { paidAt }: Instalment,
  ordered: Day | null,
  at: string = '',
): Happening[] => [{ path: `${at}paidAt`, day: paidAt, ordered }];

export const sessionHappenings = ({ returnedAt }: MakeupSession, at: string = ''): Happening[] => [
  { path: `${at}returnedAt`, day: returnedAt },
];

export function purchaseHappenings({ orderDate: ordered, ...purchase }: Purchase): Happening[] {
  return [
    { path: 'purchase.orderDate', day: ordered },
    { path: 'purchase.shippedAt', day: purchase.shippedAt, ordered, delivered: purchase.deliveredAt },
    { path: 'purchase.deliveredAt', day: purchase.deliveredAt, ordered },
    { path: 'purchase.cancelledAt', day: purchase.cancelledAt, ordered },
    ...purchase.instalments.flatMap((row, index) =>
      paymentHappenings(row, ordered, `purchase.instalments[${index}].`),
    ),
  ];
}

export function itemHappenings(
  { id, purchase, makeup, sale, creation }: Item,
  findItem: FindItem,
): Happening[] {
  // Against its own purchase a sale is checked by a rule, which a restore obeys too.
  const stored = purchase ? undefined : findItem(id);
  return [
    ...(purchase ? purchaseHappenings(purchase) : []),
    ...makeup.flatMap((session, index) => sessionHappenings(session, `makeup[${index}].`)),
    {
      path: 'sale.soldAt',
      day: sale?.soldAt ?? null,
      ordered: stored && boughtShareOf(stored)?.bill.order.orderDate,
    },
    { path: 'creation.finishedAt', day: creation?.finishedAt ?? null },
  ];
}

function problemsOf(happenings: Happening[], today: Day) {
  return happenings.flatMap(({ path, day, ordered, delivered, sold }) => {
    if (day === null || !isDay(day)) return [];
    // Without a row's place, which moves when another row is added.
    const key = `${path.replace(/\d+/, '')} ${day}`;
    if (day > today) return [{ path, key, message: t`This day has not come yet` }];
    if (delivered && isDay(delivered) && day > delivered)
      return [{ path, key: `${key} ${delivered}`, message: t`This is after the delivery` }];
    if (sold && isDay(sold) && day > sold)
      return [{ path, key: `${key} ${sold}`, message: t`It cannot be sold before it was ordered` }];
    const isEarly = ordered && isDay(ordered) && day < ordered;
    return isEarly ? [{ path, key: `${key} ${ordered}`, message: t`This is before the order date` }] : [];
  });
}

/** What has happened is not in the future, nor before its order. What was already stored so may stay. */
export const inThePast = <Value>(
  happeningsOf: (value: Value, findItem: FindItem) => Happening[],
): TestConfig<Value> => ({
  test(value, { path: within, options, createError }) {
    const { today, initial, findItem } = (options.context ?? {}) as FormContext<Value>;
    // Inside another record, that record's own test covers it.
    if (!today || within) return true;
    const stored = new Set(problemsOf(happeningsOf(initial, findItem), today).map(({ key }) => key));
    const errors = problemsOf(happeningsOf(value, findItem), today)
      .filter(({ key }) => !stored.has(key))
      .map(({ path, message }) => createError({ path, message }));
    return errors.length === 0 || new ValidationError(errors);
  },
});
