import { t } from '@lingui/core/macro';
import { useEffect, useState, type ReactElement } from 'react';
import { sentences } from '@/domain/text';
import { measureStorage } from '@/platform/files/folder';
import type { StorageUse } from '@/platform/files/types';
import { Text } from '@/ui/text';
import { formatBytes } from './describe';
import { useBackupState } from './service';

export function StorageNote(): ReactElement | null {
  const listing = useBackupState((state) => state.listing);
  const [storage, setStorage] = useState<StorageUse>();
  useEffect(() => void measureStorage().then(setStorage), [listing]);
  if (!storage) return null;
  const size = formatBytes(storage.used);
  return (
    <Text variant="small" tone="muted">
      {sentences(
        t`Storage used: ${size}.`,
        storage.isLasting
          ? t`It is never cleared unless you ask.`
          : t`This browser has not promised to keep it when space runs low, so keep a backup elsewhere.`,
      )}
    </Text>
  );
}
