import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { lastRate } from '@/domain/finance/last-rate';
import { decimalAsTyped } from '@/domain/money/amounts';
import { calculate } from '@/domain/money/arithmetic';
import { isRate, rateOf } from '@/domain/money/rates';
import type { Rate } from '@/domain/types';
import { useJournal } from '@/state/services';
import { NumberField } from '@/ui/number-field';

export function useLastRate(): (from: string, to?: string) => Rate {
  const journal = useJournal();
  return (from, to) => lastRate(journal.snapshot.items, journal.snapshot.settings.currency, from, to);
}

/** Text that is no rate goes to the form as it is, for the schema to refuse. */
const rateIn = (text: string) => rateOf(calculate(text), 9) || text.trim();

interface Props {
  from: string;
  to: string;
  value: Rate;
  /** The hint while there is no rate. */
  empty?: string;
  error?: string;
  onChange: (rate: Rate) => void;
}

export function RateField({ from, to, value, empty, ...field }: Props): ReactElement {
  const [typed, setTyped] = useState('');
  // The other way round, so that a rate typed upside down is seen at once.
  const inverse = isRate(value) && decimalAsTyped(rateOf(1 / Number(value), 4));
  return (
    <NumberField
      {...field}
      label={t`1 ${from} in ${to}`}
      placeholder={t`Rate`}
      hint={inverse ? `1 ${to} = ${inverse} ${from}` : empty}
      value={rateIn(typed) === value ? typed : decimalAsTyped(value)}
      onChange={(text) => {
        setTyped(text);
        field.onChange(rateIn(text));
      }}
    />
  );
}
