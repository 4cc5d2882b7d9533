import pLimit from 'p-limit';
import { KIND_NAMES, kindNamed, mapKinds } from '@/domain/collection';
import type { StoredRecord } from '@/domain/kinds';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import type { Id, Lineage } from '@/domain/types';
import { newId } from '@/platform/new-id';
import type { PhotoStore } from '@/platform/photos/store';
import { connect, type Database, type Sqlite } from '@/storage/connection';
import { appendRevisions, readLineages, writeLineages } from '@/storage/lineages';
import { migrate } from '@/storage/migrations';
import { insertRecords, readRecords, removeRows, writePhotos } from '@/storage/records';
import { writeStash, type Stash } from '@/storage/stash';
import { readValues, writeValues } from '@/storage/values';
import { deltaOf, type Change } from './change';
import { DEVICE_ID } from './device-state';
import { PhotoKeeper } from './photo-keeper';
import { indexed, snapshotOf, withDelta, type Edit, type JournalState, type Snapshot } from './snapshot';
import { planUndo, type Undo } from './undo';

export interface JournalParts {
  sqlite: Sqlite;
  photos: PhotoStore;
  now: () => Date;
  /** The currency that a new journal starts with. */
  currency: string;
  /** One that already shows its first screen. It is the one that opens. */
  early?: Journal;
  /** Runs when all is read. If it fails, nothing is ever written. */
  check?: (journal: Journal) => Promise<void>;
}

/** Works out a change from the latest snapshot. No other write comes between the two. */
export type Plan = (snapshot: Snapshot) => Change | Promise<Change>;

/** What is stored beside the records, and may share a transaction with them. */
export type Rider = (snapshot: Snapshot) => { device?: Change['device']; stash?: Stash };

function revise(lineages: Map<Id, Lineage>, given: Change['lineages'], revisions: Map<Id, string>): void {
  for (const [id, lineage] of given ?? []) {
    if (lineage) lineages.set(id, lineage);
    else lineages.delete(id);
  }
  for (const [id, revision] of revisions) lineages.set(id, [...(lineages.get(id) ?? []), revision]);
}

async function readState(database: Database, currency: string): Promise<JournalState> {
  const settings = { ...DEFAULT_SETTINGS, currency, ...(await readValues(database, 'settings')) } as Settings;
  const device = await readValues(database, 'deviceState');
  const records = mapKinds(() => indexed([]));
  for (const name of KIND_NAMES) records[name] = indexed(await readRecords(database, kindNamed(name)));
  return { isWhole: true, records, settings, device };
}

async function writeEdits(
  database: Database,
  edits: readonly Edit[],
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const total = edits.filter(({ after }) => after).length;
  let done = 0;
  for (const name of KIND_NAMES) {
    const [held, records]: [Id[], StoredRecord[]] = [[], []];
    for (const { kind, id, before, after } of edits) {
      if (kind === name && before) held.push(id);
      if (kind === name && after) records.push(after);
    }
    // The rows of a record's parts go with it.
    await removeRows(database, kindNamed(name).table, held);
    await insertRecords(database, kindNamed(name), records, (count) => onProgress?.((done += count) / total));
  }
}

/** The open journal: every record in memory, and the one way to change them. */
export class Journal {
  readonly photoKeeper = new PhotoKeeper();
  private readonly listeners = new Set<() => void>();
  private readonly queue = pLimit(1);
  private latest: Snapshot;
  private knownLineages?: Map<Id, Lineage>;
  private rider?: Rider;
  private admitWrites!: () => void;
  private readonly opened = new Promise<void>((admit) => (this.admitWrites = admit));
  /** For reading what is not in memory, such as the photos' sizes. It is there once the snapshot is whole. */
  database!: Database;

  /** It shows `state`, and holds its writes back, until `Journal.open` has read the database into it. */
  constructor(
    readonly photos: PhotoStore,
    readonly now: () => Date,
    private state: JournalState,
  ) {
    this.latest = snapshotOf(state);
  }

  static async open({ sqlite, photos, now, currency, early, check }: JournalParts): Promise<Journal> {
    const database = connect(sqlite);
    await migrate(database);
    const state = await readState(database, currency);
    const journal = early ?? new Journal(photos, now, state);
    journal.database = database;
    if (early) early.publish(state);
    await check?.(journal);
    journal.admitWrites();
    // The currency is stored at once, so that moving to another region relabels nothing.
    if (!journal.snapshot.device(DEVICE_ID))
      await journal.write({ device: DEVICE_ID.set(newId()), settings: { currency } });
    return journal;
  }

  private publish(state: JournalState): void {
    this.state = state;
    this.latest = snapshotOf(state);
    for (const listener of this.listeners) listener();
  }

  get snapshot(): Snapshot {
    return this.latest;
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /** Runs a task between writes, so that memory and disk agree for as long as it takes. It must not write. */
  withLock<Result>(task: (snapshot: Snapshot) => Result | Promise<Result>): Promise<Result> {
    return this.queue(() => this.opened.then(() => task(this.snapshot)));
  }

  /** Only inside `withLock` or a plan: the next write changes the map. Opening does without them. */
  async lineages(): Promise<ReadonlyMap<Id, Lineage>> {
    return (this.knownLineages ??= await readLineages(this.database));
  }

  /** The one write path: one transaction, then memory, then listeners. A failure changes nothing. */
  write(plan: Change | Plan, onProgress?: (fraction: number) => void): Promise<Undo> {
    return this.withLock(async (snapshot) => {
      const change = typeof plan === 'function' ? await plan(snapshot) : plan;
      const { stash = {} } = change;
      const delta = deltaOf(snapshot, change);
      const rider = delta.revised.length > 0 ? this.rider?.(snapshot) : undefined;
      Object.assign(delta.device, rider?.device);
      await this.database.transaction().execute(async (transaction) => {
        await writeValues(transaction, 'settings', delta.settings);
        await writeValues(transaction, 'deviceState', delta.device);
        await writePhotos(transaction, change.photos ?? []);
        await writeEdits(transaction, delta.edits, onProgress);
        await writeLineages(transaction, change.lineages ?? new Map());
        await appendRevisions(transaction, delta.revisions);
        await writeStash(transaction, {
          ...(typeof stash === 'function' ? stash(delta) : stash),
          ...rider?.stash,
        });
      });
      if (this.knownLineages) revise(this.knownLineages, change.lineages, delta.revisions);
      this.photoKeeper.track(delta.revised);
      this.publish(withDelta(this.state, delta));
      return async () => void (await this.write((latest) => planUndo(latest, delta.edits)));
    });
  }

  /** While `work` runs, a write that changes a record takes `rider` into its transaction. */
  withRider<Result>(rider: Rider, work: () => Promise<Result>): Promise<Result> {
    this.rider = rider;
    return work().finally(() => (this.rider = undefined));
  }

  /** Waits for the writes that were asked for. */
  close(): Promise<void> {
    return this.withLock(() => this.database.destroy());
  }
}
