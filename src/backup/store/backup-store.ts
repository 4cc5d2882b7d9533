import { t } from '@lingui/core/macro';
import pLimit from 'p-limit';
import { Refusal } from '@/domain/refusal';
import type { Id } from '@/domain/types';
import { readText, type Folder, type StoredFile } from '@/platform/files/types';
import { logError, logged } from '@/platform/log';
import { backupRecordSchema, newestFirst, type BackupRecord } from '../format/record';

const INDEX = 'index.json';
const READS_AT_ONCE = 8;

export const archiveName = (id: Id): string => `${id}.zip`;
const recordName = (id: Id) => `${id}.json`;

const archivesIn = (names: string[]) => names.flatMap((name) => /^(.+)\.zip$/.exec(name)?.[1] ?? []);

/** Backups in a folder. One counts only once its record stands beside its ZIP, and the record is written last. */
export class BackupStore {
  /** `known` spares reading a record again: none ever changes, and one counts only while its files are listed. */
  constructor(
    readonly folder: Folder,
    private readonly known = new Map<Id, BackupRecord>(),
  ) {}

  /** Built from the records, not from the index: two devices writing that lose each other's entries. */
  async list(): Promise<BackupRecord[]> {
    return (await this.readRecords()).filter((record) => record !== null).sort(newestFirst);
  }

  /** The photos that its light backups name. Null while a backup's record cannot be read. */
  async namedPhotos(): Promise<Set<Id> | null> {
    const records = await this.readRecords();
    return records.includes(null) ? null : new Set(records.flatMap((record) => record!.photoIds ?? []));
  }

  async upload(record: BackupRecord, archive: StoredFile): Promise<void> {
    try {
      await this.folder.put(archive);
      const copied = await this.folder.sizeOf(archive.name);
      if (copied !== archive.size) throw new Error(`Only ${copied} of ${archive.size} bytes were copied`);
      await this.commit(record);
    } catch (error) {
      await this.remove([record.id]).catch(logged('clearing a failed upload'));
      throw error;
    }
  }

  /** Lists a ZIP that is complete in the folder. */
  async commit(record: BackupRecord): Promise<void> {
    await this.folder.write(recordName(record.id), JSON.stringify(record));
    await this.writeIndex();
  }

  download(id: Id): Promise<StoredFile> {
    return this.folder.open(archiveName(id)).catch((error) => {
      logError('fetching a backup', error);
      throw new Refusal(t`This backup could not be fetched. Check the connection, then try again.`);
    });
  }

  async remove(ids: readonly Id[]): Promise<void> {
    for (const id of ids) {
      this.known.delete(id);
      await this.folder.remove(recordName(id));
      await this.folder.remove(archiveName(id));
    }
    if (ids.length > 0) await this.writeIndex();
  }

  /** Removes what an interruption left of this device's backups. Not while one is being written. */
  async clearRemains(isOwn: (id: Id) => boolean): Promise<void> {
    const names = await this.folder.list();
    await this.remove(archivesIn(names).filter((id) => !names.includes(recordName(id)) && isOwn(id)));
  }

  private async readRecords(): Promise<(BackupRecord | null)[]> {
    const names = await this.folder.list();
    const ids = archivesIn(names).filter((id) => names.includes(recordName(id)));
    const limit = pLimit(READS_AT_ONCE);
    return Promise.all(ids.map((id) => limit(() => this.readRecord(id))));
  }

  /** Null for one that is damaged, or has not arrived from the cloud yet. */
  private async readRecord(id: Id): Promise<BackupRecord | null> {
    try {
      const record =
        this.known.get(id) ??
        backupRecordSchema.validateSync(JSON.parse(await readText(await this.folder.open(recordName(id)))));
      if (record.id !== id) return null;
      this.known.set(id, record);
      return record;
    } catch (error) {
      logError('reading a backup’s record', error);
      return null;
    }
  }

  /** For other programs. Nothing here reads it, so a failure to write it harms no backup. */
  private async writeIndex(): Promise<void> {
    await this.list()
      .then((records) =>
        this.folder.write(INDEX, JSON.stringify(records.map(({ photoIds: _, ...rest }) => rest))),
      )
      .catch(logged('writing the index of backups'));
  }
}
