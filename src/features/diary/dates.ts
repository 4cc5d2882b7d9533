import { dateFormat, timeOf } from '@/domain/days';
import type { Day } from '@/domain/types';

function dayFormat(options: Intl.DateTimeFormatOptions): (day: Day) => string {
  const format = dateFormat({ ...options, timeZone: 'UTC' });
  return (day) => format(timeOf(day));
}

export const formatWeekday: (day: Day) => string = dayFormat({ weekday: 'short' });
export const formatLongDay: (day: Day) => string = dayFormat({ dateStyle: 'long' });
