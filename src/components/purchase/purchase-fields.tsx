import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { PURCHASE_FIELDS } from '@/domain/fields';
import { fieldProps, FormField } from '../form/form-field';
import { earlierStore } from '../form/suggestions';
import { setDelivery, setOrderDate } from '@/domain/payments/plan';
import type { Day, PastDay } from '@/domain/types';
import { describeDelays, withExpected } from '@/domain/waiting/promises';
import { useToday } from '@/state/today';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Row, SideBySide } from '@/ui/layout';
import { MoreFields } from './more-fields';
import { PlanFields } from './plan-fields';
import { PresetFields } from './preset-fields';
import { ExchangeFields, PriceField } from './price-fields';
import { Delays } from './purchase-facts';
import { usePlan, type Planning } from './use-plan';

const field = fieldProps(PURCHASE_FIELDS, 'purchase.');

/** A date that was only mistyped is no delay, so the earlier ones can be forgotten. */
function ForgettableDelays({ plan, setPlan }: Planning): ReactElement | null {
  if (!describeDelays(plan.purchase, useToday())) return null;
  return (
    <Row spread>
      <Delays purchase={plan.purchase} />
      <Button
        snug
        kind="plain"
        label={t`Forget`}
        aria-label={t`Forget the earlier dates`}
        onPress={() => setPlan({ ...plan, purchase: { ...plan.purchase, earlierPromises: [] } })}
      />
    </Row>
  );
}

export function PurchaseFields(): ReactElement | null {
  const planning = usePlan();
  const today = useToday();
  if (!planning) return null;
  const { plan, stored, setPlan } = planning;
  const isCancelled = plan.purchase.cancelledAt !== null;
  return (
    <>
      <SideBySide>
        <FormField {...field('store')} earlier={earlierStore} />
        {!isCancelled && <PriceField {...planning} />}
      </SideBySide>
      {isCancelled ? (
        <Banner
          title={t`This order is cancelled.`}
          detail={t`Change its refund, or reopen it, on its page.`}
        />
      ) : (
        <>
          <ExchangeFields {...planning} />
          <PresetFields {...planning} />
          <PlanFields {...planning} />
        </>
      )}
      <SideBySide>
        <FormField
          {...field('orderDate')}
          onChange={(day: Day | null) => setPlan(setOrderDate(plan, day, today))}
        />
        {!isCancelled && (
          <FormField
            {...field('expectedDelivery')}
            onChange={(day: Day | null) =>
              setPlan({ ...plan, purchase: withExpected(plan.purchase, day, stored) })
            }
          />
        )}
      </SideBySide>
      <ForgettableDelays {...planning} />
      {!isCancelled && (
        <FormField
          {...field('deliveredAt')}
          undated={t`Delivered, date unknown`}
          onChange={(day: PastDay | null) => setPlan(setDelivery(plan, day))}
        />
      )}
      <MoreFields {...planning} />
    </>
  );
}
