import { lightFormat } from 'date-fns/lightFormat';
import { moneyExamples } from '@test/money-examples';
import { newInstalment, newItem, newPurchase, newWish } from '../records';
import { DEFAULT_SETTINGS, type Settings } from '../settings';
import type { Instalment, Purchase } from '../types';
import { reminderNote, reminderText } from './reminder-text';
import { planReminders } from './reminders';

const settings: Settings = { ...DEFAULT_SETTINGS, currency: 'USD' };
const now = new Date('2027-03-01T12:00');
const local = (at: Date) => lightFormat(at, 'yyyy-MM-dd HH:mm');
const final = (values?: Partial<Instalment>) =>
  newInstalment('final', { amount: 120_00, dueDate: '2027-03-15', ...values });
const head = (purchase: Partial<Purchase>) =>
  newItem({ name: 'Spring head', purchase: newPurchase(purchase) });

it.each(moneyExamples)('$title', ({ items, leadDays, kindsOff, now, expected }) => {
  const reminderFlags = {
    ...settings.reminderFlags,
    ...Object.fromEntries(kindsOff.map((kind) => [kind, false])),
  };
  const plan = planReminders(items, { ...settings, leadDays, reminderFlags }, now);
  expect(plan.map(({ kind, at, amount }) => ({ kind, at: local(at), amount }))).toEqual(expected.reminders);
});

it('fires at 09:00 on both sides of a change to daylight saving', () => {
  const instalments = ['2027-03-16', '2027-03-17'].map((dueDate) => final({ dueDate }));
  const plan = planReminders([head({ instalments })], settings, now);
  expect(plan.map(({ at }) => at.toISOString())).toEqual([
    '2027-03-13T17:00:00.000Z',
    '2027-03-14T16:00:00.000Z',
  ]);
});

it('is silent for a cancelled order, a wish, and a row that was turned off', () => {
  const items = [
    head({ expectedDelivery: '2027-04-01', cancelledAt: '2027-02-01' }),
    { ...head({ instalments: [final()] }), wish: newWish() },
    head({ instalments: [final({ remind: false })] }),
  ];
  expect(planReminders(items, settings, now)).toEqual([]);
});

it.each<[Partial<Purchase>, Partial<Settings>, string]>([
  [{ instalments: [final()] }, { leadDays: 1 }, 'Final payment for Spring head: 120.00 due tomorrow'],
  [
    { instalments: [final({ dueDate: '2027-04-15' }), final({ dueDate: '2027-02-15' })] },
    {},
    'Payment 2 of 2 for Spring head: 120.00 due in 3 days',
  ],
  [
    { instalments: [final({ amount: 12000_00 })] },
    { leadDays: 0, currency: 'JPY' },
    'Final payment for Spring head: 12,000 due today',
  ],
  [
    { instalments: [final({ kind: 'shipping', amount: null })] },
    {},
    'Shipping fee for Spring head: due in 3 days, amount not known yet',
  ],
  [
    { totalPrice: 300_00, expectedDelivery: '2027-04-01' },
    { leadDays: 7 },
    'Delivery of Spring head (300.00): expected in 7 days',
  ],
])('is worded for the day it fires: %#', (purchase, chosen, text) => {
  const [reminder] = planReminders([head(purchase)], { ...settings, ...chosen }, now);
  expect(reminderText(reminder!, { ...settings, ...chosen })).toBe(text);
});

it.each<[Partial<Instalment>, RegExp | null]>([
  [{}, /^Reminder Mar 12, 09:00/],
  [{ dueDate: null }, /^No date, so no reminder$/],
  [{ dueDate: '2027-03-02' }, /^No reminder: its time has passed$/],
  [{ dueDate: '2028-03-15' }, /^Reminder Mar 12, 2028/],
  [{ paidAt: '2027-03-01' }, null],
  [{ dueDate: '2027-02-28' }, null],
  [{ kind: 'other' }, null],
])('tells a row what will happen: %j', (values, note) => {
  expect(reminderNote(final(values), settings, now, true)).toEqual(note && expect.stringMatching(note));
});

it('promises nothing while notifications are denied', () => {
  expect(reminderNote(final(), settings, now, false)).toBe('No reminder: notifications are off');
});

it('a day that is on no calendar stops no other reminder', () => {
  const items = ['2027-25-04', '2027-03-15'].map((dueDate) => head({ instalments: [final({ dueDate })] }));
  expect(planReminders(items, settings, now)).toMatchObject([{ dueDate: '2027-03-15' }]);
});
