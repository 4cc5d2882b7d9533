import { dequal } from 'dequal';
import { useRef } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { smallestUnit } from '@/domain/money/amounts';
import { lineFor, priceAfterCurrencyChange, type FormLine } from '@/domain/orders/form';
import { dropCurrency, pickCurrency, setCurrency, setPrice } from '@/domain/payments/foreign-plan';
import { balanced, guideFor, type Guide, type Plan } from '@/domain/payments/plan';
import type { Cents, Purchase } from '@/domain/types';
import { useCurrency } from '@/state/money';
import { useJournal } from '@/state/services';
import { useToday } from '@/state/today';
import { useLastRate } from '../currencies/rate-field';

/** The values of any form that holds a purchase. */
export interface WithPurchase {
  /** The guide stands among the values, so that a draft keeps it. A save leaves it out. */
  purchase: (Purchase & { guide?: Guide }) | null;
  /** An order's. Their prices are in the purchase's currency. */
  lines?: FormLine[];
}

export interface Planning {
  plan: Plan;
  /** The purchase as the form found it. */
  stored: Purchase | null;
  setPlan: (plan: Plan) => void;
  /** In the currency that it is priced in. */
  setPrice: (price: Cents | null) => void;
  /** A price that was typed with a currency of its own. */
  setPriceIn: (currency: string, price: Cents) => void;
  /** The plan, priced in that currency. */
  pricedIn: (currency: string) => Plan;
}

type Amounts = Pick<Purchase, 'totalPrice' | 'foreignTotal' | 'foreignCurrency' | 'rate' | 'instalments'>;

const amountsOf = ({ totalPrice, foreignTotal, foreignCurrency, rate, instalments }: Purchase): Amounts => ({
  totalPrice,
  foreignTotal,
  foreignCurrency,
  rate,
  instalments,
});

/** The editor's purchase with its preset. Null for the moment between the module's removal and its card's. */
export function usePlan(): Planning | null {
  const { getValues, setValue, trigger } = useFormContext<WithPurchase>();
  const { isSubmitted, defaultValues } = useFormState<WithPurchase>();
  const values = useWatch<WithPurchase, 'purchase'>({ name: 'purchase' });
  const journal = useJournal();
  const homeCurrency = useCurrency();
  const lastRate = useLastRate();
  const today = useToday();
  // A price is typed digit by digit, and only the last is the correction.
  const typing = useRef<Record<'over' | 'shown', Amounts>>(null);
  if (!values) return null;
  const { guide = guideFor(values, today), ...purchase } = values;
  const stored = (defaultValues?.purchase ?? null) as Purchase | null;

  function knownPriceOf({ id }: FormLine) {
    const line = stored?.foreignCurrency ? undefined : defaultValues?.lines?.find((each) => each?.id === id);
    const item = journal.snapshot.item(id);
    return line?.price ?? (item ? lineFor(item).price : null);
  }

  function repriceLines(next: Purchase) {
    getValues('lines')?.forEach((line, place) => {
      const price = priceAfterCurrencyChange(line.price, knownPriceOf(line), purchase, next);
      setValue(`lines.${place}.price`, price, { shouldDirty: true });
    });
  }

  function setPlan(plan: Plan) {
    const { purchase: next, ...nextGuide } = balanced(plan, smallestUnit(homeCurrency));
    setValue('purchase.guide', nextGuide);
    if (next.foreignCurrency !== purchase.foreignCurrency) repriceLines(next);
    for (const key of Object.keys(next) as (keyof Purchase)[]) {
      if (!dequal(next[key], purchase[key])) setValue(`purchase.${key}`, next[key], { shouldDirty: true });
    }
    if (isSubmitted) void trigger();
    return next;
  }

  const inCurrency = (plan: Plan, foreignCurrency: string, start = setCurrency) =>
    foreignCurrency === homeCurrency
      ? dropCurrency(plan, stored)
      : start(plan, { foreignCurrency, homeCurrency, rate: lastRate(foreignCurrency) }, stored);

  function typePrice(price: Cents | null, currency?: string) {
    const now = amountsOf(purchase);
    const over = typing.current && dequal(typing.current.shown, now) ? typing.current.over : now;
    const before = { ...guide, purchase: { ...purchase, ...over } };
    const priced = currency ? inCurrency(before, currency) : before;
    const shown = setPlan(setPrice(priced, price));
    typing.current = { over: amountsOf(priced.purchase), shown: amountsOf(shown) };
  }

  const plan = { ...guide, purchase };
  return {
    plan,
    stored,
    setPlan,
    setPrice: (price) => typePrice(price),
    setPriceIn: (currency, price) => typePrice(price, currency),
    pricedIn: (currency) => inCurrency(plan, currency, pickCurrency),
  };
}
