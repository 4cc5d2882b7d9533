import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { formatDay } from '@/domain/days';
import { PURCHASE_FIELDS } from '@/domain/fields';
import { isForeign } from '@/domain/payments/foreign';
import { DISPUTE_DAYS, suggestedDisputeDay } from '@/domain/waiting/disputes';
import { readEstimate } from '@/domain/waiting/estimates';
import { withShopEstimate } from '@/domain/waiting/promises';
import { useToday } from '@/state/today';
import { Chip } from '@/ui/chips';
import { Column, Row, SideBySide } from '@/ui/layout';
import { FoldedFields } from '../form/folded-fields';
import { fieldProps, FormField } from '../form/form-field';
import { CurrencyButton } from './price-fields';
import type { Planning } from './use-plan';

const field = fieldProps(PURCHASE_FIELDS, 'purchase.');

const FOLDED = [
  'orderNumber',
  'trackingNumber',
  'foreignPrice',
  'estimate',
  'shippedAt',
  'disputeUntil',
] as const;

function EstimateField({ plan, stored, setPlan }: Planning): ReactElement {
  const today = useToday();
  const { estimate, orderDate } = plan.purchase;
  const read = readEstimate(estimate, orderDate, today);
  const day = read && formatDay(read, today);
  return (
    <FormField
      {...field('estimate')}
      placeholder={t`90 to 120 days`}
      hint={day ? t`Expected by ${day}` : t`Days, working days, weeks or a month set the expected delivery.`}
      onChange={(words: string) =>
        setPlan({ ...plan, purchase: withShopEstimate(plan.purchase, words, stored, today) })
      }
    />
  );
}

function DisputeField({ plan, setPlan }: Planning): ReactElement {
  const today = useToday();
  const { purchase } = plan;
  const disputeUntil = suggestedDisputeDay(purchase, today);
  const day = disputeUntil && formatDay(disputeUntil, today);
  return (
    <Column gap="xs">
      <FormField
        {...field('disputeUntil')}
        hint={t`With PayPal or your card. Waiting warns you in its last three weeks.`}
      />
      {day && disputeUntil !== purchase.disputeUntil && (
        <Row>
          <Chip
            label={t`${DISPUTE_DAYS} days from the payment: ${day}`}
            onPress={() => setPlan({ ...plan, purchase: { ...purchase, disputeUntil } })}
          />
        </Row>
      )}
    </Column>
  );
}

/** What most purchases do without. It is folded away until one of its fields holds something. */
export function MoreFields(planning: Planning): ReactElement {
  const { purchase } = planning.plan;

  const [hadMemo] = useState(purchase.foreignPrice !== '');
  const isAwaited = purchase.deliveredAt === null && purchase.cancelledAt === null;
  const isFilled = FOLDED.some((key) => purchase[key]) || purchase.receiptIds.length > 0;
  return (
    <FoldedFields label={t`More about the order`} isFilled={isFilled}>
      {!isForeign(purchase) && purchase.cancelledAt === null && <CurrencyButton {...planning} />}
      {(isAwaited || purchase.estimate !== '') && <EstimateField {...planning} />}
      <SideBySide>
        <FormField {...field('orderNumber')} />
        <FormField {...field('trackingNumber')} />
      </SideBySide>
      <FormField {...field('shippedAt')} undated={t`Shipped, date unknown`} />
      {(isAwaited || purchase.disputeUntil !== null) && <DisputeField {...planning} />}
      <FormField {...field('receiptIds')} />
      {(hadMemo || !isForeign(purchase)) && (
        <FormField
          {...field('foreignPrice')}
          placeholder={t`KRW 650,000`}
          hint={t`A memo only: it is never added up.`}
        />
      )}
    </FoldedFields>
  );
}
