import type { Journal } from '@/journal/journal';
import { openStoredJournal } from '@/journal/recovery/open-stored';
import { lockDatabase } from '@/platform/database';
import { logError } from '@/platform/log';
import { openPhotoLibrary } from '@/platform/photos/library';
import { deviceCurrency } from '@/platform/region';
import { useSession } from '@/state/services';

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
    const now = () => new Date();
    show(await openStoredJournal({ photos, now, currency: deviceCurrency, onFirstScreen: show }));
  } catch (error) {
    logError('opening the journal', error);
    useSession.setState({ own: null, openingProblem: { error } });
  }
}
