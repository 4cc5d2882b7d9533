import { t } from '@lingui/core/macro';
import { Refusal } from '@/domain/refusal';
import type { Id } from '@/domain/types';
import { readText, type Folder, type StoredFile } from '@/platform/files/types';
import { backupRecordSchema, newestFirst, type BackupRecord } from '../format/record';

const INDEX = 'index.json';

export const archiveName = (id: Id): string => `${id}.zip`;
const recordName = (id: Id) => `${id}.json`;

/** Backups in a folder. One counts only once its record stands beside its ZIP, and the record is written last. */
export class BackupStore {
  constructor(private readonly folder: Folder) {}

  /** Built from the records, not from the index: two devices writing that lose each other's entries. */
  async list(): Promise<BackupRecord[]> {
    const names = new Set(await this.folder.list());
    const ids = [...names]
      .flatMap((name) => /^(.+)\.zip$/.exec(name)?.[1] ?? [])
      .filter((id) => names.has(recordName(id)));
    const records = await Promise.all(ids.map((id) => this.readRecord(id)));
    return records.filter((record) => record !== null).sort(newestFirst);
  }

  async upload(record: BackupRecord, archive: StoredFile): Promise<void> {
    try {
      await this.folder.put(archive);
      const copied = await this.folder.sizeOf(archive.name);
      if (copied !== archive.size) throw new Error(`Only ${copied} of ${archive.size} bytes were copied`);
      await this.commit(record);
    } catch (error) {
      await this.remove(record.id).catch(() => {});
      throw error;
    }
  }

  /** Lists a ZIP that is complete in the folder. */
  async commit(record: BackupRecord): Promise<void> {
    await this.folder.writeText(recordName(record.id), JSON.stringify(record));
    await this.writeIndex();
  }

  download(id: Id, signal?: AbortSignal): Promise<StoredFile> {
    return this.folder.open(archiveName(id), signal).catch(() => {
      throw new Refusal(t`This backup could not be fetched. Check the connection, then try again.`);
    });
  }

  async remove(id: Id): Promise<void> {
    await this.folder.remove(recordName(id));
    await this.folder.remove(archiveName(id));
    await this.writeIndex();
  }

  /** Only for a folder that no other device writes to, and while no backup is being made. */
  async clearRemains(): Promise<void> {
    const names = await this.folder.list();
    for (const name of names) {
      if (name.endsWith('.zip') && !names.includes(name.replace(/zip$/, 'json')))
        await this.folder.remove(name);
    }
  }

  /** Null for one that is damaged, or has not arrived from the cloud yet. */
  private async readRecord(id: Id): Promise<BackupRecord | null> {
    try {
      const record = backupRecordSchema.validateSync(
        JSON.parse(await readText(await this.folder.open(recordName(id)))),
      );
      return record.id === id ? record : null;
    } catch {
      return null;
    }
  }

  /** For other programs. Nothing here reads it, so a failure to write it harms no backup. */
  private async writeIndex(): Promise<void> {
    await this.list()
      .then((records) => this.folder.writeText(INDEX, JSON.stringify(records)))
      .catch(() => {});
  }
}
