// Where one feature shows inside another.
import type { ReactElement } from 'react';
import { BackupList } from '@/features/backups/backup-list';
import { BackupSettings } from '@/features/backups/backup-settings';
import { BackupUpkeep } from '@/features/backups/backup-upkeep';
import { previewFile } from '@/features/backups/restoring';
import { CharacterScreen } from '@/features/characters/page/character-page';
import { CharacterDiary, ItemDiary } from '@/features/diary/pages/page-diary';
import { TimelineUpkeep } from '@/features/diary/timeline-upkeep';
import { ChartUpkeep } from '@/features/finance/charts/chart';
import { ItemScreen } from '@/features/item/page/item-page';
import { RecoveryScreen } from '@/features/recovery/recovery-screen';
import { ReminderUpkeep } from '@/features/reminders/reminder-upkeep';
import { SettingsScreen } from '@/features/settings/settings-screen';

export const Item = (): ReactElement => <ItemScreen Diary={ItemDiary} />;

export const Character = (): ReactElement => <CharacterScreen Diary={CharacterDiary} />;

export const Settings = (): ReactElement => <SettingsScreen backups={<BackupSettings />} />;

export const Recovery = (): ReactElement => (
  <RecoveryScreen backups={<BackupList />} onRestoreFromFile={previewFile} />
);

export const Upkeep = (): ReactElement => (
  <>
    <ReminderUpkeep />
    <BackupUpkeep />
    <TimelineUpkeep />
    <ChartUpkeep />
  </>
);
