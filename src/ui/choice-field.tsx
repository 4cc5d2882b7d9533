import type { ReactElement } from 'react';
import { ChoiceChips, type ChoiceProps } from './chips';
import { Labelled, type LabelledProps } from './labelled';

/** `ChoiceChips` under a label that is seen. */
export function ChoiceField<Value>({
  hint,
  error,
  ...chips
}: ChoiceProps<Value> & LabelledProps): ReactElement {
  return (
    <Labelled label={chips.label} hint={hint} error={error}>
      <ChoiceChips {...chips} />
    </Labelled>
  );
}
