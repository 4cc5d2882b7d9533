import fc from 'fast-check';
import { DAY_MS } from '@/domain/days';
import { afterReading, type ClockReadings } from './trusted-time';

const confirmedAfter = (days: number[]) =>
  days.reduce<ClockReadings | null>((earlier, day) => afterReading(earlier, day * DAY_MS), null)!.confirmed /
  DAY_MS;

it.each([
  ['nothing on a first reading', [100], 0],
  ['yesterday, in daily use', [100, 101, 102], 101],
  ['no jump, however often it is read that day', [100, 2000, 2000.1, 2000.5], 100],
  ['no jump that was taken back', [100, 2000, 101, 102], 101],
  ['a pause that the clock went on from', [100, 200, 201], 200],
  ['no leap of years within a month', [100, 2000, 2001, 2029], 100],
  ['a leap of years after a month', [100, 2000, 2001, 2030], 2000],
  ['no return from years behind within a month', [2000, 2001, 100, 2002, 2003, 2031], 100],
  ['no time that the clock has gone back behind', [100, 2000, 2030, 102], 102],
])('trusts %s', (_, days, confirmed) => expect(confirmedAfter(days)).toBe(confirmed));

it('never trusts a time that only one reading has reached', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 3000 }), { minLength: 2 }), (days) => {
      expect(days.filter((day) => day >= confirmedAfter(days)).length).toBeGreaterThan(1);
    }),
    { seed: 1 },
  );
});
