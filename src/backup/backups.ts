import pLimit from 'p-limit';
import type { Id } from '@/domain/types';
import { DEVICE_ID } from '@/journal/device-state';
import type { Journal } from '@/journal/journal';
import type { BackupPlace } from '@/platform/backup-place/types';
import type { Bytes } from '@/platform/bytes';
import type { Append, OwnFolder, StoredFile } from '@/platform/files/types';
import { BACKUP_FAILED, changesSinceBackup, HAS_LEFT_DEVICE, LAST_BACKUP } from './backup-state';
import { withContents } from './contents';
import { openBackup, type Backup } from './format/open-backup';
import { newestFirst, type BackupRecord } from './format/record';
import { writeArchive } from './format/write-archive';
import { writeData } from './format/write-data';
import { Cancelled, type Watch } from '@/journal/progress';
import { archiveName, BackupStore } from './store/backup-store';
import { expendable } from './store/pruning';

export interface ListedBackup extends BackupRecord {
  /** False for a copy that lives only on this device. */
  isInPlace: boolean;
}

export interface Listing {
  /** `none`: no folder has been chosen. */
  place: 'ready' | 'none' | 'unavailable';
  /** Newest first. */
  backups: ListedBackup[];
}

export interface BackupParts {
  journal: Journal;
  ownFolder: OwnFolder;
  place: BackupPlace;
  deviceName: string;
}

/** A device's backups. Each is built in the app's own storage, and goes on to iCloud or the chosen folder. */
export class Backups {
  private readonly local: BackupStore;
  private readonly queue = pLimit(1);

  constructor(private readonly parts: BackupParts) {
    this.local = new BackupStore(parts.ownFolder);
  }

  /** Clears what an interruption left, uploads what is only here, prunes, and lists. */
  refresh(): Promise<Listing> {
    return this.queue(() => this.tidy());
  }

  backUp(automatic: boolean, watch: Watch = {}): Promise<Listing> {
    return this.queue(() => this.make(automatic, watch).then(() => this.tidy()));
  }

  /** An automatic backup, unless the last one holds everything. */
  backUpChanges(watch: Watch = {}): Promise<Listing> {
    return this.queue(async () => {
      const { snapshot } = this.parts.journal;
      if (changesSinceBackup(snapshot) > 0 || snapshot.device(BACKUP_FAILED)) await this.make(true, watch);
      return this.tidy();
    });
  }

  /** A backup to hand to the collector. It is not listed, and goes when the next one is made. */
  asFile(name: string, outbox: OwnFolder, watch: Watch): Promise<StoredFile> {
    return this.queue(async () => {
      for (const earlier of await outbox.list()) await outbox.remove(earlier);
      await this.build(outbox, () => name, false, watch);
      return outbox.open(name);
    });
  }

  /** The same file, for a device with no room to build it. */
  stream(append: Append, watch: Watch): Promise<void> {
    const { journal, deviceName } = this.parts;
    return withContents(journal, { deviceName, automatic: false }, (contents) =>
      writeArchive(contents, journal.photos, append, watch),
    );
  }

  asJson(): Promise<Bytes> {
    const { journal, deviceName } = this.parts;
    return withContents(journal, { deviceName, automatic: false }, writeData);
  }

  async open(id: Id, signal?: AbortSignal): Promise<Backup> {
    const isHere = (await this.local.list()).some((record) => record.id === id);
    const store = (!isHere && (await this.connect())) || this.local;
    return openBackup(await store.download(id, signal));
  }

  remove({ id, isInPlace }: ListedBackup): Promise<Listing> {
    return this.queue(async () => {
      if (isInPlace) await (await this.connect())?.remove(id);
      await this.local.remove(id);
      return this.tidy();
    });
  }

  private async connect(): Promise<BackupStore | null> {
    const folder = await this.parts.place.connect();
    return folder && new BackupStore(folder);
  }

  private build(
    folder: OwnFolder,
    nameOf: (id: Id) => string,
    automatic: boolean,
    watch: Watch,
  ): Promise<BackupRecord> {
    const { journal, deviceName } = this.parts;
    return withContents(journal, { deviceName, automatic }, async (contents) => {
      const name = nameOf(contents.record.id);
      try {
        await folder.create(name, (append) => writeArchive(contents, journal.photos, append, watch));
        return { ...contents.record, sizeBytes: await folder.sizeOf(name) };
      } catch (error) {
        await folder.remove(name).catch(() => {});
        throw error;
      }
    });
  }

  private async make(automatic: boolean, watch: Watch): Promise<void> {
    const { journal, ownFolder } = this.parts;
    try {
      const record = await this.build(ownFolder, archiveName, automatic, watch);
      await this.local.commit(record);
      await journal.write({
        device: {
          ...LAST_BACKUP.set({ at: record.createdAt, changeCount: record.changeCount }),
          ...BACKUP_FAILED.set(false),
        },
      });
    } catch (error) {
      if (!(error instanceof Cancelled))
        await journal.write({ device: BACKUP_FAILED.set(true) }).catch(() => {});
      throw error;
    }
  }

  private async prune(store: BackupStore): Promise<BackupRecord[]> {
    const { journal } = this.parts;
    const records = await store.list();
    const gone = expendable(records, journal.snapshot.device(DEVICE_ID), journal.now());
    for (const { id } of gone) await store.remove(id);
    return records.filter((record) => !gone.includes(record));
  }

  /** Answers with what the place then holds. */
  private async sendOn(store: BackupStore, here: BackupRecord[]): Promise<BackupRecord[]> {
    const { journal } = this.parts;
    const sent = new Set((await store.list()).map((record) => record.id));
    for (const [index, record] of here.entries()) {
      if (!sent.has(record.id)) await store.upload(record, await this.local.download(record.id));
      // A full iCloud cannot be seen, so the newest stays here too.
      if (index > 0) await this.local.remove(record.id);
    }
    if (here.length > 0 && !journal.snapshot.device(HAS_LEFT_DEVICE))
      await journal.write({ device: HAS_LEFT_DEVICE.set(true) });
    return this.prune(store);
  }

  private async tidy(): Promise<Listing> {
    await this.local.clearRemains();
    const here = await this.prune(this.local);
    let place: Listing['place'] = 'none';
    let there: BackupRecord[] = [];
    try {
      const store = await this.connect();
      if (store) [there, place] = [await this.sendOn(store, here), 'ready'];
    } catch {
      place = 'unavailable';
    }
    const onlyHere = (await this.local.list()).filter((record) => !there.some(({ id }) => id === record.id));
    const backups = [
      ...there.map((record) => ({ ...record, isInPlace: true })),
      ...onlyHere.map((record) => ({ ...record, isInPlace: false })),
    ];
    return { place, backups: backups.sort(newestFirst) };
  }
}
