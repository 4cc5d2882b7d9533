import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useServices } from '@/state/services';
import { Button } from '@/ui/button';
import { previewFile } from './restoring';

/** For an empty Gallery, on a new device. */
export function RestoreButton(): ReactElement | null {
  const { journal, isSample } = useServices();
  return isSample ? null : <Button kind="plain" label={t`Restore`} onPress={() => previewFile(journal)} />;
}
