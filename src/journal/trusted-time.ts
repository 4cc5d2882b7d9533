import { DAY_MS } from '@/domain/days';
import { logged } from '@/platform/log';
import { deviceValue } from './device-state';
import type { Journal } from './journal';
import type { Snapshot } from './snapshot';

/** In milliseconds. `confirmed` is the last reading that the clock went on from for a day. */
export interface ClockReadings {
  confirmed: number;
  latest: number;
}

const LEAP_MS = 180 * DAY_MS;

const CLOCK_READINGS = deviceValue<ClockReadings | null>('clockReadings', null);

export function afterReading(earlier: ClockReadings | null, now: number): ClockReadings {
  if (!earlier) return { confirmed: 0, latest: now };
  if (now < earlier.latest) return { confirmed: Math.min(earlier.confirmed, now), latest: now };
  // After a leap, either side of it may be the wrong one. What was deleted before it still gets its month.
  const hasLeapt = earlier.confirmed > 0 && earlier.latest - earlier.confirmed > LEAP_MS;
  return now - earlier.latest < (hasLeapt ? 30 : 1) * DAY_MS
    ? earlier
    : { confirmed: earlier.latest, latest: now };
}

/** For the plan of a write, which cannot wait for `trustedTime` to note a reading. */
export const lastTrustedTime = ({ device }: Snapshot): Date =>
  new Date(Number(device(CLOCK_READINGS)?.confirmed ?? 0));

/**
 * A time that has surely passed: two readings of the clock, a day or more apart, both reached it.
 * Whatever is removed for its age is measured against this.
 */
export async function trustedTime(journal: Journal): Promise<Date> {
  const earlier = journal.snapshot.device(CLOCK_READINGS);
  const readings = afterReading(earlier, journal.now().getTime());
  // A full disk must not stop the removals that would make room.
  if (readings !== earlier)
    await journal.write({ device: CLOCK_READINGS.set(readings) }).catch(logged('noting the time'));
  return new Date(Number(readings.confirmed));
}
