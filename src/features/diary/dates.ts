import { dateFormat, timeOf } from '@/domain/days';
import type { Month } from '@/domain/diary/timeline';
import type { Day } from '@/domain/types';

function dayFormat(options: Intl.DateTimeFormatOptions): (day: Day) => string {
  const format = dateFormat({ ...options, timeZone: 'UTC' });
  return (day) => format(timeOf(day));
}

const monthAndYear = dayFormat({ month: 'long', year: 'numeric' });
const monthAlone = dayFormat({ month: 'short' });

export const formatMonth = (month: Month): string => monthAndYear(`${month}-01`);
export const formatMonthAlone = (month: Month): string => monthAlone(`${month}-01`);
export const formatWeekday: (day: Day) => string = dayFormat({ weekday: 'short' });
export const formatLongDay: (day: Day) => string = dayFormat({ dateStyle: 'long' });
