import { t } from '@lingui/core/macro';
import { CATEGORY_LABELS, type Label } from '@/domain/labels';
import { fold } from '@/domain/text';
import type { Category } from '@/domain/types';
import { categoryIn, type Group } from '../words/groups';
import { STANDING_WORDS, type Standing } from '../words/values';
import type { Interview } from './questions';
import type { Row } from './row';

const STANDING_LABELS: Record<Standing, Label> = {
  owned: () => t`Owned`,
  atMakeup: () => t`At makeup`,
  ordered: () => t`Ordered`,
  shipped: () => t`Paid, on its way`,
  wished: () => t`Wished for`,
  sold: () => t`Sold`,
  cancelled: () => t`Cancelled`,
  leftOut: () => t`Leave out`,
};

const optionsFrom = (labels: Record<string, Label>) =>
  Object.entries(labels).map(([value, label]) => ({ value, label: label() }));

/** By its own cell, else by the tab or heading that it stands under, else by its name. */
export function statedCategory(row: Row, group: Group): Category | undefined {
  if (row.peek('category')) return row.take<Category>('category')!;
  // A word that is not one of ours stays in the notes.
  if (row.has('category')) return categoryIn(row.text('category')) ?? group.category;
  // "Dolls" may be heads and bodies too.
  const isSure = group.category && group.category !== 'doll';
  return isSure ? group.category : (categoryIn(row.text('name')) ?? group.category);
}

export function askCategory(word: string, interview: Interview): Category | undefined {
  return interview.ask<Category>(`category:${fold(word)}`, () => ({
    topic: 'category',
    text: word ? t`Which category is “${word}”?` : t`Which category for rows that name none?`,
    options: optionsFrom(CATEGORY_LABELS),
  }));
}

/** What the collector's own names for tabs and headings stand for. One answer holds for all of them. */
export function askAboutGroups(
  name: string,
  interview: Interview,
): 'characters' | 'tags' | 'nothing' | undefined {
  return interview.ask('groups', () => ({
    text: t`What are tabs and headings such as “${name}”?`,
    options: [
      { value: 'characters', label: t`Characters` },
      { value: 'tags', label: t`Tags` },
      { value: 'nothing', label: t`Neither` },
    ],
  }));
}

function askStanding(word: string, column: string, interview: Interview): Standing | undefined {
  return interview.ask<Standing>(`status:${column}:${fold(word)}`, () => ({
    topic: 'status',
    text: word ? t`What does the status “${word}” mean?` : t`What about rows that are not ticked as owned?`,
    options: optionsFrom(STANDING_LABELS),
  }));
}

/** Nothing where the row does not say. */
export function standingOf(row: Row, group: Group, interview: Interview): Standing | undefined {
  const owned = row.take<boolean>('owned');
  const wished = row.take<boolean>('wished');
  if (row.peek('status')) return row.take<Standing>('status')!;
  const word = row.text('status');
  if (word)
    // "Sold (to Mia)" is sold.
    return (
      STANDING_WORDS.meaningOf(word.split(/[(（,，:：]| - |\d/)[0]!) ?? askStanding(word, 'status', interview)
    );
  if (row.peek('purchase.cancelledAt')) return 'cancelled';
  if (row.peek('sale.soldAt') || (row.peek('sale.price') && row.peek('sale.soldAt') !== false)) return 'sold';
  if (owned) return 'owned';
  if (wished) return 'wished';
  if (owned === false)
    return row.peek('purchase.orderDate') || row.mentions('deposit') ? 'ordered' : 'wished';
  if (group.standing) return group.standing;
  return row.columns.has('owned') ? askStanding(row.text('owned'), 'owned', interview) : undefined;
}
