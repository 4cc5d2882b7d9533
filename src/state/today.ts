import { useEffect } from 'react';
import { create } from 'zustand';
import { dayOf } from '@/domain/days';
import type { Day } from '@/domain/types';
import { useOnReturn } from './on-return';

const useDay = create<Day>(() => dayOf(new Date()));

export const useToday = (): Day => useDay();

const rollOver = () => useDay.setState(dayOf(new Date()), true);

/** Used once, by the shell. It looks often, since a timer set for midnight sleeps when the device does. */
export function useDayRollover(): void {
  useOnReturn(rollOver);
  useEffect(() => {
    rollOver();
    const timer = setInterval(rollOver, 5000);
    return () => clearInterval(timer);
  }, []);
}
