import { create } from 'zustand';
import { Journal } from '@/journal/journal';
import { openJournalDatabase } from '@/platform/database';
import { openPhotoLibrary } from '@/platform/photos/library';
import { deviceCurrency } from '@/platform/region';
import { useSession } from '@/state/services';

export type Obstacle = { takeOver: () => void } | { error: unknown };

/** What keeps the journal from opening, if anything does. */
export const useObstacle = create<Obstacle | null>(() => null);

export async function openOwnJournal(): Promise<void> {
  try {
    const photos = openPhotoLibrary();
    const sqlite = await openJournalDatabase({
      onHeldElsewhere: (takeOver) => useObstacle.setState({ takeOver }, true),
      letGo: async () => useSession.getState().own?.journal.close(),
    });
    const show = (journal: Journal) =>
      useSession.getState().own ?? useSession.setState({ own: { journal, photos, isSample: false } });
    show(await Journal.open({ sqlite, photos, now: () => new Date(), currency: deviceCurrency }, show));
  } catch (error) {
    useSession.setState({ own: null });
    useObstacle.setState({ error }, true);
  }
}
