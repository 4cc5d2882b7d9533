import { create } from 'zustand';
import type { Journal } from '@/journal/journal';
import type { PhotoLibrary } from '@/platform/photos/store';

export interface Services {
  journal: Journal;
  photos: PhotoLibrary;
  /** The throwaway sample collection, which is never backed up and never reminds. */
  isSample: boolean;
}

/** Why the journal is not open: another tab has it, or opening failed. */
export type OpeningProblem = { takeOver: () => void } | { error: unknown };

interface Session {
  /** Set before any screen is drawn. */
  own: Services | null;
  sample: Services | null;
  openingProblem: OpeningProblem | null;
}

export const useSession = create<Session>(() => ({ own: null, sample: null, openingProblem: null }));

/** Those that the screens show: the sample's while it is open, else the collector's own. */
export const useServices = (): Services => useSession(({ own, sample }) => (sample ?? own)!);

export const useJournal = (): Journal => useServices().journal;

/** For code outside a component. */
export function shownJournal(): Journal {
  const { own, sample } = useSession.getState();
  return (sample ?? own)!.journal;
}

/** The collector's own journal, also while the sample is open. For reminders, backups and the theme. */
export const useOwnJournal = (): Journal => useSession(({ own }) => own!.journal);

/** The shell then mounts every screen afresh, so that no form carries a sample's record into the real journal. */
export function leaveSample(): void {
  const { sample } = useSession.getState();
  if (!sample) return;
  useSession.setState({ sample: null });
  void sample.journal.close();
}
