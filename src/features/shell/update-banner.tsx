import { t } from '@lingui/core/macro';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { create } from 'zustand';
import { watchForUpdate } from '@/platform/app-update';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';

const useUpdate = create<{ restart?: () => void }>(() => ({}));

export const watchUpdates = (): void => watchForUpdate((restart) => useUpdate.setState({ restart }));

/** Shown on the Gallery alone, so that a new version never interrupts a form. */
export function UpdateBanner(): ReactElement | null {
  const { restart } = useUpdate();
  if (!restart) return null;
  return (
    <Banner tint="blue" icon={Sparkles} title={t`A new version is ready`}>
      <Button kind="plain" label={t`Restart`} onPress={restart} />
    </Banner>
  );
}
