import { t } from '@lingui/core/macro';
import { photoIdsIn } from '@/domain/collection';
import { Refusal } from '@/domain/refusal';
import type { Id } from '@/domain/types';
import { CHANGE_COUNT, SYNCS_WITH } from '@/journal/device-state';
import type { Journal } from '@/journal/journal';
import { report, type TaskControl } from '@/journal/progress';
import type { Undo } from '@/journal/undo';
import type { BackupPlace } from '@/platform/backup-place/types';
import type { Bytes } from '@/platform/bytes';
import type { Append, OwnFolder, StoredFile } from '@/platform/files/types';
import { logged } from '@/platform/log';
import { Backups } from './backups';
import { withContents } from './contents';
import { copyPhotos } from './copy-photos';
import type { Backup } from './format/open-backup';
import type { BackupRecord } from './format/record';
import { writeArchive } from './format/write-archive';
import { writeData } from './format/write-data';
import type { Choices } from './merge/conflict';
import { merge, Outdated } from './merge/merge';
import { hasAnythingToShow, previewMerge } from './merge/preview';
import { checkBackup, previewRestore, restore, type Restorable } from './restore';
import { backupStateOf, type ListedBackup, type Listing, type Review } from './state';
import { BACKUP_FAILED, otherDevices, SAVED_FILE } from './status';
import { interruptible } from './store/interruptible';
import { sync } from './sync';
import { Tasks } from './tasks';

export interface BackupParts {
  journal: Journal;
  ownFolder: OwnFolder;
  place: BackupPlace;
  deviceName: string;
  freeBytes(): Promise<number>;
  /** Hears of each merge. `undo` is null where one that the collector asked for brought nothing. */
  onMerged(deviceName: string, undo: Undo | null): void;
}

/** `visit`: the app was opened or left. */
export type Occasion = 'change' | 'visit';

/** All that backs up, restores and syncs one journal. The screens call it and watch its state, and so do the tests. */
export class BackupService {
  readonly state: ReturnType<typeof backupStateOf>;
  private readonly journal: Journal;
  private readonly tasks: Tasks;
  private readonly backups: Backups;

  constructor(private readonly parts: BackupParts) {
    this.journal = parts.journal;
    this.state = backupStateOf(parts.journal);
    this.tasks = new Tasks((task) => this.state.setState({ task }));
    this.backups = new Backups(
      parts.journal,
      parts.ownFolder,
      interruptible(parts.place, () => this.tasks.signal),
    );
  }

  /** Backs up what is due, and takes in what is clean from the devices that have her yes. It never fails. */
  keepUp(occasion: Occasion): Promise<void> {
    return this.tasks.inBackground(async (control) => {
      // Asked before each backup, since she may turn them off during a round.
      const backsUp = () => {
        const { settings, device } = this.journal.snapshot;
        return settings.autoBackup || device(BACKUP_FAILED) !== false;
      };
      // What is urgent comes first, and the look over all the pool's photos after it.
      const isQuick = this.state.getState().listing !== null;
      const listed = await this.sync(control, { backsUp, isQuick });
      if (occasion === 'change') return;
      const listing = isQuick ? await this.backups.tidy(control) : listed;
      if (backsUp() && (await this.backups.isWholeDue(listing))) await this.makeWhole(true, control);
    });
  }

  /** Like `keepUp`, also with automatic backups off. Then it shows what any device has that she must look over. */
  syncNow(): Promise<Listing | undefined> {
    return this.tasks.run('sync', async (control) => {
      const listing = await this.sync(control);
      if (listing.place === 'unavailable')
        throw new Refusal(t`The shared backups cannot be reached just now.`);
      for (const { latest, isNew } of otherDevices(this.journal.snapshot, listing))
        if (isNew && !this.review) await this.showMerge(await this.backups.open(latest.id), true, control);
      return this.review ? listing : this.sync(control, { isQuick: true });
    });
  }

  /** After a folder was chosen, or has come back: sends it what it lacks. */
  enterPlace(): Promise<Listing | undefined> {
    return this.tasks.run('backUp', (control) => this.sync(control));
  }

  async syncWith(deviceId: Id, isAutomatic: boolean | undefined): Promise<void> {
    await this.journal.write(({ device }) => ({
      device: SYNCS_WITH.set({ ...device(SYNCS_WITH), [deviceId]: isAutomatic }),
    }));
  }

  backUpNow(): Promise<ListedBackup | undefined> {
    return this.tasks.run('backUp', (control) => this.makeWhole(false, control));
  }

  /** `save` puts what `write` gives into a file, and answers whether the collector now has that. */
  saveAsFile(
    save: (write: (append: Append) => Promise<void>) => Promise<boolean>,
  ): Promise<BackupRecord | undefined> {
    const { journal, deviceName } = this.parts;
    return this.tasks.run('saveFile', async (control) => {
      let record: BackupRecord | undefined;
      const isSaved = await save(async (append) => {
        record = await withContents(journal, { deviceName, automatic: false }, (contents) =>
          writeArchive(contents, journal.photos, append, control),
        );
      });
      if (!isSaved || !record) return undefined;
      const { createdAt, changeCount } = record;
      // The file is out, so a full device that cannot note this has not failed.
      await journal
        .write({ device: SAVED_FILE.set({ createdAt, changeCount }) })
        .catch(logged('noting a saved file'));
      return record;
    });
  }

