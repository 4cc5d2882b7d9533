import { t } from '@lingui/core/macro';
import { ValidationError } from 'yup';
import { characterSchema, itemSchema } from '@/domain/schemas';
import type { Character, Item } from '@/domain/types';
import type { Choice, Choose, Difference, Pair } from './difference';
import { mixCharacters, mixItems } from './mix';

export type AnyRecord = Item | Character;

export const isItem = (record: AnyRecord): record is Item => 'category' in record;

/** A record that was changed on both sides, and now reads differently. */
export interface Conflict {
  copies: Pair<AnyRecord>;
  differences: Difference[];
}

/** By the key of a difference. */
export type Choices = ReadonlyMap<string, Choice>;

/** Neither a record nor a problem while a difference is still open. */
export interface Resolution {
  record?: AnyRecord;
  /** Why the chosen fields cannot stand together. */
  problem?: string;
}

const mix = (copies: Pair<AnyRecord>, choose: Choose): AnyRecord =>
  isItem(copies.here)
    ? mixItems(copies as Pair<Item>, choose)
    : mixCharacters(copies as Pair<Character>, choose);

export function differencesOf(copies: Pair<AnyRecord>): Difference[] {
  const differences: Difference[] = [];
  mix(copies, (difference) => {
    differences.push(difference);
    return 'here';
  });
  return differences;
}

export function resolve({ copies, differences }: Conflict, choices: Choices): Resolution {
  const chosen = new Set(differences.map(({ key }) => choices.get(key)));
  if (chosen.has(undefined)) return {};
  // A whole side is valid as it is, which keeps deciding thousands at once quick.
  if (chosen.size === 1 && !chosen.has('both'))
    return { record: chosen.has('here') ? copies.here : copies.there };
  const mixed = mix(copies, ({ key }) => choices.get(key)!);
  try {
    return { record: (isItem(mixed) ? itemSchema : characterSchema).validateSync(mixed) };
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    const reason = error.message;
    return { problem: t`These choices do not go together. ${reason}.` };
  }
}
