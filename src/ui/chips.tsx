import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { DELIBERATE } from './arrow-keys';
import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { makeStyles } from './theme';
import { radius, space, TARGET } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

/** Options from a table of labels, in its order. */
export const optionsOf = <Value extends string>(
  labels: Readonly<Record<Value, () => string>>,
): Option<Value>[] => (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value]() }));

interface ChipProps extends TouchableProps {
  label: string;
  /** Only with the role of a radio or a checkbox. */
  checked?: boolean;
  icon?: Glyph;
}

export function Chip({ label, checked, icon, ...rest }: ChipProps): ReactElement {
  const styles = useStyles();
  const tone = checked ? 'page' : 'text';
  const glyph = checked && rest.role === 'checkbox' ? Check : icon;
  return (
    <Touchable {...rest} aria-checked={checked} style={styles.target}>
      <View style={[styles.chip, checked && styles.checked]}>
        <Text variant="label" tone={tone} style={styles.label}>
          {label}
        </Text>
        {glyph && <Icon glyph={glyph} tone={tone} size={16} />}
      </View>
    </Touchable>
  );
}

interface GroupProps {
  label: string;
  role?: 'group' | 'radiogroup';
  /** One line that scrolls sideways, with this much room at its ends, instead of lines that wrap. */
  scrollInset?: number;
  /** See `DELIBERATE`. */
  deliberate?: boolean;
  children: ReactNode;
}

export function ChipGroup({
  label,
  role = 'group',
  scrollInset,
  deliberate,
  children,
}: GroupProps): ReactElement {
  const styles = useStyles();
  const chips = (
    <View
      {...(deliberate && DELIBERATE)}
      role={role}
      aria-label={label}
      style={[styles.group, scrollInset === undefined ? styles.wrap : { paddingHorizontal: scrollInset }]}
    >
      {children}
    </View>
  );
  if (scrollInset === undefined) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.line}
    >
      {chips}
    </ScrollView>
  );
}

export interface ChoiceProps<Value> extends Pick<GroupProps, 'label' | 'scrollInset' | 'deliberate'> {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** One of a few. */
export function ChoiceChips<Value>({ options, value, onChange, ...group }: ChoiceProps<Value>): ReactElement {
  return (
    <ChipGroup {...group} role="radiogroup">
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          checked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipGroup>
  );
}

export const toggled = <Value,>(values: readonly Value[], value: Value): Value[] =>
  values.includes(value) ? values.filter((other) => other !== value) : [...values, value];

interface MultipleProps<Value> extends Pick<ChoiceProps<Value>, 'label' | 'options'> {
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

/** Any of a few. */
export function MultipleChips<Value>({
  label,
  options,
  values,
  onChange,
}: MultipleProps<Value>): ReactElement {
  return (
    <ChipGroup label={label}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="checkbox"
          label={option.label}
          checked={values.includes(option.value)}
          onPress={() => onChange(toggled(values, option.value))}
        />
      ))}
    </ChipGroup>
  );
}

const useStyles = makeStyles((palette) => ({
  target: {
    minHeight: TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: space.xs,
    borderRadius: radius.xl,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: 36,
    minWidth: TARGET,
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  checked: { backgroundColor: palette.text, borderColor: palette.text },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', columnGap: space.s },
  wrap: { flexWrap: 'wrap' },
  // The padding is room for a focus ring.
  line: { flexGrow: 0, flexShrink: 0, paddingVertical: 3, marginVertical: -3 },
}));
