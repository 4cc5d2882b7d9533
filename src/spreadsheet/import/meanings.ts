import { t } from '@lingui/core/macro';
import { CATEGORY_LABELS, type Label } from '@/domain/labels';
import { fold } from '@/domain/text';
import type { Category } from '@/domain/types';
import { CATEGORY_WORDS, PLAIN_WORDS, type Standing } from '../words/values';
import type { Interview } from './questions';
import type { Row } from './row';

const STANDING_LABELS: Record<Standing, Label> = {
  owned: () => t`Owned`,
  atMakeup: () => t`At makeup`,
  ordered: () => t`Ordered`,
  shipped: () => t`Paid, on its way`,
  wished: () => t`Wished for`,
  sold: () => t`Sold`,
  leftOut: () => t`Leave out`,
};

const optionsFrom = (labels: Record<string, Label>) =>
  Object.entries(labels).map(([value, label]) => ({ value, label: label() }));

/** `section` is the category named by a heading row above. A word that is not one of ours stays in the notes. */
export function categoryOf(
  row: Row,
  section: Category | undefined,
  interview: Interview,
): Category | undefined {
  if (row.peek('category')) return row.take<Category>('category')!;
  const word = row.text('category');
  // "Glass eyes" are eyes, while "Head accessories" and "Head + body" are no head.
  const lastWord = /^[\w/ -]+ (\w+)$/.exec(word)?.[1];
  const known = word
    ? lastWord && !/ (and|or|with|for|\/) /i.test(word) && CATEGORY_WORDS.meaningOf(lastWord)
    : section;
  return (
    known ||
    interview.ask<Category>(`category:${fold(word)}`, () => ({
      topic: 'category',
      text: word ? t`Which category is “${word}”?` : t`Which category for rows that name none?`,
      options: optionsFrom(CATEGORY_LABELS),
    }))
  );
}

function askStanding(word: string, column: string, interview: Interview): Standing | undefined {
  return interview.ask<Standing>(`status:${column}:${fold(word)}`, () => ({
    topic: 'status',
    text: word ? t`What does the status “${word}” mean?` : t`What about rows that are not ticked as owned?`,
    options: optionsFrom(STANDING_LABELS),
  }));
}

/** Nothing where the row does not say. */
export function standingOf(row: Row, interview: Interview): Standing | undefined {
  const owned = row.take<boolean>('owned');
  const wished = row.take<boolean>('wished');
  if (row.peek('status')) return row.take<Standing>('status')!;
  if (row.has('status') && PLAIN_WORDS.meaningOf(row.text('status')) !== 'nothing')
    return askStanding(row.text('status'), 'status', interview);
  if (row.peek('sale.soldAt') || (row.peek('sale.price') && row.peek('sale.soldAt') !== false)) return 'sold';
  if (owned) return 'owned';
  if (wished) return 'wished';
  if (owned === false)
    return row.peek('purchase.orderDate') || row.mentions('deposit') ? 'ordered' : 'wished';
  return row.columns.has('owned') ? askStanding(row.text('owned'), 'owned', interview) : undefined;
}
