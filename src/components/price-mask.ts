import type { Field } from '@/domain/field-kinds';
import { PURCHASE_FIELDS } from '@/domain/fields';
import { PRICE_MASK, usePricesHidden } from '@/state/money';

/** What "Hide prices" shows in place of a text field that holds a price, and so never meets `useMoney`. */
export function useTextMask(): (field: Field) => string | undefined {
  const isHidden = usePricesHidden();
  return (field) => (isHidden && field === PURCHASE_FIELDS.foreignPrice ? PRICE_MASK : undefined);
}
