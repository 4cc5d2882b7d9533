import { t } from '@lingui/core/macro';
import { ValidationError, type TestConfig } from 'yup';
import { isDay } from './days';
import type { Day, Instalment, Item, MakeupSession, PastDay, Purchase } from './types';

/** A day on which something is said to have happened. */
export interface Happening {
  path: string;
  day: PastDay | null;
  /** The day of its order, which it cannot come before. */
  ordered?: Day | null;
  /** The day of its arrival, which it cannot come after. */
  delivered?: PastDay | null;
}

/** What a form tells its schema. Without it, as in a restore, these rules are not checked. */
export interface FormContext<Value> {
  today: Day;
  initial: Value;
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

export const itemHappenings = ({ purchase, makeup, sale, creation }: Item): Happening[] => [
  ...(purchase ? purchaseHappenings(purchase) : []),
  ...makeup.flatMap((session, index) => sessionHappenings(session, `makeup[${index}].`)),
  { path: 'sale.soldAt', day: sale?.soldAt ?? null },
  { path: 'creation.finishedAt', day: creation?.finishedAt ?? null },
];

function problemsOf(happenings: Happening[], today: Day) {
  return happenings.flatMap(({ path, day, ordered, delivered }) => {
    if (day === null || !isDay(day)) return [];
    // Without a row's place, which moves when another row is added.
    const key = `${path.replace(/\d+/, '')} ${day}`;
    if (day > today) return [{ path, key, message: t`This day has not come yet` }];
    if (delivered && isDay(delivered) && day > delivered)
      return [{ path, key: `${key} ${delivered}`, message: t`This is after the delivery` }];
    const isEarly = ordered && isDay(ordered) && day < ordered;
    return isEarly ? [{ path, key: `${key} ${ordered}`, message: t`This is before the order date` }] : [];
  });
}

/** What has happened is not in the future, nor before its order. What was already stored so may stay. */
export const inThePast = <Value>(happeningsOf: (value: Value) => Happening[]): TestConfig<Value> => ({
  test(value, { path: within, options, createError }) {
    const { today, initial } = (options.context ?? {}) as Partial<FormContext<Value>>;
    // Inside another record, that record's own test covers it.
    if (!today || !initial || within) return true;
    const stored = new Set(problemsOf(happeningsOf(initial), today).map(({ key }) => key));
    const errors = problemsOf(happeningsOf(value), today)
      .filter(({ key }) => !stored.has(key))
      .map(({ path, message }) => createError({ path, message }));
    return errors.length === 0 || new ValidationError(errors);
  },
});
