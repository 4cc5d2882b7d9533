import { dequal } from 'dequal';
import { DAY_MS } from '@/domain/days';
import type { Id, Photo } from '@/domain/types';
import { MAX_PHOTO_BYTES } from '@/journal/add-photo';
import { hasChecksum } from '@/journal/checksums';
import { deviceValue } from '@/journal/device-state';
import type { Journal } from '@/journal/journal';
import type { TaskControl } from '@/journal/progress';
import { trustedTime } from '@/journal/trusted-time';
import type { Folder } from '@/platform/files/types';
import { logError } from '@/platform/log';
import { readPhotos } from '@/storage/records';
import { recoverPhotos } from '../copy-photos';
import { PHOTOS_FOLDER } from '../format/names';
import type { PhotoFile } from '../format/open-backup';
import { runJobs } from '../jobs';

const DAYS_UNNAMED = 30;
// Each may have waited long for a connection that is not there.
const MAX_FAILURES_IN_A_ROW = 5;

/** Those that this device began to write. After an interruption, any of them may be cut short. */
const UNFINISHED = deviceValue<Id[]>('unfinishedPoolPhotos', []);
/** When each photo was first seen with no backup that names it, in milliseconds. */
const UNNAMED_SINCE = deviceValue<Record<Id, number>>('unnamedPoolPhotos', {});

const fileName = (id: Id) => `${id}.jpg`;

/** The photos of all devices' light backups, each once, as they were listed when it was opened. */
export class PhotoPool {
  private failures = 0;

  private constructor(
    private readonly folder: Folder,
    private readonly ids: Set<Id>,
  ) {}

  static async open(backups: Folder): Promise<PhotoPool> {
    const folder = await backups.subfolder(PHOTOS_FOLDER);
    const ids = (await folder.list()).flatMap((name) => /^([\w-]+)\.jpg$/.exec(name)?.[1] ?? []);
    return new PhotoPool(folder, new Set(ids));
  }

  holds(photoIds: readonly Id[]): boolean {
    return photoIds.every((id) => this.ids.has(id));
  }

  /** A file that is still arriving fails its checksum, so none is read without one. */
  fileOf(photo: Photo | undefined): PhotoFile | undefined {
    if (!photo || photo.crc32 === null || !this.ids.has(photo.id)) return undefined;
    const read = async () => {
      if (this.failures >= MAX_FAILURES_IN_A_ROW) return null;
      try {
        const file = await this.folder.open(fileName(photo.id));
        const bytes = await file.read(0, Math.min(file.size, MAX_PHOTO_BYTES));
        this.failures = 0;
        return (await hasChecksum(bytes, photo.crc32!, photo)) ? bytes : null;
      } catch (error) {
        this.failures++;
        logError('reading a photo from the backup folder', error);
        return null;
      }
    };
    return { size: 0, offset: 0, crc32: photo.crc32, read };
  }

  /** Brings photos that are missing on this device. Answers with those that have not arrived. */
  async fetch(journal: Journal, missing: Id[]): Promise<Id[]> {
    if (!missing.some((id) => this.ids.has(id))) return missing;
    const described = await readPhotos(journal.database);
    const photo = (id: Id) => described.get(id);
    return recoverPhotos(journal, { photo, photoFile: (id) => this.fileOf(photo(id)) }, missing);
  }

  /** Puts in those of the photos that the pool lacks and this device has. */
  async fill(journal: Journal, photoIds: readonly Id[], control: TaskControl): Promise<void> {
    const unfinished = journal.snapshot.device(UNFINISHED);
    const lacking = new Set([...unfinished, ...photoIds.filter((id) => !this.ids.has(id))]);
    const wanted = lacking.size > 0 ? (await journal.photos.list()).filter((id) => lacking.has(id)) : [];
    if (wanted.length + unfinished.length === 0) return;
    await journal.write({ device: UNFINISHED.set(wanted) });
    await runJobs(
      wanted.map((id) => () => this.put(journal, id)),
      control,
    );
    await journal.write({ device: UNFINISHED.set([]) });
  }

  private async put({ photos }: Journal, id: Id): Promise<void> {
    const bytes = await photos.read(id);
    if (!bytes) return;
    const { length } = bytes;
    const isWhole = async () => (await this.folder.sizeOf(fileName(id))) === length;
    // In iCloud, a file that cannot be measured is written again.
    if (this.ids.has(id) && (await isWhole().catch((error) => logError('measuring a photo', error)))) return;
    await this.folder.write(fileName(id), bytes);
    if (!(await isWhole())) throw new Error('A photo was copied only in part');
    this.ids.add(id);
  }

  /** Removes the photos that no backup of any device has named for 30 days. */
  async sweep(journal: Journal, named: ReadonlySet<Id>): Promise<void> {
    const earlier = journal.snapshot.device(UNNAMED_SINCE);
    const limit = (await trustedTime(journal)).getTime() - DAYS_UNNAMED * DAY_MS;
    const unnamed: Record<Id, number> = {};
    for (const id of this.ids) {
      if (named.has(id)) continue;
      const since = earlier[id] ?? journal.now().getTime();
      if (since > limit) unnamed[id] = since;
      else await this.folder.remove(fileName(id)).then(() => this.ids.delete(id));
    }
    if (!dequal(unnamed, earlier)) await journal.write({ device: UNNAMED_SINCE.set(unnamed) });
  }
}
