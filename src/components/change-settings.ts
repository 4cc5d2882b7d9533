import type { Settings } from '@/domain/settings';
import { useJournal } from '@/state/services';
import { attempt } from './outcomes';

export function useChangeSettings(): (settings: Partial<Settings>) => Promise<boolean> {
  const journal = useJournal();
  return (settings) => attempt(journal.write({ settings }));
}
