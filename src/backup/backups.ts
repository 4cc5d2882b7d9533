import { dequal } from 'dequal';
import { holdsNothing } from '@/domain/collection';
import { DAY_MS, timeOf } from '@/domain/days';
import type { Id } from '@/domain/types';
import { CHANGE_COUNT, DEVICE_ID, deviceValue } from '@/journal/device-state';
import type { Journal } from '@/journal/journal';
import { Cancelled, type TaskControl } from '@/journal/progress';
import { trustedTime } from '@/journal/trusted-time';
import type { BackupPlace } from '@/platform/backup-place/types';
import type { OwnFolder, StoredFile } from '@/platform/files/types';
import { logError, logged } from '@/platform/log';
import { readLineages } from '@/storage/lineages';
import { keepingPhotos } from '@/storage/stash';
import { withContents, type Origin } from './contents';
import { missingPhotos, recoverPhotos } from './copy-photos';
import { openBackup, type Backup } from './format/open-backup';
import { newestFirst, type BackupRecord } from './format/record';
import { writeArchive } from './format/write-archive';
import { isIntact } from './restore';
import { backupStateOf, type Listing } from './state';
import { BACKUP_FAILED } from './status';
import { archiveName, BackupStore } from './store/backup-store';
import { checkIdentity, isOwn, isOwnId, noteAsOwn } from './store/ownership';
import { PhotoPool } from './store/photo-pool';
import { expendable } from './store/pruning';
import { loggedUnlessCancelled } from './tasks';

/** Stands in for the list while the place cannot be reached. */
const LAST_WHOLE = deviceValue<Pick<BackupRecord, 'createdAt' | 'changeCount'> | null>(
  'lastWholeBackup',
  null,
);

const photosOf = (records: readonly BackupRecord[]) => [
  ...new Set(records.flatMap(({ photoIds = [] }) => photoIds)),
];

/** A device's backups. Each is built in the app's own storage, and goes on to iCloud or the chosen folder. */
export class Backups {
  private readonly local: BackupStore;
  private readonly recordsInPlace = new Map<Id, BackupRecord>();
  /** The whole backups that have been searched for photos that are missing here. */
  private readonly searched = new Set<Id>();
  private pool: PhotoPool | null = null;
  private keptPhotos?: Id[];

  constructor(
    private readonly journal: Journal,
    private readonly ownFolder: OwnFolder,
    private readonly place: BackupPlace,
  ) {
    this.local = new BackupStore(ownFolder);
  }

  /** Never for a journal that holds nothing, so that a new device cannot become "the latest backup". */
  private async isUsed(): Promise<boolean> {
    const { snapshot, database } = this.journal;
    return !holdsNothing(snapshot) || (await readLineages(database)).size > 0;
  }

  async isLightDue(): Promise<boolean> {
    const { device } = this.journal.snapshot;
    const isCurrent = (record: BackupRecord) =>
      record.light && record.changeCount === device(CHANGE_COUNT) && record.deviceId === device(DEVICE_ID);
    return !(await this.local.list()).some(isCurrent) && this.isUsed();
  }

  async isWholeDue({ place, backups }: Listing): Promise<boolean> {
    const { snapshot, now } = this.journal;
    const remembered = place === 'unavailable' && snapshot.device(LAST_WHOLE);
    const wholes = [
      ...backups.filter(({ isOwn, light }) => isOwn && !light),
      ...(remembered ? [remembered] : []),
    ];
    const isEnough = ({ changeCount, createdAt }: (typeof wholes)[number]) =>
      // One from the future means that the clock was wrong.
      changeCount === snapshot.device(CHANGE_COUNT) ||
      Math.abs(now().getTime() - timeOf(createdAt)) <= DAY_MS;
    return (snapshot.device(BACKUP_FAILED) === true || !wholes.some(isEnough)) && this.isUsed();
  }

  /** Builds a backup in the app's own storage. `tidy` sends it on. */
  async make(origin: Origin, control: TaskControl): Promise<BackupRecord> {
    const { journal, ownFolder } = this;
    const wholeStillFails = origin.light === true && journal.snapshot.device(BACKUP_FAILED) === true;
    try {
      return await withContents(journal, origin, async (contents) => {
        const { id, createdAt, changeCount } = contents.record;
        let { record } = contents;
        await ownFolder.create(archiveName(id), async (append) => {
          record = await writeArchive(contents, journal.photos, append, control);
        });
        record = { ...record, sizeBytes: await ownFolder.sizeOf(archiveName(id)) };
        await journal.write({
          device: {
            ...noteAsOwn(journal, id),
            ...BACKUP_FAILED.set(wholeStillFails),
            ...(!origin.light && LAST_WHOLE.set({ createdAt, changeCount })),
          },
        });
        await this.keepPhotos([record, ...(await this.local.list())]);
        await this.local.commit(record);
        return record;
      });
    } catch (error) {
      await this.local.clearRemains(() => true).catch(logged('clearing a failed backup'));
      if (!(error instanceof Cancelled))
        await journal
          .write({ device: BACKUP_FAILED.set(wholeStillFails || !origin.light || 'light') })
          .catch(logged('noting a failed backup'));
      throw error;
    }
  }

