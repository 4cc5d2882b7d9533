import type { ReactElement } from 'react';
import { BackupList } from '@/features/backups/backup-list';
import { previewFile } from '@/features/backups/restoring';
import { lazily } from '@/ui/lazy';

const RecoveryScreen = lazily(
  async () => (await import('@/features/recovery/recovery-screen')).RecoveryScreen,
);

export default function Recovery(): ReactElement {
  return <RecoveryScreen backups={<BackupList />} onRestoreFromFile={previewFile} />;
}
