import { useState } from 'react';
import type { Id } from '@/domain/types';
import { addPhoto } from '@/journal/add-photo';
import { logError } from '@/platform/log';
import type { PickedPicture } from '@/platform/photos/store';
import { useJournal } from '@/state/services';
import { describeFailure } from '../outcomes';

interface Intake {
  /** How many pictures are still being converted. */
  waiting: number;
  /** Why pictures of the last batch were refused. */
  refusals: string[];
  /** Stores the pictures in order. One that fails does not stop the rest. */
  take(
    pictures: readonly PickedPicture[],
    onStored: (id: Id, picture: PickedPicture) => unknown,
  ): Promise<void>;
}

export function usePhotoIntake(): Intake {
  const journal = useJournal();
  const [waiting, setWaiting] = useState(0);
  const [refusals, setRefusals] = useState<string[]>([]);
  return {
    waiting,
    refusals,
    async take(pictures, onStored) {
      setRefusals([]);
      setWaiting((count) => count + pictures.length);
      for (const picture of pictures) {
        try {
          await onStored(await addPhoto(journal, picture), picture);
        } catch (error) {
          logError('adding a photo', error);
          setRefusals((earlier) => [...earlier, describeFailure(error)]);
        }
        setWaiting((count) => count - 1);
      }
    },
  };
}
