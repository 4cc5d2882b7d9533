import { t } from '@lingui/core/macro';
import { use, useState, type ReactElement } from 'react';
import { amountAsTyped, describeAmountProblem } from '@/domain/money/amounts';
import { converted } from '@/domain/money/rates';
import { readTypedAmount } from '@/domain/money/typed-amount';
import { dotted } from '@/domain/text';
import type { Cents, Rate } from '@/domain/types';
import { PRICE_MASK, useCurrency, useMoney, usePricesHidden } from '@/state/money';
import { Column } from '@/ui/layout';
import { NumberField } from '@/ui/number-field';
import type { TextFieldProps } from '@/ui/text-field';
import { CurrencyAnswers, questionFor } from '../currencies/currency-question';
import { RateField, useLastRate } from '../currencies/rate-field';
import { DraftContext } from './use-draft';

export interface AmountFieldProps extends Omit<TextFieldProps, 'value' | 'onChange'> {
  /** Null while the field is empty, and NaN while its text cannot be read, which no schema accepts. */
  value: Cents | null;
  /** Of the value. The journal's, unless it is given. */
  currency?: string;
  onChange: (amount: Cents | null) => void;
  /** Takes an amount in another currency, which becomes the field's. Without this the field converts it. */
  onCurrency?: (currency: string, amount: Cents) => void;
}

interface Conversion {
  from: string;
  rate: Rate;
}

function amountOf(text: string, currency: string, conversion: Conversion | null): Cents | null {
  if (!text.trim()) return null;
  const { amount, others } = readTypedAmount(text, currency);
  if (typeof amount !== 'number') return NaN;
  if (!others || conversion?.from === currency) return amount;
  return (conversion && converted(amount, conversion.rate, currency)) ?? NaN;
}

export function AmountField({
  value,
  currency: given,
  onChange,
  onCurrency,
  error,
  hint,
  ...rest
}: AmountFieldProps): ReactElement {
  const own = useCurrency();
  const currency = given || own;
  const money = useMoney();
  const lastRate = useLastRate();
  const unreadable = use(DraftContext)?.unreadable;
  const [typed, setTyped] = useState<{ text: string; conversion: Conversion | null }>({
    text: '',
    conversion: null,
  });
  // What was typed stays as it is for as long as it still means the value.
  const isTyped = Object.is(amountOf(typed.text, currency, typed.conversion), value);
  const kept = Number.isNaN(value) ? unreadable?.get(rest.label) : value !== null && amountAsTyped(value);
  const { text, conversion } = isTyped ? typed : { text: kept || '', conversion: null };
  const { amount, isSum, others } = readTypedAmount(text, currency);
  const asked = typeof amount === 'number' && !conversion ? others : null;
  const isConverting = others && conversion && conversion.from !== currency;

  function enter(nextText: string, next: Conversion | null) {
    setTyped({ text: nextText, conversion: next });
    const foreign = readTypedAmount(nextText, currency).amount;
    if (next && next.from !== currency && onCurrency && typeof foreign === 'number')
      return onCurrency(next.from, foreign);
    const entered = amountOf(nextText, currency, next);
    if (Number.isNaN(entered)) unreadable?.set(rest.label, nextText);
    onChange(entered);
  }

  const conversionFrom = (from: string) => ({ from, rate: lastRate(from, currency) });

  function type(nextText: string) {
    const codes = readTypedAmount(nextText, currency).others;
    const isAnswered = conversion && (codes?.length === 0 || codes?.includes(conversion.from));
    enter(nextText, isAnswered ? conversion : codes?.length === 1 ? conversionFrom(codes[0]!) : null);
  }

  const result = (isSum || isConverting) && Number.isFinite(value) && `= ${money(value!, currency)}`;
  const problem =
    typeof amount === 'string' ? text && describeAmountProblem(amount) : asked && questionFor(asked);
  // A change of currency empties an amount that it cannot convert.
  const request = given && !text && Number.isNaN(value) && t`Enter it in ${currency}`;
  const lacksRate = isConverting && typeof amount === 'number' && Number.isNaN(value);
  return (
    <Column gap="xs">
      <NumberField
        placeholder={currency}
        mask={usePricesHidden() ? PRICE_MASK : undefined}
        {...rest}
        hint={asked ? questionFor(asked) : dotted(result, hint)}
        error={error && !lacksRate ? problem || request || error : undefined}
        value={text}
        onChange={type}
      />
      {asked && <CurrencyAnswers codes={asked} onPick={(from) => enter(text, conversionFrom(from))} />}
      {isConverting && (
        <RateField
          from={conversion.from}
          to={currency}
          value={conversion.rate}
          error={error && lacksRate ? t`Enter the rate to convert it` : undefined}
          onChange={(rate) => enter(text, { ...conversion, rate })}
        />
      )}
    </Column>
  );
}
