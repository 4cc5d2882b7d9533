import { photoIdsOf } from '@/domain/records';
import { ITEM_TABLE_NAMES, ITEM_TABLES, toTables } from '@/domain/tables';
import { compareText } from '@/domain/text';
import type { Cents, Item } from '@/domain/types';
import type { Journal } from '@/journal/journal';
import { readLineages } from '@/storage/lineages';
import { copyPhotos, type CopiedPhotos } from '../copy-photos';
import type { Backup } from '../format/open-backup';
import type { Watch } from '../progress';
import { differencesOf, isItem, type AnyRecord, type Conflict } from './conflict';
import { isAlive, planMerge, type Step } from './plan';

/** `returned` was deleted here and `spared` there, while the other side edited it. */
type Effect = 'added' | 'changed' | 'deleted' | 'returned' | 'spared';

export interface MergePreview {
  backup: Backup;
  steps: Step[];
  /** These lists go by name. */
  effects: Record<Effect, Step[]>;
  conflicts: Conflict[];
  /** The journal's currency before the merge, and after it: one without items takes the backup's. */
  currency: { before: string; after: string };
  /** Items that arrive with amounts in another currency, each with one of them. */
  relabelled: { item: Item; amount: Cents }[];
  /** Copied already, so that a conflict can show them. They must be released. */
  photos: CopiedPhotos;
}

function effectOf({ before, after, isRevision, conflict }: Step): Effect | null {
  if (conflict) return null;
  if (!isAlive(after)) return isAlive(before) ? 'deleted' : null;
  if (!isAlive(before)) return before || isRevision ? 'returned' : 'added';
  if (isRevision) return 'spared';
  return differencesOf({ here: before, there: after }).length > 0 ? 'changed' : null;
}

function firstAmountOf(item: Item): Cents | undefined {
  const tables = toTables([item]);
  return ITEM_TABLE_NAMES.flatMap((table) =>
    tables[table].flatMap((row) =>
      Object.entries(row).filter(([name, value]) => ITEM_TABLES[table][name]!.kind === 'amount' && value),
    ),
  )[0]?.[1];
}

function arrivalOf({ before, after, conflict }: Step): AnyRecord[] {
  if (conflict) return [conflict.copies.there];
  return after && after !== before && (isAlive(after) || !before) ? [after] : [];
}

const nameIn = ({ before, after }: Step) => (after ?? before)?.name ?? '';

/** Works out what merging a backup would do, and changes no record. */
export async function previewMerge(
  journal: Journal,
  backup: Backup,
  watch: Watch & { freeBytes?: number } = {},
): Promise<MergePreview> {
  const { snapshot, steps } = await journal.inTurn(async (snapshot) => ({
    snapshot,
    ...planMerge(snapshot, await readLineages(journal.database), backup, journal.now().toISOString()),
  }));
  const byName = [...steps].sort((a, b) => compareText(nameIn(a), nameIn(b)));
  const effects: MergePreview['effects'] = { added: [], changed: [], deleted: [], returned: [], spared: [] };
  for (const step of byName) {
    const effect = effectOf(step);
    if (effect) effects[effect].push(step);
  }
  const arrivals = byName.flatMap(arrivalOf);
  const before = snapshot.settings.currency;
  const theirs = backup.settings.currency!;
  const after = snapshot.items.length === 0 && arrivals.some(isItem) ? theirs : before;
  const relabelled = (after === theirs ? [] : arrivals.filter(isItem)).flatMap((item) => {
    const amount = firstAmountOf(item);
    return amount ? [{ item, amount }] : [];
  });
  const written = steps.flatMap(
    ({ before, after, conflict }) => conflict?.copies.there ?? (after && after !== before ? after : []),
  );
  // A photo that an earlier backup lacked is made good too.
  const illustrated = [...snapshot.items, ...snapshot.characters].filter((record) =>
    photoIdsOf(record).some((id) => backup.photoFile(id)),
  );
  return {
    backup,
    steps,
    effects,
    conflicts: byName.flatMap((step) => step.conflict ?? []),
    currency: { before, after },
    relabelled,
    photos: await copyPhotos(journal, backup, [...written, ...illustrated], watch),
  };
}

/** False where a merge changes nothing that the collector can see. */
export const hasAnythingToShow = ({ effects, conflicts, relabelled, currency }: MergePreview): boolean =>
  currency.before !== currency.after ||
  [conflicts, relabelled, ...Object.values(effects)].some((list) => list.length > 0);
