import { dequal } from 'dequal';
import { useRef } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { smallestUnit } from '@/domain/money';
import { withPrice } from '@/domain/payments/instalments';
import { balanced, guideFor, type Guide, type Plan } from '@/domain/payments/plan';
import type { Cents, Purchase } from '@/domain/types';
import { useCurrency } from '@/state/snapshot';
import { useToday } from '@/state/today';

/** The values of any form that holds a purchase. */
export interface WithPurchase {
  /** The guide stands among the values, so that a draft keeps it. A save leaves it out. */
  purchase: (Purchase & { guide?: Guide }) | null;
}

export interface Planning {
  plan: Plan;
  setPlan: (plan: Plan) => void;
  setPrice: (totalPrice: Cents | null) => void;
}

type Amounts = Pick<Purchase, 'totalPrice' | 'instalments'>;

const amountsOf = ({ totalPrice, instalments }: Purchase): Amounts => ({ totalPrice, instalments });

/** The editor's purchase with its preset. Null for the moment between the module's removal and its card's. */
export function usePlan(): Planning | null {
  const { setValue, trigger, formState } = useFormContext<WithPurchase>();
  const { isSubmitted } = formState;
  const values = useWatch<WithPurchase, 'purchase'>({ name: 'purchase' });
  const unit = smallestUnit(useCurrency());
  const today = useToday();
  // A price is typed digit by digit, and only the last is the correction.
  const typing = useRef<Record<'over' | 'shown', Amounts>>(null);
  if (!values) return null;
  const { guide = guideFor(values, today), ...purchase } = values;

  function setPlan(plan: Plan) {
    const { purchase: next, ...nextGuide } = balanced(plan, unit);
    setValue('purchase.guide', nextGuide);
    for (const key of Object.keys(next) as (keyof Purchase)[]) {
      if (!Object.is(next[key], purchase[key])) setValue(`purchase.${key}`, next[key], { shouldDirty: true });
    }
    if (isSubmitted) void trigger();
    return next;
  }

  function setPrice(totalPrice: Cents | null) {
    const now = amountsOf(purchase);
    const over = typing.current && dequal(typing.current.shown, now) ? typing.current.over : now;
    const shown = setPlan({ ...guide, purchase: withPrice({ ...purchase, ...over }, totalPrice) });
    typing.current = { over, shown: amountsOf(shown) };
  }

  return { plan: { ...guide, purchase }, setPlan, setPrice };
}
