import { useCallback } from 'react';
import { PURCHASE_FIELDS } from '@/domain/fields';
import { formatAmount } from '@/domain/money/amounts';
import type { Field } from '@/domain/schema/field-kinds';
import type { Cents } from '@/domain/types';
import { deviceValue, type DeviceValue } from '@/journal/device-state';
import { useJournal } from './services';
import { useSelected } from './snapshot';

export const useCurrency = (): string => useSelected(useJournal(), ({ settings }) => settings.currency);

export const PRICES_HIDDEN: DeviceValue<boolean> = deviceValue('pricesHidden', false);
export const PRICE_MASK = '•••';

export const usePricesHidden = (): boolean =>
  useSelected(useJournal(), ({ device }) => device(PRICES_HIDDEN));

/** How every screen writes an amount: in the journal's currency unless told another, or masked by "Hide prices". */
export function useMoney(): (amount: Cents, currency?: string) => string {
  const own = useCurrency();
  const isHidden = usePricesHidden();
  return useCallback(
    (amount, currency = own) => (isHidden ? PRICE_MASK : formatAmount(amount, currency)),
    [own, isHidden],
  );
}

/** What "Hide prices" shows in place of a text field that holds a price, and so never meets `useMoney`. */
export function useTextMask(): (field: Field) => string | undefined {
  const isHidden = usePricesHidden();
  return (field) => (isHidden && field === PURCHASE_FIELDS.foreignPrice ? PRICE_MASK : undefined);
}
