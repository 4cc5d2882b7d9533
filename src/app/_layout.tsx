import type { ReactElement } from 'react';
import { BackupUpkeep } from '@/features/backups/backup-upkeep';
import { ReminderUpkeep } from '@/features/reminders/reminder-upkeep';
import { SampleBanner } from '@/features/sample/sample-banner';
import { Shell } from '@/features/shell/shell';

export { CrashNotice as ErrorBoundary } from '@/features/shell/notices';

export default function RootLayout(): ReactElement {
  return (
    <Shell>
      <SampleBanner />
      <ReminderUpkeep />
      <BackupUpkeep />
    </Shell>
  );
}
