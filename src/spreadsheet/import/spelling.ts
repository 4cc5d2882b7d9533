import { t } from '@lingui/core/macro';
import { formatDay } from '@/domain/days';
import { formatBareAmount } from '@/domain/money/amounts';
import type { Day } from '@/domain/types';
import { doubtfulAmount, readSheetAmount, type LoneMark } from '../read/amounts';
import { possibleOrders, readDay, type DayOrder } from '../read/days';
import type { Cell } from '../read/table';
import type { Interview } from './questions';

const typedIn = (cells: Cell[]) => cells.filter(({ day }) => !day).map(({ text }) => text);

/** The column decides; failing that the file's other dates; failing that the collector. */
export function dayOrderOf(column: Cell[], file: () => Cell[], interview: Interview): DayOrder {
  const { orders, example } = possibleOrders(typedIn(column));
  if (orders.length === 1) return orders[0]!;
  const [shown, ...others] = possibleOrders(typedIn(file())).orders;
  if (others.length === 0 && orders.includes(shown!)) return shown!;
  const answer = interview.ask<DayOrder>(`dates:${orders.join()}`, () => ({
    text: t`How are dates such as ${example} written?`,
    options: orders.map((value) => {
      const day = readDay(example, value);
      const order = { dmy: t`Day first`, mdy: t`Month first`, ymd: t`Year first` }[value];
      return { value, label: day ? `${order} · ${formatDay(day)}` : order };
    }),
  }));
  return answer ?? orders[0]!;
}

const YEARS_BACK = 6;

/** For dates such as "15-Mar". It gives no year where the collector does not know one. */
export function askYear({ text: example, day }: Cell, today: Day, interview: Interview): string {
  const stored = day ? formatDay(day) : '';
  const answer = interview.ask('year', () => ({
    text: t`Which year are dates such as “${example}” in?`,
    options: [
      ...(day ? [{ value: 'stored', label: t`As the file stores them · ${stored}` }] : []),
      ...Array.from({ length: YEARS_BACK }, (_, back) => String(parseInt(today) + 1 - back)).map((year) => ({
        value: year,
        label: year,
      })),
      { value: 'none', label: t`Not known: keep them in the notes` },
    ],
  }));
  return (answer ?? 'stored') === 'stored' ? (day?.slice(0, 4) ?? '') : answer!;
}

export function loneMarkOf(column: Cell[], file: () => Cell[], interview: Interview): LoneMark {
  const example = doubtfulAmount(column, file);
  if (!example) return 'thousands';
  const answer = interview.ask<LoneMark>(`amounts:${example.at(-4)}`, () => {
    const whole = example.replace(/\D/, '');
    const small = formatBareAmount(readSheetAmount({ text: example }, 'decimals')!.cents, 'USD');
    return {
      quotesAmounts: true,
      text: t`How much is ${example}?`,
      options: [
        { value: 'thousands', label: t`${whole}: the mark groups thousands` },
        { value: 'decimals', label: t`${small}: the mark starts the decimals` },
      ],
    };
  });
  return answer ?? 'thousands';
}
