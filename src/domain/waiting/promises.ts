import { plural, t } from '@lingui/core/macro';
import { daysBetween, formatDay, isDay, isKnown } from '../days';
import type { Day, Purchase } from '../types';
import { readEstimate } from './estimates';

/** Keeps the day that was `stored`, so that the days passed through while typing are no promises. */
export function withExpected(
  purchase: Purchase,
  expectedDelivery: Day | null,
  stored: Purchase | null,
): Purchase {
  const before = stored?.expectedDelivery ?? null;
  const earlier = stored?.earlierPromises ?? [];
  const earlierPromises = before === null || before === expectedDelivery ? earlier : [...earlier, before];
  return { ...purchase, expectedDelivery, estimate: '', earlierPromises };
}

/** Words that are not understood are kept, and set no day. */
export function withShopEstimate(
  purchase: Purchase,
  estimate: string,
  stored: Purchase | null,
  today: Day,
): Purchase {
  const dayFor = (words: string) => readEstimate(words, purchase.orderDate, today);
  const wasFromWords = purchase.estimate !== stored?.estimate && dayFor(purchase.estimate) !== null;
  const day =
    dayFor(estimate) ?? (wasFromWords ? (stored?.expectedDelivery ?? null) : purchase.expectedDelivery);
  return { ...withExpected(purchase, day, stored), estimate };
}

/** An estimate that was counted from the order moves with it, which is a correction and no delay. */
export function withOrderDate(purchase: Purchase, orderDate: Day | null, today: Day): Purchase {
  const expectedDelivery = readEstimate(purchase.estimate, orderDate, today) ?? purchase.expectedDelivery;
  return { ...purchase, orderDate, expectedDelivery };
}

const firstPromiseOf = ({ earlierPromises, expectedDelivery }: Purchase) =>
  earlierPromises[0] ?? expectedDelivery;

/** Days from the first promise to the delivery; below 0 if it came early. */
export function latenessOf(purchase: Purchase): number | null {
  const promised = firstPromiseOf(purchase);
  return promised && isKnown(purchase.deliveredAt) ? daysBetween(promised, purchase.deliveredAt) : null;
}

/** "Delayed twice; first promised for 12 March". Null while the first promise stands. */
export function describeDelays({ earlierPromises, expectedDelivery }: Purchase, today: Day): string | null {
  const [first] = earlierPromises;
  if (!first || first === expectedDelivery) return null;
  const day = formatDay(first, today);
  if (expectedDelivery && isDay(expectedDelivery) && expectedDelivery < first)
    return t`First promised for ${day}`;
  const later = [...earlierPromises.slice(1), expectedDelivery];
  const delays = earlierPromises.filter((promise, place) => !later[place] || later[place] > promise).length;
  return plural(delays, {
    1: `Delayed once; first promised for ${day}`,
    2: `Delayed twice; first promised for ${day}`,
    other: `Delayed # times; first promised for ${day}`,
  });
}
