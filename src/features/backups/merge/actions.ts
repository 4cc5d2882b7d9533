import type { Backup } from '@/backup/format/open-backup';
import { attempt } from '@/components/outcomes';
import type { Id } from '@/domain/types';
import type { Journal } from '@/journal/journal';
import { loadEngine } from '../own-backups';

export const mergeOpened = (journal: Journal, backup: Backup): Promise<boolean> =>
  attempt(loadEngine().then(({ bringIn }) => bringIn(journal, async () => backup)));

export const mergeListed = (journal: Journal, id: Id): Promise<boolean> =>
  attempt(loadEngine().then(({ bringInListed }) => bringInListed(journal, id)));
