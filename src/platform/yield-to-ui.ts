import { AppState } from 'react-native';

/** Lets the screen draw in the middle of long work. In the background Android runs no timers, and nothing needs drawing. */
export const yieldToUi = (): Promise<void> =>
  AppState.currentState === 'active' ? new Promise((resume) => setTimeout(resume)) : Promise.resolve();
