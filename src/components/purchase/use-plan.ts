import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { smallestUnit } from '@/domain/money';
import { balanced, guideFor, type Plan } from '@/domain/payments/plan';
import type { Item, Purchase } from '@/domain/types';
import { useCurrency } from '@/state/snapshot';

export interface Planning {
  plan: Plan;
  setPlan: (plan: Plan) => void;
}

/** The editor's purchase with its preset. Null for the moment between the module's removal and its card's. */
export function usePlan(): Planning | null {
  const { getValues, setValue, trigger, formState } = useFormContext<Item>();
  const { isSubmitted } = formState;
  const purchase = useWatch<Item, 'purchase'>({ name: 'purchase' });
  const unit = smallestUnit(useCurrency());
  const [guide, setGuide] = useState(() => guideFor(getValues('purchase')!));
  if (!purchase) return null;

  function setPlan(plan: Plan) {
    const { purchase: next, ...nextGuide } = balanced(plan, unit);
    setGuide(nextGuide);
    for (const key of Object.keys(next) as (keyof Purchase)[]) {
      if (!Object.is(next[key], purchase![key]))
        setValue(`purchase.${key}`, next[key], { shouldDirty: true });
    }
    if (isSubmitted) void trigger('purchase');
  }

  return { plan: { ...guide, purchase }, setPlan };
}
