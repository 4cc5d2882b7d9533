import { t } from '@lingui/core/macro';
import { KIND_NAMES, kindNamed } from '@/domain/collection';
import { compareLineages, marksOf } from '@/domain/merge/lineage';
import { Refusal } from '@/domain/refusal';
import type { Instant } from '@/domain/types';
import { writesOf, type Change } from '@/journal/change';
import { CHANGE_COUNT, TAKEN_IN } from '@/journal/device-state';
import type { Journal } from '@/journal/journal';
import type { Snapshot } from '@/journal/snapshot';
import { writeUndoably } from '@/journal/stored-undo';
import type { Undo } from '@/journal/undo';
import { nameOf, resolve, type Choices } from './conflict';
import type { Step } from './plan';
import { changesRecords, stepsFor, type MergePreview } from './preview';
import { settledLineage } from './rule';

/** The merge would no longer do what its preview showed. */
export class Outdated extends Refusal {}

const isSameStep = (a: Step, b: Step) =>
  a.id === b.id && a.before === b.before && compareLineages(a.lineage, b.lineage) === 'same';

function decide(step: Step, choices: Choices, now: Instant): Step {
  const { conflict } = step;
  if (!conflict) return step;
  const { record, problem } = resolve(conflict, choices);
  const name = nameOf(conflict);
  if (!record) throw new Refusal(problem ?? t`Choose what to keep of “${name}” first.`);
  const marks = Object.values(conflict.outcomes).map((one) => marksOf(kindNamed(conflict.kind), one, record));
  return {
    ...step,
    after: { ...record, updatedAt: now },
    lineage: settledLineage(step.lineage, record, ...marks),
  };
}

function changeOf(steps: readonly Step[]): Change {
  const edits = steps.flatMap(({ kind, id, before, after }) =>
    after === before ? [] : { kind: kind!, id, after },
  );
  return { ...writesOf(edits), lineages: new Map(steps.map(({ id, lineage }) => [id, lineage])) };
}

async function isAsShown(journal: Journal, snapshot: Snapshot, preview: MergePreview): Promise<boolean> {
  const { backup, currency, snapshot: shown } = preview;
  const isUnchanged = KIND_NAMES.every((kind) => snapshot[kind] === shown[kind]);
  if (isUnchanged && snapshot.device(CHANGE_COUNT) === shown.device(CHANGE_COUNT)) return true;
  const steps = await stepsFor(journal, snapshot, backup);
  return (
    snapshot.settings.currency === currency.before &&
    (currency.after === currency.before || snapshot.items.length === 0) &&
    steps.length === preview.steps.length &&
    steps.every((step, index) => isSameStep(step, preview.steps[index]!))
  );
}

/**
 * Does what the preview showed, in one transaction. There is no undo where no record changes. With `isPartial`
 * the backup stays new, since some of it is still to be decided.
 */
export async function merge(
  journal: Journal,
  preview: MergePreview,
  choices: Choices,
  isPartial: boolean = false,
): Promise<Undo | null> {
  const { backup, currency, photos, steps } = preview;
  const { deviceId, deviceName, changeCount } = backup.record;
  async function plan(snapshot: Snapshot): Promise<Change> {
    if (!(await isAsShown(journal, snapshot, preview)))
      throw new Outdated(t`The journal changed meanwhile. Look over the merge once more.`);
    const takenIn = snapshot.device(TAKEN_IN);
    const isLatest = !isPartial && changeCount > (takenIn[deviceId] ?? 0);
    return {
      ...changeOf(steps.map((step) => decide(step, choices, journal.now().toISOString()))),
      photos: photos.rows,
      settings: currency.after === currency.before ? {} : { currency: currency.after },
      device: isLatest ? TAKEN_IN.set({ ...takenIn, [deviceId]: changeCount }) : {},
    };
  }
  if (changesRecords(preview)) return writeUndoably(journal, { kind: 'merge', deviceName }, plan);
  await journal.write(plan);
  return null;
}
