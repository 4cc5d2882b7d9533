import { t } from '@lingui/core/macro';
import { useEffect, useEffectEvent, useState } from 'react';
import { attempt } from '@/components/outcomes';
import { usePhotoIntake } from '@/components/photos/use-photo-intake';
import { newItem, newWish } from '@/domain/records';
import type { Category, Id } from '@/domain/types';
import { DRAFTS, dropDraft, keepDraft } from '@/journal/drafts';
import { saveItem } from '@/journal/edits';
import { logged } from '@/platform/log';
import { pickPictures, recoverPictures } from '@/platform/photos/picker';
import type { PickedPicture } from '@/platform/photos/store';
import { newItemDefaults } from '@/state/new-item-defaults';
import { useJournal } from '@/state/services';

const ADDRESS = '/add-from-photos';

export const unnamed = (): string => t`Not named yet`;

interface Progress {
  category: Category;
  isWish: boolean;
  itemIds: Id[];
  /** The place in `itemIds` of the one being named. */
  step: number;
  /** Photos that are not items yet. */
  waiting: number;
}

interface Batch extends Progress {
  /** Photos that were still waiting when the app was ended. */
  missed: number;
  refusals: string[];
  change(values: Partial<Pick<Progress, 'category' | 'step'>>): void;
  take(pictures: PickedPicture[]): Promise<void>;
  choose(): Promise<void>;
}

/** Each photo is saved as an item at once, and a draft brings the naming back if the app is ended. */
export function useBatch(): Batch {
  const journal = useJournal();
  const { take: store, waiting, refusals } = usePhotoIntake();
  const [draft] = useState(
    () => journal.snapshot.device(DRAFTS)[ADDRESS]?.values as Partial<Progress> | undefined,
  );
  const [progress, setProgress] = useState<Omit<Progress, 'waiting'>>(() => ({
    category: 'head',
    itemIds: [],
    step: 0,
    ...newItemDefaults(),
    ...draft,
  }));
  const { category, isWish } = progress;

  const take = (pictures: PickedPicture[]) =>
    store(pictures, async (photoId) => {
      const item = newItem({
        name: unnamed(),
        category,
        photoIds: [photoId],
        wish: isWish ? newWish() : null,
      });
      await saveItem(journal, item);
      setProgress((latest) => ({ ...latest, itemIds: [...latest.itemIds, item.id] }));
    });

  async function choose() {
    // Android may end the app while the picker is open.
    await keepDraft(journal, ADDRESS, { values: { category, isWish } }, []);
    const pictures = await pickPictures('library', 0).finally(() => dropDraft(journal, ADDRESS));
    if (pictures !== 'denied') void take(pictures);
  }

  const takeRecovered = useEffectEvent(take);
  useEffect(() => {
    if (draft && !draft.itemIds?.length)
      void attempt(dropDraft(journal, ADDRESS).then(recoverPictures).then(takeRecovered));
  }, [journal, draft]);

  const hasBegun = progress.itemIds.length > 0;
  useEffect(() => {
    if (hasBegun)
      keepDraft(journal, ADDRESS, { values: { ...progress, waiting } }, []).catch(logged('writing a draft'));
  }, [journal, hasBegun, progress, waiting]);
  useEffect(() => {
    if (hasBegun) return () => void dropDraft(journal, ADDRESS).catch(logged('dropping a draft'));
  }, [journal, hasBegun]);

  return {
    ...progress,
    waiting,
    missed: draft?.waiting ?? 0,
    refusals,
    change: (values) => setProgress((latest) => ({ ...latest, ...values })),
    take,
    choose,
  };
}
