import type { Settings } from '@/domain/settings';
import { useChoice } from './choices';

/** The Gallery's sort and view. They are settings, since they are remembered. */
export type Arrangement = Pick<Settings, 'sortKey' | 'sortDir' | 'viewMode'>;

export const useArrangement = <Key extends keyof Arrangement>(key: Key): Arrangement[Key] =>
  useChoice(key, ({ settings }) => settings[key]);
