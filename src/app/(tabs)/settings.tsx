import type { ReactElement } from 'react';
import { BackupSettings } from '@/features/backups/backup-settings';
import { SettingsScreen } from '@/features/settings/settings-screen';

export default function Settings(): ReactElement {
  return <SettingsScreen backups={<BackupSettings />} />;
}
