import { t } from '@lingui/core/macro';
import { dequal } from 'dequal';
import { ValidationError } from 'yup';
import { kindNamed } from '@/domain/collection';
import type { KindName, StoredRecord } from '@/domain/kinds';
import { changedPaths, touching } from '@/domain/merge/changes';
import { mapPair, type Choice, type Choose, type Difference, type Pair } from '@/domain/merge/difference';
import { mergeCopies, type MergePolicy } from '@/domain/merge/three-way';
import { schemaFor } from '@/domain/schema/schemas';

export interface Copies {
  kind: KindName;
  copies: Pair<StoredRecord>;
}

type HasChanged = MergePolicy['hasChanged'];

/** Two copies that were both changed. Without differences, nothing is left to ask. */
export interface Conflict extends Copies {
  hasChanged: HasChanged;
  differences: Difference[];
  /** The merged record, if one side has its way in all the differences. */
  outcomes: Pair<StoredRecord>;
}

/** By the key of a difference. */
export type Choices = ReadonlyMap<string, Choice>;

/** Neither a record nor a problem while a difference is still open. */
export interface Resolution {
  record?: StoredRecord;
  /** Why the chosen fields cannot stand together. */
  problem?: string;
}

const EVERYTHING: HasChanged = { here: () => true, there: () => true };

export const nameOf = ({ kind, copies }: Copies): string => kindNamed(kind).titleOf(copies.here);

function compare({ kind, copies }: Copies, hasChanged: HasChanged): Conflict {
  const differences: Difference[] = [];
  const mix = (choose: Choose) => mergeCopies(kindNamed(kind), copies, { hasChanged, choose });
  const here = mix((difference) => (differences.push(difference), 'here'));
  const outcomes = { here, there: differences.length > 0 ? mix(() => 'there') : here };
  return { kind, copies, hasChanged, differences, outcomes };
}

/** All in which two copies differ, whoever changed it. */
export const differencesOf = (copies: Copies): Difference[] => compare(copies, EVERYTHING).differences;

function isValid({ kind, copies }: Copies, record: StoredRecord): boolean {
  // A copy is valid as it is, which keeps thousands of conflicts quick.
  const isCopy = (copy: StoredRecord) =>
    dequal({ ...copy, createdAt: record.createdAt, updatedAt: record.updatedAt }, record);
  return isCopy(copies.here) || isCopy(copies.there) || schemaFor(kindNamed(kind)).isValidSync(record);
}

/** Merges what only one side changed. Changes that would break a rule together are asked about as well. */
export function conflictOf(copies: Copies, hasChanged: HasChanged = EVERYTHING): Conflict {
  const validSides = ({ outcomes }: Conflict) =>
    Object.values(outcomes).filter((one) => isValid(copies, one));
  const plain = compare(copies, hasChanged);
  const valid = validSides(plain).length;
  if (valid === 2) return plain;
  const contesting = (paths: string[]) => {
    const isContested = touching(paths);
    return compare(
      copies,
      mapPair(hasChanged, (test) => (path) => test(path) || isContested(path)),
    );
  };
  const changed = changedPaths(kindNamed(copies.kind), copies.copies.here, copies.copies.there);
  const narrowed = contesting(changed.filter((path) => validSides(contesting([path])).length > valid));
  return validSides(narrowed).length === 2 ? narrowed : compare(copies, EVERYTHING);
}

export function resolve(
  { kind, copies, hasChanged, differences, outcomes }: Conflict,
  choices: Choices,
): Resolution {
  const chosen = new Set(differences.map(({ key }) => choices.get(key)));
  if (chosen.has(undefined)) return {};
  const [first] = chosen;
  if (chosen.size === 1 && (first === 'here' || first === 'there')) return { record: outcomes[first] };
  try {
    const shape = kindNamed(kind);
    const mixed = mergeCopies(shape, copies, { hasChanged, choose: ({ key }) => choices.get(key)! });
    return { record: schemaFor(shape).validateSync(mixed) };
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    const reason = error.message;
    return { problem: t`These choices do not go together. ${reason}.` };
  }
}
