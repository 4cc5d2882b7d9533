import { t } from '@lingui/core/macro';
import { ValidationError, type TestConfig } from 'yup';
import { isDay } from '../days';
import { boughtShareOf } from '../orders/shares';
import type { Day, Id, Instalment, Item, MakeupSession, PastDay, Purchase } from '../types';

/** A day on which something is said to have happened. */
export interface EventDate {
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

export const paymentEventDates = (
  { paidAt }: Instalment,
  ordered: Day | null,
  at: string = '',
): EventDate[] => [{ path: `${at}paidAt`, day: paidAt, ordered }];

export const sessionEventDates = ({ returnedAt }: MakeupSession, at: string = ''): EventDate[] => [
  { path: `${at}returnedAt`, day: returnedAt },
];

export function purchaseEventDates({ orderDate: ordered, ...purchase }: Purchase): EventDate[] {
  return [
    { path: 'purchase.orderDate', day: ordered },
    { path: 'purchase.shippedAt', day: purchase.shippedAt, ordered, delivered: purchase.deliveredAt },
    { path: 'purchase.deliveredAt', day: purchase.deliveredAt, ordered },
    { path: 'purchase.cancelledAt', day: purchase.cancelledAt, ordered },
    ...purchase.instalments.flatMap((row, index) =>
      paymentEventDates(row, ordered, `purchase.instalments[${index}].`),
    ),
  ];
}

export function itemEventDates(
  { id, purchase, makeup, sale, creation }: Item,
  findItem: FindItem,
): EventDate[] {
  // Against its own purchase a sale is checked by a rule, which a restore obeys too.
  const stored = purchase ? undefined : findItem(id);
  return [
    ...(purchase ? purchaseEventDates(purchase) : []),
    ...makeup.flatMap((session, index) => sessionEventDates(session, `makeup[${index}].`)),
    {
      path: 'sale.soldAt',
      day: sale?.soldAt ?? null,
      ordered: stored && boughtShareOf(stored)?.bill.order.orderDate,
    },
    { path: 'creation.finishedAt', day: creation?.finishedAt ?? null },
  ];
}

function problemsOf(eventDates: EventDate[], today: Day) {
  return eventDates.flatMap(({ path, day, ordered, delivered, sold }) => {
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
  eventDatesOf: (value: Value, findItem: FindItem) => EventDate[],
): TestConfig<Value> => ({
  test(value, { path: within, options, createError }) {
    const { today, initial, findItem } = (options.context ?? {}) as FormContext<Value>;
    // Inside another record, that record's own test covers it.
    if (!today || within) return true;
    const stored = new Set(problemsOf(eventDatesOf(initial, findItem), today).map(({ key }) => key));
    const errors = problemsOf(eventDatesOf(value, findItem), today)
      .filter(({ key }) => !stored.has(key))
      .map(({ path, message }) => createError({ path, message }));
    return errors.length === 0 || new ValidationError(errors);
  },
});
