import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { create } from 'zustand';
import { SlotBanner } from '@/components/banner-slot';
import { watchForUpdate } from '@/platform/app-update';

const useUpdate = create<{ restart?: () => void }>(() => ({}));

export const watchUpdates = (): void => watchForUpdate((restart) => useUpdate.setState({ restart }));

/** Shown on the Gallery alone, so that a new version never interrupts a form. */
export function UpdateBanner(): ReactElement | null {
  const { restart } = useUpdate();
  if (!restart) return null;
  return (
    <SlotBanner
      id="update"
      tint="blue"
      title={t`A new version is ready`}
      action={t`Restart`}
      putOffDays={1}
      onPress={restart}
    />
  );
}
