import type { ReactElement, SyntheticEvent } from 'react';
import type { DateFieldProps } from './date-field';
import { Labelled } from './labelled';
import { usePalette } from './theme';
import { radius, space, TARGET } from './tokens';

const HALF_TYPED = 'half typed';

export function DateField({
  mode = 'date',
  value,
  onChange,
  ref,
  ...labelled
}: DateFieldProps): ReactElement {
  const palette = usePalette();
  // A half-typed date reads as empty and fires no change, so it would be dropped without a word.
  const report = ({ currentTarget: input }: SyntheticEvent<HTMLInputElement>) => {
    const typed = input.validity.badInput ? HALF_TYPED : input.value || null;
    if (typed !== value) onChange(typed);
  };
  return (
    <Labelled {...labelled}>
      <input
        ref={ref}
        type={mode}
        max={mode === 'date' ? '2199-12-31' : undefined}
        aria-label={labelled.label}
        aria-invalid={Boolean(labelled.error)}
        value={value === HALF_TYPED ? '' : (value ?? '')}
        onChange={report}
        onKeyUp={report}
        style={{
          boxSizing: 'border-box',
          width: '100%',
          minWidth: 0,
          minHeight: TARGET,
          padding: `0 ${space.s}px 0 ${space.m}px`,
          borderRadius: radius.m,
          border: `1px solid ${labelled.error ? palette.tints.red.ink : palette.edge}`,
          background: palette.card,
          color: value ? palette.text : palette.muted,
          font: '1rem -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
        }}
      />
    </Labelled>
  );
}
