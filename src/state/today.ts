import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { dayOf } from '@/domain/days';
import type { Day } from '@/domain/types';

const useDay = create<Day>(() => dayOf(new Date()));

export const useToday = (): Day => useDay();

/** Runs `action` each time the collector comes back to the app. */
export function useOnReturn(action: () => void): void {
  const run = useEffectEvent(action);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && run());
    return () => subscription.remove();
  }, []);
}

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