  exportJson(): Promise<Bytes | undefined> {
    const { journal, deviceName } = this.parts;
    return this.tasks.run(
      'export',
      async () => (await withContents(journal, { deviceName, automatic: false }, writeData)).bytes,
    );
  }

  remove({ id, isInPlace }: ListedBackup): Promise<Listing | undefined> {
    return this.tasks.run('remove', (control) =>
      this.backups.remove(id, isInPlace, control).then(() => this.backups.tidy(control, true)),
    );
  }

  /** Checks a listed backup or a picked file, and shows what restoring it would lose. */
  reviewRestore(source: Id | StoredFile): Promise<void> {
    return this.tasks.run('check', async (control) =>
      this.showRestore(
        await checkBackup(await this.backups.open(source), control),
        typeof source !== 'string',
      ),
    );
  }

  /** Shows what merging would do: of a listed backup, a picked file, or the backup that is under review. */
  reviewMerge(source?: Id | StoredFile, isSync: boolean = false): Promise<void> {
    const shown = this.review?.preview.backup;
    this.closeReview();
    return this.tasks.run('sync', async (control) =>
      this.showMerge(source ? await this.backups.open(source) : shown!, isSync, control),
    );
  }

  closeReview(): void {
    this.show(null);
  }

  /** Restores the backup under review. Where photos are missing, `goesWithout` is asked first. */
  restore(goesWithout: (missing: number, backup: Backup) => Promise<boolean>): Promise<Undo | undefined> {
    const { journal, review } = this;
    this.closeReview();
    return this.tasks.run('restore', async (control) => {
      if (review?.kind !== 'restore') return undefined;
      const { backup, records, changeCount } = review.preview;
      const freeBytes = await this.parts.freeBytes();
      const photos = await copyPhotos(journal, backup, photoIdsIn(records), { ...control, freeBytes });
      try {
        report(control, 1);
        if (photos.missing > 0 && !(await goesWithout(photos.missing, backup))) return undefined;
        if (journal.snapshot.device(CHANGE_COUNT) === changeCount)
          return await restore(journal, review.preview, photos.rows);
        // An edit made while the photos were copied would be lost unseen, so the question is put again.
        await this.showRestore(review.preview, review.isFile);
        return undefined;
      } finally {
        photos.release();
      }
    });
  }

  /** Writes the merge under review. After a failure the review stays, up to date, so that no choice is lost. */
  merge(choices: Choices): Promise<void> {
    return this.tasks.run('merge', async (control) => {
      const { review } = this;
      if (review?.kind !== 'merge') return;
      try {
        await this.writeMerge(review, choices);
        this.closeReview();
      } catch (error) {
        if (error instanceof Outdated)
          this.show({ ...review, preview: await this.previewMerge(review.preview.backup, control) });
        throw error;
      }
      if (review.isSync) await this.sync(control, { isQuick: true }).catch(logged('sending a merge on'));
    });
  }

  private get review(): Review | null {
    return this.state.getState().review;
  }

  private show(review: Review | null): void {
    if (this.review?.kind === 'merge') this.review.preview.photos.release();
    this.state.setState({ review });
  }

  private async showRestore(restorable: Restorable, isFile: boolean): Promise<void> {
    this.show({ kind: 'restore', preview: await previewRestore(this.journal, restorable), isFile });
  }

  private async showMerge(backup: Backup, isSync: boolean, control: TaskControl): Promise<void> {
    const review = { kind: 'merge', preview: await this.previewMerge(backup, control), isSync } as const;
    if (hasAnythingToShow(review.preview)) this.show(review);
    else await this.writeMerge(review, new Map()).finally(review.preview.photos.release);
  }

  private async previewMerge(backup: Backup, control: TaskControl) {
    return previewMerge(this.journal, backup, { ...control, freeBytes: await this.parts.freeBytes() });
  }

  private async writeMerge({ preview, isSync }: Review & { kind: 'merge' }, choices: Choices): Promise<void> {
    const { deviceId, deviceName } = preview.backup.record;
    this.parts.onMerged(deviceName, await merge(this.journal, preview, choices));
    if (isSync) await this.syncWith(deviceId, this.journal.snapshot.device(SYNCS_WITH)[deviceId] ?? true);
  }

  private async makeWhole(automatic: boolean, control: TaskControl): Promise<ListedBackup | undefined> {
    const { id } = await this.backups.make({ deviceName: this.parts.deviceName, automatic }, control);
    return (await this.backups.tidy(control, true)).backups.find((backup) => backup.id === id);
  }

  private sync(
    control: TaskControl,
    { backsUp = (): boolean => true, isQuick = false } = {},
  ): Promise<Listing> {
    return sync(this.parts, this.backups, { backsUp, isQuick }, control);
  }
}
