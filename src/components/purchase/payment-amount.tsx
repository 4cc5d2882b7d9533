import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { INSTALMENT_FIELDS } from '@/domain/fields';
import { convertedBack } from '@/domain/money/rates';
import { atRate, isForeign, withEstimate } from '@/domain/payments/foreign';
import type { Cents, Instalment, Purchase } from '@/domain/types';
import { useCurrency } from '@/state/money';
import { ChoiceChips } from '@/ui/chips';
import { SideBySide } from '@/ui/layout';
import { fieldProps, FormField } from '../form/form-field';
import { useAmounts } from '../payments/use-amounts';

const field = fieldProps(INSTALMENT_FIELDS);

/** A payment's amount and due date. In a foreign purchase it may be in either currency: customs are paid at home. */
export function PaymentAmount({ purchase, isNew }: { purchase: Purchase; isNew: boolean }): ReactElement {
  const own = useCurrency();
  const amounts = useAmounts(purchase);
  const { setValue } = useFormContext<Instalment>();
  const row = useWatch() as Instalment;
  const [chosen, choose] = useState<string | null>(
    row.amount !== null && row.foreignAmount === null ? own : null,
  );
  const { foreignCurrency } = purchase;
  const inForeign = isForeign(purchase) && (row.foreignAmount !== null || chosen !== own);
  const isPaid = row.paidAt !== null;

  function enter(currency: string, amount: Cents | null) {
    const isOwn = currency !== foreignCurrency;
    const isCharged =
      isPaid && inForeign && row.amount !== null && row.amount !== atRate(purchase, row.foreignAmount);
    choose(currency);
    setValue('foreignAmount', isOwn ? null : amount, { shouldDirty: true });
    if (!isCharged) setValue('amount', isOwn ? amount : atRate(purchase, amount), { shouldDirty: true });
  }

  // A new payment's number was meant in the currency that is chosen after it. An earlier one is converted.
  function amountIn(currency: string) {
    if (isNew) return inForeign ? row.foreignAmount : row.amount;
    return currency === own ? row.amount : convertedBack(row.amount, purchase.rate, currency);
  }

  const shown = inForeign ? foreignCurrency : own;
  const typing = { placeholder: t`Not known yet`, autoFocus: isNew };
  return (
    <>
      <SideBySide>
        {inForeign ? (
          <FormField
            key="foreign"
            {...field('foreignAmount')}
            {...typing}
            label={t`Amount in ${foreignCurrency}`}
            hint={isPaid ? undefined : (amounts.of(withEstimate(purchase, row)) ?? undefined)}
            currency={foreignCurrency}
            onChange={(amount: Cents | null) => enter(foreignCurrency, amount)}
          />
        ) : (
          <FormField {...field('amount')} {...typing} />
        )}
        <FormField {...field('dueDate')} />
      </SideBySide>
      {isForeign(purchase) && (
        <ChoiceChips
          label={t`Currency`}
          options={[foreignCurrency, own].map((value) => ({ value, label: value }))}
          value={shown}
          onChange={(currency) => currency !== shown && enter(currency, amountIn(currency))}
        />
      )}
      {inForeign && isPaid && <FormField {...field('amount')} label={t`What your card was charged`} />}
    </>
  );
}
