import { t } from '@lingui/core/macro';
import { formatDay, formatInstant } from '../days';
import type { Cents } from '../types';
import type { Field } from './field-kinds';

/** A field's value in words; empty where it has none. Lists and photos are for their own components. */
export function fieldText(
  field: Field,
  value: unknown,
  money: (amount: Cents, currency?: string) => string,
  foreignCurrency?: string,
): string {
  if (value === null || (value === false && field.blank === false)) return '';
  switch (field.kind) {
    case 'amount':
      return money(value as Cents, field.isForeign ? foreignCurrency : undefined);
    case 'day':
    case 'pastDay':
      return formatDay(value as string);
    case 'instant':
      return formatInstant(value as string);
    case 'flag':
      return value ? t`Yes` : t`No`;
    case 'choice':
      return field.options![value as string]!();
    default:
      return String(value);
  }
}
