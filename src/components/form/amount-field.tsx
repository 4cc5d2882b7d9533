import { use, useState, type ReactElement } from 'react';
import { amountAsTyped, describeAmountProblem, readAmount } from '@/domain/money';
import type { Cents } from '@/domain/types';
import { PRICE_MASK, useCurrency, usePricesHidden } from '@/state/snapshot';
import { TextField, type TextFieldProps } from '@/ui/text-field';
import { DraftContext } from './use-draft';

interface Props extends Omit<TextFieldProps, 'value' | 'onChange'> {
  /** Null while the field is empty, and NaN while its text cannot be read, which no schema accepts. */
  value: Cents | null;
  onChange: (amount: Cents | null) => void;
}

function amountOf(text: string): Cents | null {
  if (!text.trim()) return null;
  const amount = readAmount(text);
  return typeof amount === 'number' ? amount : NaN;
}

export function AmountField({ value, onChange, error, ...rest }: Props): ReactElement {
  const currency = useCurrency();
  const unreadable = use(DraftContext)?.unreadable;
  const [typed, setTyped] = useState('');
  // What was typed stays as it is for as long as it still means the value.
  const isTyped = Object.is(amountOf(typed), value);
  const kept = Number.isNaN(value) ? unreadable?.get(rest.label) : value !== null && amountAsTyped(value);
  const text = isTyped ? typed : kept || '';
  const reading = readAmount(text);
  return (
    <TextField
      inputMode="decimal"
      placeholder={currency}
      mask={usePricesHidden() ? PRICE_MASK : undefined}
      {...rest}
      error={error && text && typeof reading === 'string' ? describeAmountProblem(reading) : error}
      value={text}
      onChange={(next) => {
        setTyped(next);
        if (Number.isNaN(amountOf(next))) unreadable?.set(rest.label, next);
        onChange(amountOf(next));
      }}
    />
  );
}
