import { coverIdsOf } from '@/domain/focus';
import { Journal } from '@/journal/journal';
import { openStoredJournal } from '@/journal/recovery/open-stored';
import { lockDatabase } from '@/platform/database';
import { logError } from '@/platform/log';
import { openPhotoLibrary } from '@/platform/photos/library';
import { deviceCurrency } from '@/platform/region';
import { useSession } from '@/state/services';
import { forgetFirstScreen, keepFirstScreen, readFirstScreen } from './first-screen';

const FIRST_COVERS = 24;

const now = () => new Date();

export async function openOwnJournal(): Promise<void> {
  try {
    const photos = openPhotoLibrary();
    await lockDatabase({
      onHeldElsewhere: (takeOver) => useSession.setState({ openingProblem: { takeOver } }),
      finishWriting: async () => useSession.getState().own?.journal.withLock(() => {}),
    });
    function show(journal: Journal) {
      if (useSession.getState().own?.journal !== journal)
        useSession.setState({ own: { journal, photos, isSample: false }, openingProblem: null });
    }
    const firstScreen = readFirstScreen();
    const early = firstScreen ? new Journal(photos, now, firstScreen) : undefined;
    if (early) {
      photos.prefetchThumbnails?.(coverIdsOf(early.snapshot.items.slice(0, FIRST_COVERS)));
      show(early);
    }
    const journal = await openStoredJournal({ photos, now, currency: deviceCurrency, early });
    keepFirstScreen(journal);
    show(journal);
  } catch (error) {
    logError('opening the journal', error);
    forgetFirstScreen();
    useSession.setState({ own: null, openingProblem: { error } });
  }
}
