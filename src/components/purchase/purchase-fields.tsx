import { t } from '@lingui/core/macro';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { AmountField } from '../form/amount-field';
import { FormField } from '../form/form-field';
import { earlierStore } from '../form/suggestions';
import { PURCHASE_FIELDS } from '@/domain/fields';
import { setOrderDate } from '@/domain/payments/plan';
import type { Purchase } from '@/domain/types';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { DateField } from '@/ui/date-field';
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
  if (!planning) return null;
  const { plan, setPlan } = planning;
  const { purchase } = plan;
  const isCancelled = purchase.cancelledAt !== null;
  return (
    <>
      <SideBySide>
        <FormField {...field('store')} earlier={earlierStore} />
        {!isCancelled && (
          <Controller
            name="purchase.totalPrice"
            render={({ field: { ref }, fieldState }) => (
              <AmountField
                ref={ref}
                label={PURCHASE_FIELDS.totalPrice.label()}
                error={fieldState.error?.message}
                value={purchase.totalPrice}
                onChange={(totalPrice) => setPlan({ ...plan, purchase: { ...purchase, totalPrice } })}
              />
            )}
          />
        )}
      </SideBySide>
      {isCancelled ? (
        <Banner
          title={t`This order is cancelled.`}
          detail={t`Change its refund, or reopen it, on the item’s page.`}
        />
      ) : (
        <>
          <PresetFields {...planning} />
          <PlanFields {...planning} />
        </>
      )}
      <SideBySide>
        <Controller
          name="purchase.orderDate"
          render={({ field: { ref }, fieldState }) => (
            <DateField
              ref={ref}
              label={PURCHASE_FIELDS.orderDate.label()}
              error={fieldState.error?.message}
              value={purchase.orderDate}
              onChange={(orderDate) => setPlan(setOrderDate(plan, orderDate))}
            />
          )}
        />
        {!isCancelled && <FormField {...field('expectedDelivery')} />}
      </SideBySide>
      {!isCancelled && <FormField {...field('deliveredAt')} undated={t`Delivered, date unknown`} />}
      <OrderNotes purchase={purchase} />
    </>
  );
}