  /** A listed backup by its id, or a picked file. A light one finds its photos in the place. */
  async open(source: Id | StoredFile): Promise<Backup> {
    const isHere = typeof source !== 'string' || (await this.local.list()).some(({ id }) => id === source);
    const store = (!isHere && (await this.connect())) || this.local;
    const backup = await openBackup(typeof source === 'string' ? await store.download(source) : source);
    if (!backup.record.light) return backup;
    const named = typeof source === 'string' && this.recordsInPlace.get(source)?.photoIds;
    const pool =
      named && this.pool?.holds(named)
        ? this.pool
        : await this.place
            .connect()
            .then((folder) => folder && PhotoPool.open(folder))
            .catch(logged('opening the photos of the backup folder'));
    return { ...backup, photoFile: (id) => pool?.fileOf(backup.photo(id)) };
  }

  /** One that was listed as only here may have been uploaded since, but it goes even if the place is away. */
  async remove(id: Id, isInPlace: boolean, control: TaskControl): Promise<void> {
    const there = this.connect().then((store) => store?.remove([id]));
    await (isInPlace ? there : there.catch(loggedUnlessCancelled('reaching the backup folder', control)));
    await this.local.remove([id]);
  }

  /**
   * Uploads what is only here, fetches missing photos, prunes, and lists. `isQuick` trusts the last listing of
   * the pool, so that the cost of a change does not grow with the photos.
   */
  async tidy(control: TaskControl, isQuick = false): Promise<Listing> {
    const { journal, local } = this;
    await local.clearRemains(() => true);
    let missing = await this.recoverFrom(local, await missingPhotos(journal));
    await this.prune(local, missing, control);
    let place: Listing['place'] = 'none';
    let there: BackupRecord[] = [];
    try {
      const store = await this.connect();
      if (store) {
        const pool = await this.sendOn(store, control, isQuick && missing.length === 0);
        missing = await this.recoverFrom(store, await pool.fetch(journal, missing));
        await this.prune(store, missing, control);
        const named = !isQuick && (await store.namedPhotos());
        if (named) await pool.sweep(journal, named);
        there = await store.list();
        // Another device's backup shows that something copies the folder.
        place =
          store.folder.isOnDevice && there.every((record) => isOwn(journal, record)) ? 'onDevice' : 'ready';
      }
    } catch (error) {
      loggedUnlessCancelled('reaching the backup folder', control)(error);
      [place, this.pool] = ['unavailable', null];
    }
    const here = await local.list();
    await this.keepPhotos(here).catch(logged('releasing the photos of old backups'));
    const all = [...there, ...here.filter((record) => !there.some(({ id }) => id === record.id))];
    if (place !== 'unavailable') await checkIdentity(journal, all);
    const listed = (record: BackupRecord) => ({
      ...record,
      isInPlace: there.includes(record),
      isOwn: isOwn(journal, record),
    });
    const listing = { place, backups: all.map(listed).sort(newestFirst), missingPhotos: missing.length };
    backupStateOf(journal).setState({ listing });
    return listing;
  }

  /** A light backup in the app's own storage uses the app's photos, so no purge may take those. */
  private async keepPhotos(here: readonly BackupRecord[]): Promise<void> {
    const photoIds = photosOf(here);
    if (dequal(photoIds, this.keptPhotos)) return;
    await this.journal.write({ stash: { 'light backups': keepingPhotos(photoIds) } });
    this.keptPhotos = photoIds;
  }

  private async connect(): Promise<BackupStore | null> {
    const folder = await this.place.connect();
    return folder && new BackupStore(folder, this.recordsInPlace);
  }

  /** A photo is in the pool before the backup that names it. */
  private async sendOn(store: BackupStore, control: TaskControl, isQuick: boolean): Promise<PhotoPool> {
    const { journal, local } = this;
    await store.clearRemains((id) => isOwnId(journal, id));
    const [here, there] = [await local.list(), await store.list()];
    const own = there.filter((record) => isOwn(journal, record));
    const pool = (this.pool =
      (isQuick && own.length > 0 && this.pool) || (await PhotoPool.open(store.folder)));
    await pool.fill(journal, photosOf([...here, ...own]), control);
    for (const record of here)
      if (!there.some(({ id }) => id === record.id))
        await store.upload(record, await local.download(record.id));
    // A full iCloud cannot be seen, so the newest stays here too.
    await local.remove(here.slice(1).map(({ id }) => id));
    return pool;
  }

  /** Takes what it can of the missing photos from this device's whole backups. Answers with the rest. */
  private async recoverFrom(store: BackupStore, missing: Id[]): Promise<Id[]> {
    for (const record of missing.length > 0 ? await store.list() : []) {
      if (record.light || !isOwn(this.journal, record) || this.searched.has(record.id)) continue;
      try {
        missing = await recoverPhotos(
          this.journal,
          await openBackup(await store.download(record.id)),
          missing,
        );
        this.searched.add(record.id);
      } catch (error) {
        logError('searching a backup for missing photos', error);
      }
      if (missing.length === 0) break;
    }
    return missing;
  }

  /** A whole backup goes only once the newest has been read back, and never with a photo that is missing here. */
  private async prune(store: BackupStore, missing: Id[], control: TaskControl): Promise<void> {
    const { journal } = this;
    const own = (await store.list()).filter((record) => record.automatic && isOwn(journal, record));
    const gone = expendable(own, [journal.now(), await trustedTime(journal)]);
    await store.remove(gone.filter(({ light }) => light).map(({ id }) => id));
    const wholes = gone.filter(({ light, id }) => !light && (missing.length === 0 || this.searched.has(id)));
    if (wholes.length === 0) return;
    const newest = own.filter((record) => !record.light && !gone.includes(record)).sort(newestFirst)[0]!;
    const isGood = await isIntact(await store.download(newest.id), newest.missingPhotos ?? 0, control);
    // With a damaged one gone, another is due.
    await store.remove((isGood ? wholes : [newest]).map(({ id }) => id));
  }
}
