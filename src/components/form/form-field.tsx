import { t } from '@lingui/core/macro';
import { memo, type ReactElement } from 'react';
import { useController, type ControllerRenderProps } from 'react-hook-form';
import { UNKNOWN_DAY } from '@/domain/days';
import type { Field } from '@/domain/schema/field-kinds';
import { distinct } from '@/domain/text';
import { useTextMask } from '@/state/money';
import { Chip, optionsOf } from '@/ui/chips';
import { ChoiceField } from '@/ui/choice-field';
import { DateField } from '@/ui/date-field';
import { Column, Row } from '@/ui/layout';
import { TextField } from '@/ui/text-field';
import { SwitchRow } from '@/ui/toggles';
import { PhotoField } from '../photos/photo-field';
import { AmountField, type AmountFieldProps } from './amount-field';
import { useEarlier, type Earlier } from './suggestions';

interface Props extends Pick<AmountFieldProps, 'currency' | 'onCurrency' | 'tool'> {
  /** The value's path in the form, such as `purchase.store`. */
  name: string;
  field: Field;
  label?: string;
  hint?: string;
  placeholder?: string;
  autoFocus?: boolean;
  onSubmitEditing?: () => void;
  /** For a line of text: suggests what earlier items hold, then the `usual` values. */
  earlier?: Earlier;
  usual?: readonly string[];
  /** For a past day: says that it did happen, since "unknown" alone also reads as "not yet". */
  undated?: string;
  /** In place of setting the value, where other values follow it. */
  onChange?: (value: never) => void;
}

/** Gives the `name` and `field` props for each of some fields. `prefix` is their path in the form, with its dot. */
export const fieldProps =
  <Key extends string>(fields: Record<Key, Field>, prefix: string = '') =>
  (key: Key): Pick<Props, 'name' | 'field'> => ({ name: prefix + key, field: fields[key] });

type Bound = Pick<ControllerRenderProps, 'value' | 'ref'> & {
  set: ControllerRenderProps['onChange'];
  error?: string;
};

const Control = memo(function Control({
  value,
  set,
  ref,
  error,
  name,
  field,
  label = field.label(),
  hint,
  earlier,
  usual = [],
  undated = t`Date unknown`,
  onChange: change,
  currency,
  onCurrency,
  ...typing
}: Props & Bound) {
  const onChange = (change ?? set) as typeof set;
  const maskOf = useTextMask();
  const earlierValues = useEarlier(earlier);
  const labelled = { label, hint, error };
  const control = { ...labelled, value, onChange, ref };
  switch (field.kind) {
    case 'amount':
      return <AmountField {...control} {...typing} currency={currency} onCurrency={onCurrency} />;
    case 'day':
      return <DateField {...control} />;
    case 'pastDay': {
      const isUnknown = value === UNKNOWN_DAY;
      return (
        <Column gap="xs">
          <DateField {...control} value={isUnknown ? null : value} />
          <Row>
            <Chip
              role="checkbox"
              label={undated}
              checked={isUnknown}
              onPress={() => onChange(isUnknown ? null : UNKNOWN_DAY)}
            />
          </Row>
        </Column>
      );
    }
    case 'flag':
      if (field.blank === false)
        return <SwitchRow label={label} detail={hint} value={value} onChange={onChange} />;
      return (
        <ChoiceField
          {...labelled}
          options={[
            { value: true, label: t`Yes` },
            { value: false, label: t`No` },
          ]}
          value={value}
          onChange={(answer) => onChange(answer === value ? null : answer)}
        />
      );
    case 'choice':
      return (
        <ChoiceField {...labelled} options={optionsOf(field.options!)} value={value} onChange={onChange} />
      );
    case 'photos':
      return <PhotoField name={name} label={label} most={field.most!} />;
    default: {
      const suggest = () => (usual.length > 0 ? distinct([...earlierValues(), ...usual]) : earlierValues());
      return (
        <TextField
          {...control}
          {...typing}
          multiline={field.kind === 'notes'}
          suggest={suggest}
          mask={maskOf(field)}
        />
      );
    }
  }
});

/** The right control for any described field, bound to the surrounding form. */
export function FormField(props: Props): ReactElement {
  const {
    field: { value, onChange, ref },
    fieldState,
  } = useController({ name: props.name });
  return <Control {...props} value={value} set={onChange} ref={ref} error={fieldState.error?.message} />;
}
