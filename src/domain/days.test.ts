import fc from 'fast-check';
import { daysBetween, formatDay, isDay, timeOf } from './days';
import { INSTALMENT } from './modules';
import { upgraded } from './upgrades';

// As Hermes does, which rolls a month past 12 over into later years.
beforeAll(() =>
  jest.spyOn(Date, 'parse').mockImplementation((text) => {
    const [year, month, day] = text.split('-').map(Number);
    return Date.UTC(year!, month! - 1, day);
  }),
);

it.each(['2026-25-04', '2026-00-10', '2026-13-01', '2026-02-29', '2026-04-31', '2026-04-00', '0027-01-01'])(
  '%s is no day',
  (text) => expect(isDay(text)).toBe(false),
);

it('reads every day and instant as it was written', () => {
  const moments = fc.date({ min: new Date(1900, 1), max: new Date(2199, 1), noInvalidDate: true });
  fc.assert(
    fc.property(moments, (moment) => {
      const instant = moment.toISOString();
      const day = instant.slice(0, 10);
      expect([timeOf(instant), isDay(day)]).toEqual([moment.getTime(), true]);
      expect(new Date(timeOf(day)).toISOString()).toBe(`${day}T00:00:00.000Z`);
    }),
    { seed: 1 },
  );
});

it('counts whole days across a change to daylight saving', () => {
  expect(daysBetween('2027-03-13', '2027-03-15')).toBe(2);
});

it('shows a day that is on no calendar as it stands', () => {
  expect(formatDay('2026-25-04')).toBe('2026-25-04');
});

it('turns round a day that version 1 stored with its month last', () => {
  const stored = { dueDate: '2026-25-04', paidAt: '2026-04-05' };
  expect(upgraded(INSTALMENT, stored, 1)).toMatchObject({ dueDate: '2026-04-25', paidAt: '2026-04-05' });
});
