import { t } from '@lingui/core/macro';
import { kindNamed } from '@/domain/collection';
import { compareLineages, marksOf, unite } from '@/domain/lineage';
import { Refusal } from '@/domain/refusal';
import type { Instant } from '@/domain/types';
import { writesOf, type Change } from '@/journal/change';
import type { Journal } from '@/journal/journal';
import { writeUndoably, type LineagePlan } from '@/journal/stored-undo';
import type { Undo } from '@/journal/undo';
import { readLineages } from '@/storage/lineages';
import { nameOf, resolve, type Choices } from './conflict';
import { notesOfMerge } from './news';
import { planMerge, type Step } from './plan';
import { hasAnythingToShow, type MergePreview } from './preview';
import { settled } from './rule';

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
  return { ...step, after: { ...record, updatedAt: now }, lineage: settled(step.lineage, record, ...marks) };
}

function changeOf(steps: readonly Step[]): Change {
  const edits = steps.flatMap(({ kind, id, before, after }) =>
    after === before ? [] : { kind: kind!, id, after },
  );
  return { ...writesOf(edits), lineages: new Map(steps.map(({ id, lineage }) => [id, lineage])) };
}

/** Does what the preview showed, in one transaction. There is no undo where it had nothing to show. */
export async function merge(journal: Journal, preview: MergePreview, choices: Choices): Promise<Undo | null> {
  const { backup, currency, photos } = preview;
  const plan: LineagePlan = (snapshot, lineages) => {
    const now = journal.now().toISOString();
    const { steps, backupHoldsAll } = planMerge(snapshot, lineages, backup, now);
    const relabels = currency.after !== currency.before;
    const isAsShown =
      snapshot.settings.currency === currency.before &&
      !(relabels && snapshot.items.length > 0) &&
      steps.length === preview.steps.length &&
      steps.every((step, index) => isSameStep(step, preview.steps[index]!));
    if (!isAsShown) throw new Outdated(t`The journal changed meanwhile. Look over the merge once more.`);
    return {
      ...changeOf(steps.map((step) => decide(step, choices, now))),
      photos: photos.rows,
      settings: relabels ? { currency: currency.after } : {},
      device: notesOfMerge(snapshot, backup.record, {
        changesAnything: steps.length > 0,
        makesRevision: steps.some(
          (step) =>
            step.conflict ||
            step.lineage.length > unite(backup.lineages.get(step.id)!, lineages.get(step.id) ?? []).length,
        ),
        backupHoldsAll,
      }),
    };
  };
  if (hasAnythingToShow(preview))
    return writeUndoably(journal, { kind: 'merge', deviceName: backup.record.deviceName }, plan);
  await journal.write(async (snapshot) => plan(snapshot, await readLineages(journal.database)));
  return null;
}
