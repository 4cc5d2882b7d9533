import { t } from '@lingui/core/macro';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Coins from 'lucide-react-native/icons/coins';
import { useState, type ReactElement } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { PURCHASE_FIELDS } from '@/domain/fields';
import { addedBy } from '@/domain/payments/fees';
import { isForeign } from '@/domain/payments/foreign';
import { setRate } from '@/domain/payments/foreign-plan';
import { useCurrency, useMoney } from '@/state/money';
import { Button } from '@/ui/button';
import { Labelled } from '@/ui/labelled';
import { Row, SideBySide } from '@/ui/layout';
import { CurrencyPicker } from '../currencies/currency-picker';
import { RateField } from '../currencies/rate-field';
import { AmountField } from '../form/amount-field';
import { useAmounts } from '../payments/use-amounts';
import type { Planning, WithPurchase } from './use-plan';

const useErrors = () => useFormState<WithPurchase>().errors.purchase;

/** One field for both kinds of price, so that typing goes on when a sign has changed the currency. */
export function PriceField({ plan: { purchase }, setPrice, setPriceIn }: Planning): ReactElement {
  const errors = useErrors();
  // So that the form can put the focus here.
  const {
    field: { ref },
  } = useController({ name: 'purchase.totalPrice' });
  const money = useMoney();
  const total = useAmounts(purchase).total;
  const currency = purchase.foreignCurrency;
  const added = addedBy(purchase.instalments);
  const fees = money(added);
  const shown = isForeign(purchase)
    ? {
        label: t`Price in ${currency}`,
        value: purchase.foreignTotal,
        hint: total === null ? undefined : added > 0 ? t`${total} with ${fees} of fees` : total,
      }
    : {
        label: PURCHASE_FIELDS.totalPrice.label(),
        value: purchase.totalPrice,
        hint: added > 0 ? t`Includes ${fees} of fees` : undefined,
      };
  return (
    <AmountField
      {...shown}
      ref={ref}
      currency={currency}
      error={(errors?.foreignTotal ?? errors?.totalPrice)?.message}
      onChange={setPrice}
      onCurrency={setPriceIn}
    />
  );
}

/** Starts a foreign price, changes its currency, or ends it with the journal's own. */
export function CurrencyButton({ plan, setPlan, pricedIn }: Planning): ReactElement {
  const own = useCurrency();
  const [isPicking, setPicking] = useState(false);
  const currency = plan.purchase.foreignCurrency;
  const button = currency
    ? ({
        kind: 'outline',
        icon: ChevronDown,
        label: currency,
        'aria-label': t`Priced in ${currency}`,
      } as const)
    : ({ kind: 'plain', icon: Coins, label: t`Convert from another currency` } as const);
  return (
    <Row>
      <Button {...button} onPress={() => setPicking(true)} />
      {isPicking && (
        <CurrencyPicker
          chosen={currency || own}
          onPick={(picked) => {
            if (picked !== (currency || own)) setPlan(pricedIn(picked));
            setPicking(false);
          }}
          onClose={() => setPicking(false)}
        />
      )}
    </Row>
  );
}

export function ExchangeFields(planning: Planning): ReactElement | null {
  const own = useCurrency();
  const errors = useErrors();
  const { plan, setPlan } = planning;
  const { foreignCurrency, rate } = plan.purchase;
  if (!isForeign(plan.purchase)) return null;
  return (
    <SideBySide>
      <Labelled label={PURCHASE_FIELDS.foreignCurrency.label()}>
        <CurrencyButton {...planning} />
      </Labelled>
      <RateField
        from={foreignCurrency}
        to={own}
        value={rate}
        empty={t`Without a rate, the price counts as not known.`}
        error={errors?.rate?.message}
        onChange={(typed) => setPlan(setRate(plan, typed))}
      />
    </SideBySide>
  );
}
