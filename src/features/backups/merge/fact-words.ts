import { t } from '@lingui/core/macro';
import { formatDay } from '@/domain/days';
import { CHARACTER_FIELDS, INSTALMENT_FIELDS, ITEM_FIELDS, ORDER_FIELDS } from '@/domain/fields';
import { describeFocus } from '@/domain/focus';
import { countPhotos } from '@/domain/labels';
import type { Fact } from '@/domain/merge/difference';
import { fieldText } from '@/domain/schema/field-text';
import { dotted } from '@/domain/text';
import type { Cents, FitMark, Id, OrderLine, PhotoFocus, Trait } from '@/domain/types';
import { listOf } from '../describe';

/** Any field's value in words, empty where it has none. `nameOf` knows the records of both sides. */
export function factWords(
  { field, value }: Fact,
  money: (amount: Cents, currency?: string) => string,
  nameOf: (id: Id) => string,
  foreignCurrency?: string,
): string {
  if (field.linksTo) return listOf((value as Id[]).map(nameOf));
  if (field === ITEM_FIELDS.fitMarks)
    return (value as FitMark[]).map((mark) => fitWords(mark, nameOf)).join('\n');
  if (field === ITEM_FIELDS.focuses) return (value as PhotoFocus[]).map(describeFocus).join('\n');
  if (field === CHARACTER_FIELDS.traits)
    return (value as Trait[]).map((trait) => `${trait.key}: ${trait.value}`).join('\n');
  if (field === ORDER_FIELDS.lines)
    return (value as OrderLine[])
      .map(({ itemId, price, deliveredAt }) =>
        dotted(
          nameOf(itemId),
          price !== null && money(price, foreignCurrency),
          deliveredAt && formatDay(deliveredAt),
        ),
      )
      .join('\n');
  if (field === INSTALMENT_FIELDS.paidAt && value === null) return t`Not paid`;
  if (field.kind === 'list')
    return listOf((value as string[]).map((each) => field.options?.[each]?.() ?? each));
  if (value === false) return t`No`;
  if (field.kind !== 'photos') return fieldText(field, value, money, foreignCurrency);
  return countPhotos((value as Id[]).length);
}

function fitWords({ itemId, fits }: FitMark, nameOf: (id: Id) => string): string {
  const name = nameOf(itemId);
  return fits ? t`Fits ${name}` : t`Does not fit ${name}`;
}
