import pLimit from 'p-limit';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import { newId } from '@/platform/new-id';
import type { PhotoStore } from '@/platform/photos/store';
import { connect, type Database, type Sqlite } from '@/storage/connection';
import { writeKeepsakes } from '@/storage/keepsakes';
import { appendRevision, writeLineages } from '@/storage/lineages';
import { migrate } from '@/storage/migrations';
import { readCharacters, readItems, writeCharacters, writeItems, writePhotos } from '@/storage/records';
import { readValues, writeValues } from '@/storage/values';
import { newRevision, settle, type Change } from './change';
import { DEVICE_ID, FIRST_SCREEN } from './device-state';
import { PhotoKeeper } from './photo-keeper';
import { Memory, type Snapshot } from './snapshot';
import { planUndo, type Undo } from './undo';

export interface JournalParts {
  sqlite: Sqlite;
  photos: PhotoStore;
  now: () => Date;
  /** The currency that a new journal starts with. */
  currency: string;
}

/** Works out a change from the latest snapshot. No other write comes between the two. */
export type Plan = (snapshot: Snapshot) => Change | Promise<Change>;

/** The open journal: every record in memory, and the one way to change them. */
export class Journal {
  readonly photoKeeper = new PhotoKeeper();
  private readonly listeners = new Set<() => void>();
  private readonly queue = pLimit(1);
  private reading = Promise.resolve();

  private constructor(
    /** For reading what is not in memory, such as lineages. */
    readonly database: Database,
    readonly photos: PhotoStore,
    readonly now: () => Date,
    private readonly memory: Memory,
  ) {}

  /** `onFirstScreen` gets the journal before it is whole, if it is a large one. Its writes wait for the rest. */
  static async open(
    { sqlite, photos, now, currency }: JournalParts,
    onFirstScreen?: (journal: Journal) => void,
  ): Promise<Journal> {
    const database = connect(sqlite);
    await migrate(database);
    const settings = {
      ...DEFAULT_SETTINGS,
      currency,
      ...(await readValues(database, 'settings')),
    } as Settings;
    const journal = new Journal(
      database,
      photos,
      now,
      new Memory(settings, await readValues(database, 'deviceState')),
    );
    await (journal.reading = journal.read(onFirstScreen));
    // The currency is stored at once, so that moving to another region relabels nothing.
    if (!journal.snapshot.device(DEVICE_ID))
      await journal.write({ device: DEVICE_ID.set(newId()), settings: { currency } });
    return journal;
  }

  private async read(onFirstScreen?: (journal: Journal) => void): Promise<void> {
    const firstIds = this.snapshot.device(FIRST_SCREEN);
    if (onFirstScreen && firstIds.length > 0) {
      this.memory.fill(await readItems(this.database, firstIds), [], false);
      onFirstScreen(this);
    }
    this.memory.fill(await readItems(this.database), await readCharacters(this.database), true);
    this.announce();
  }

  private announce(): void {
    for (const listener of this.listeners) listener();
  }

  get snapshot(): Snapshot {
    return this.memory.snapshot;
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /** Runs a task between writes, so that memory and disk agree for as long as it takes. It must not write. */
  inTurn<Result>(task: (snapshot: Snapshot) => Result | Promise<Result>): Promise<Result> {
    return this.queue(() => this.reading.then(() => task(this.snapshot)));
  }

  /** The one write path: one transaction, then memory, then listeners. A failure changes nothing. */
  write(plan: Change | Plan, onProgress?: (fraction: number) => void): Promise<Undo> {
    return this.inTurn(async (snapshot) => {
      const change = typeof plan === 'function' ? await plan(snapshot) : plan;
      const settled = settle(snapshot, change);
      await this.database.transaction().execute(async (transaction) => {
        await writeItems(transaction, settled.items, onProgress);
        await writeCharacters(transaction, settled.characters);
        await writeLineages(transaction, change.lineages ?? new Map());
        await appendRevision(transaction, settled.revisedIds, newRevision());
        await writePhotos(transaction, change.photos ?? []);
        await writeValues(transaction, 'settings', settled.settings);
        await writeValues(transaction, 'deviceState', settled.device);
        await writeKeepsakes(transaction, change.keepsakes ?? {});
      });
      const undoPlan = planUndo(snapshot, settled);
      this.photoKeeper.track(snapshot, settled);
      this.memory.apply(settled);
      this.announce();
      return async () => void (await this.write(undoPlan));
    });
  }

  /** Waits for the writes that were asked for. */
  close(): Promise<void> {
    return this.inTurn(() => this.database.destroy());
  }
}
