import { plural, t } from '@lingui/core/macro';
import { formatDay, monthsAfter } from '../days';
import { newestFirst } from '../diary/entries';
import { eventsOf, waitBefore, type ItemEvent } from '../diary/events';
import { isSculpted } from '../items/details';
import { ascending } from '../lists';
import { yearOf } from '../periods';
import type { Day, Entry } from '../types';
import type { CardSource, Credit } from './card';
import { BLANK, creditOf, photosOf, privateCreditOf, type CardRecords } from './sources';

function arrivalsAndPages(
  { items, entries }: CardRecords,
  today: Day,
): { arrivals: ItemEvent[]; pages: Entry[] } {
  return {
    arrivals: items
      .flatMap((item) => eventsOf(item))
      .filter(({ kind, day }) => kind === 'arrived' && day <= today),
    pages: entries.filter(({ deletedAt, day }) => !deletedAt && day <= today),
  };
}

/** Those in which something arrived or was written, the latest first, and the one to begin with. */
export function yearsOf(records: CardRecords, today: Day): { years: string[]; first: string } {
  const { arrivals, pages } = arrivalsAndPages(records, today);
  const years = [...new Set([...arrivals, ...pages].map(({ day }) => yearOf(day)))].sort().reverse();
  // In January one looks back.
  const wanted = yearOf(monthsAfter(today, -1));
  return { years, first: years.includes(wanted) ? wanted : (years[0] ?? yearOf(today)) };
}

export function yearSource(year: string, records: CardRecords, today: Day): CardSource {
  const all = arrivalsAndPages(records, today);
  const isInYear = ({ day }: { day: Day }) => yearOf(day) === year;
  const dollsFirst = ({ item }: ItemEvent) => Number(!isSculpted(item.category));
  const arrivals = all.arrivals
    .filter(isInYear)
    .sort((a, b) => dollsFirst(a) - dollsFirst(b) || ascending(a.day, b.day));
  const pages = all.pages.filter(isInYear).sort(newestFirst);
  const pictured = [...pages, ...arrivals.map(({ item }) => item)];
  const [longest] = arrivals.filter(waitBefore).sort((a, b) => waitBefore(b)! - waitBefore(a)!);
  const looks = pages.filter(({ kind }) => kind === 'look').length;
  const others = pages.length - looks;
  const counts: [number, string][] = [
    [arrivals.length, plural(arrivals.length, { one: 'arrival', other: 'arrivals' })],
    [looks, plural(looks, { one: 'look', other: 'looks' })],
    [others, plural(others, { one: 'diary entry', other: 'diary entries' })],
  ];
  const waitOf = (event: ItemEvent): Credit => ({
    ...creditOf(event.item),
    label: t`The longest wait`,
    detail: plural(waitBefore(event)!, { one: '# day', other: '# days' }),
  });
  return {
    ...BLANK,
    kind: 'year',
    title: year,
    // The covers first, so that the first few are of different days.
    photos: photosOf([
      ...pictured.map(({ photoIds, focuses }) => ({ photoIds: photoIds.slice(0, 1), focuses })),
      ...pictured,
    ]),
    drawing: { category: 'doll', seed: year },
    figures: counts.filter(([count]) => count > 0).map(([count, label]) => ({ label, value: String(count) })),
    credits: arrivals.map(({ item, day }) => ({
      ...privateCreditOf(item),
      label: formatDay(day, day),
      detail: '',
    })),
    longestWait: longest ? waitOf(longest) : null,
  };
}
