import { isAlive, kindNamed, photoIdsIn, titleOf, type KindedRecord } from '@/domain/collection';
import type { StoredRecord } from '@/domain/kinds';
import { valuesOf } from '@/domain/schema/shape';
import { compareText } from '@/domain/text';
import type { Cents, Id } from '@/domain/types';
import type { Journal } from '@/journal/journal';
import type { TaskControl } from '@/journal/progress';
import { copyPhotos, missingPhotos, type CopiedPhotos } from '../copy-photos';
import type { Backup } from '../format/open-backup';
import type { Snapshot } from '@/journal/snapshot';
import { differencesOf, type Conflict } from './conflict';
import { planMerge, type Step } from './plan';

/** `returned` was deleted here and `spared` there, while the other side edited it. */
type Effect = 'added' | 'changed' | 'deleted' | 'returned' | 'spared';

export interface MergePreview {
  backup: Backup;
  /** The journal that the steps were worked out for. */
  snapshot: Snapshot;
  steps: Step[];
  /** These lists go by name. */
  effects: Record<Effect, Step[]>;
  conflicts: Conflict[];
  /** The journal's currency before the merge, and after it: one without items takes the backup's. */
  currency: { before: string; after: string };
  /** Records that arrive with amounts in another currency, each with one of them. */
  relabelled: { id: Id; name: string; amount: Cents }[];
  /** Copied already, so that a conflict can show them. They must be released. */
  photos: CopiedPhotos;
}

function effectOf({ kind, before, after, isRescued, conflict }: Step): Effect | null {
  if (conflict) return null;
  if (!isAlive(after)) return isAlive(before) ? 'deleted' : null;
  if (!isAlive(before)) return before || isRescued ? 'returned' : 'added';
  if (isRescued) return 'spared';
  return differencesOf({ kind: kind!, copies: { here: before, there: after } }).length > 0 ? 'changed' : null;
}

/** The copy that a step may write. */
function incoming({ kind, before, after, conflict }: Step): KindedRecord[] {
  const record: StoredRecord | null = conflict?.copies.there ?? (after === before ? null : after);
  return record ? [{ kind: kind!, record }] : [];
}

export function nameIn({ kind, before, after }: Step): string {
  const record = after ?? before;
  return record ? titleOf({ kind: kind!, record }) : '';
}

export const stepsFor = async (journal: Journal, snapshot: Snapshot, backup: Backup): Promise<Step[]> =>
  planMerge(snapshot, await journal.lineages(), backup, journal.now().toISOString());

/** Works out what merging a backup would do, and changes no record. */
export async function previewMerge(
  journal: Journal,
  backup: Backup,
  control: TaskControl & { freeBytes?: number } = {},
): Promise<MergePreview> {
  const [{ snapshot, steps }, missing] = await Promise.all([
    journal.withLock(async (snapshot) => ({ snapshot, steps: await stepsFor(journal, snapshot, backup) })),
    missingPhotos(journal),
  ]);
  const byName = [...steps].sort((a, b) => compareText(nameIn(a), nameIn(b)));
  const effects: MergePreview['effects'] = { added: [], changed: [], deleted: [], returned: [], spared: [] };
  for (const step of byName) {
    const effect = effectOf(step);
    if (effect) effects[effect].push(step);
  }

  const arrivals = byName.filter(({ before, after }) => isAlive(after) || !before).flatMap(incoming);
  const before = snapshot.settings.currency;
  const theirs = backup.settings.currency!;
  const after =
    snapshot.items.length === 0 && arrivals.some(({ kind }) => kind === 'items') ? theirs : before;
  const relabelled = (after === theirs ? [] : arrivals).flatMap(({ kind, record }) => {
    const amount = valuesOf(kindNamed(kind), record, 'amount').find(Boolean) as Cents | undefined;
    return amount ? { id: record.id, name: titleOf({ kind, record }), amount } : [];
  });

  // A photo that an earlier backup lacked is made good too.
  const lacking = missing.filter((id) => backup.photoFile(id));
  return {
    backup,
    snapshot,
    steps,
    effects,
    conflicts: byName.flatMap((step) => step.conflict ?? []),
    currency: { before, after },
    relabelled,
    photos: await copyPhotos(journal, backup, [...photoIdsIn(steps.flatMap(incoming)), ...lacking], control),
  };
}

const hasOtherCurrency = ({ backup, currency }: MergePreview) => backup.settings.currency !== currency.before;

export const changesRecords = ({ conflicts, effects }: MergePreview): boolean =>
  [conflicts, ...Object.values(effects)].some((list) => list.length > 0);

/** False where a merge changes nothing that the collector can see, and there is nothing to warn of. */
export const hasAnythingToShow = (preview: MergePreview): boolean =>
  hasOtherCurrency(preview) || changesRecords(preview);

const MAX_DELETIONS_UNASKED = 10;

/** What automatic sync may apply: all but the conflicts. Null where the collector must see it first. */
export function cleanPartOf(preview: MergePreview): MergePreview | null {
  if (hasOtherCurrency(preview) || preview.effects.deleted.length > MAX_DELETIONS_UNASKED) return null;
  return { ...preview, conflicts: [], steps: preview.steps.filter((step) => !step.conflict) };
}
