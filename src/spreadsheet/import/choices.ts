import type { Collection } from '@/domain/collection';
import type { Day } from '@/domain/types';
import type { Target } from '../layout/match-columns';
import type { Answers } from './questions';

/** The journal that is imported into. */
export type Destination = Pick<Collection, 'items' | 'characters' | 'orders'> & {
  currency: string;
  today: Day;
};

/** Of a row that looks like an item in the journal, `unchanged` leaves that item alone and `apart` adds another. */
export type RowChoice = 'in' | 'out' | 'unchanged' | 'apart';

/** All that the collector has decided in the preview. */
export interface Choices {
  answers: Answers;
  /** By the column's id. */
  targets: Readonly<Record<string, Target>>;
  /** By the key of the row's place. */
  rows: Readonly<Record<string, RowChoice>>;
  /** Whether a tab is imported, by its name. */
  tabs: Readonly<Record<string, boolean>>;
  withHiddenRows: boolean;
}

export const NO_CHOICES: Choices = { answers: {}, targets: {}, rows: {}, tabs: {}, withHiddenRows: true };
