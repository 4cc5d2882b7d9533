import { t } from '@lingui/core/macro';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { FormField } from '../form/form-field';
import { earlierStore } from '../form/suggestions';
import { PURCHASE_FIELDS } from '@/domain/fields';
import { addedBy } from '@/domain/payments/instalments';
import { setDelivery, setOrderDate } from '@/domain/payments/plan';
import type { Day, PastDay, Purchase } from '@/domain/types';
import { useMoney } from '@/state/snapshot';
import { useToday } from '@/state/today';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Row, SideBySide } from '@/ui/layout';
import { PlanFields } from './plan-fields';
import { PresetFields } from './preset-fields';
import { usePlan } from './use-plan';

const field = (key: keyof typeof PURCHASE_FIELDS) => ({
  name: `purchase.${key}`,
  field: PURCHASE_FIELDS[key],
});

function OrderNotes({ purchase }: { purchase: Purchase }): ReactElement {
  const [isOpen, setOpen] = useState(false);
  if (!isOpen && (purchase.orderNumber || purchase.trackingNumber || purchase.foreignPrice)) setOpen(true);
  if (!isOpen) {
    return (
      <Row>
        <Button
          kind="plain"
          icon={ChevronDown}
          label={t`More about the order`}
          onPress={() => setOpen(true)}
        />
      </Row>
    );
  }
  return (
    <>
      <SideBySide>
        <FormField {...field('orderNumber')} />
        <FormField {...field('trackingNumber')} />
      </SideBySide>
      <FormField
        {...field('foreignPrice')}
        placeholder={t`KRW 650,000`}
        hint={t`A memo only: it is never added up.`}
      />
    </>
  );
}

export function PurchaseFields(): ReactElement | null {
  const planning = usePlan();
  const today = useToday();
  const money = useMoney();
  if (!planning) return null;
  const { plan, setPlan, setPrice } = planning;
  const { purchase } = plan;
  const isCancelled = purchase.cancelledAt !== null;
  const added = addedBy(purchase.instalments);
  const fees = money(added);
  return (
    <>
      <SideBySide>
        <FormField {...field('store')} earlier={earlierStore} />
        {!isCancelled && (
          <FormField
            {...field('totalPrice')}
            hint={added > 0 ? t`Includes ${fees} of fees` : undefined}
            onChange={setPrice}
          />
        )}
      </SideBySide>
      {isCancelled ? (
        <Banner
          title={t`This order is cancelled.`}
          detail={t`Change its refund, or reopen it, on its page.`}
        />
      ) : (
        <>
          <PresetFields {...planning} />
          <PlanFields {...planning} />
        </>
      )}
      <SideBySide>
        <FormField
          {...field('orderDate')}
          onChange={(day: Day | null) => setPlan(setOrderDate(plan, day, today))}
        />
        {!isCancelled && <FormField {...field('expectedDelivery')} />}
      </SideBySide>
      {!isCancelled && (
        <FormField
          {...field('deliveredAt')}
          undated={t`Delivered, date unknown`}
          onChange={(day: PastDay | null) => setPlan(setDelivery(plan, day))}
        />
      )}
      <OrderNotes purchase={purchase} />
    </>
  );
}
