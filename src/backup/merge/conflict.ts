import { t } from '@lingui/core/macro';
import { ValidationError } from 'yup';
import { kindNamed } from '@/domain/collection';
import type { KindName, StoredRecord } from '@/domain/kinds';
import type { Choice, Choose, Difference, Pair } from '@/domain/merge/difference';
import { mergeCopies } from '@/domain/merge/three-way';
import { schemaFor } from '@/domain/schemas';

export interface Copies {
  kind: KindName;
  copies: Pair<StoredRecord>;
}

/** A record that was changed on both sides, and now reads differently. */
export interface Conflict extends Copies {
  differences: Difference[];
}

/** By the key of a difference. */
export type Choices = ReadonlyMap<string, Choice>;

/** Neither a record nor a problem while a difference is still open. */
export interface Resolution {
  record?: StoredRecord;
  /** Why the chosen fields cannot stand together. */
  problem?: string;
}

// A backup holds no earlier values, so whatever differs counts as changed on both sides.
const hasChanged = { here: () => true, there: () => true };

const mix = ({ kind, copies }: Copies, choose: Choose) =>
  mergeCopies(kindNamed(kind), copies, { hasChanged, choose });

export const nameOf = ({ kind, copies }: Copies): string => kindNamed(kind).titleOf(copies.here);

export function differencesOf(copies: Copies): Difference[] {
  const differences: Difference[] = [];
  mix(copies, (difference) => {
    differences.push(difference);
    return 'here';
  });
  return differences;
}

export function resolve(conflict: Conflict, choices: Choices): Resolution {
  const { kind, copies, differences } = conflict;
  const chosen = new Set(differences.map(({ key }) => choices.get(key)));
  if (chosen.has(undefined)) return {};
  // A whole side is valid as it is, which keeps deciding thousands at once quick.
  if (chosen.size === 1 && !chosen.has('both'))
    return { record: chosen.has('here') ? copies.here : copies.there };
  try {
    return { record: schemaFor(kindNamed(kind)).validateSync(mix(conflict, ({ key }) => choices.get(key)!)) };
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    const reason = error.message;
    return { problem: t`These choices do not go together. ${reason}.` };
  }
}
