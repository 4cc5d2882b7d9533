import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Field, Fields } from '@/domain/schema/field-kinds';
import { fieldText } from '@/domain/schema/field-text';
import { useMoney, useTextMask } from '@/state/money';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { textWidth } from '@/ui/text-scale';
import { space } from '@/ui/tokens';

interface FactProps {
  label: string;
  value: string;
  /** Takes a line of its own. */
  long?: boolean;
}

export function Fact({ label, value, long }: FactProps): ReactElement {
  return (
    <Column gap="none" style={long ? styles.long : styles.short}>
      <Text variant="small" tone="muted">
        {label}
      </Text>
      <Text selectable>{value}</Text>
    </Column>
  );
}

/** Lays `Fact`s out, two abreast where they fit. */
export function FactRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row wrap gap="none" style={styles.facts}>
      {children}
    </Row>
  );
}

interface Props<Shape> {
  fields: Fields<Shape>;
  of: Shape;
  /** Which fields, in order. All by default. */
  only?: readonly (keyof Shape)[];
  /** More facts, after the fields. */
  children?: ReactElement | false | null;
}

/** Those fields of a record that have a value. */
export function Facts<Shape>({ fields, of, only, children }: Props<Shape>): ReactElement | null {
  const money = useMoney();
  const maskOf = useTextMask();
  const facts = (only ?? (Object.keys(fields) as (keyof Shape)[])).flatMap((key) => {
    const field: Field = fields[key];
    const text = fieldText(field, of[key], money);
    const value = text && (maskOf(field) ?? text);
    return value
      ? [<Fact key={String(key)} label={field.label()} value={value} long={field.kind === 'notes'} />]
      : [];
  });
  if (facts.length === 0 && !children) return null;
  return (
    <FactRow>
      {facts}
      {children}
    </FactRow>
  );
}

const styles = StyleSheet.create({
  facts: { alignItems: 'flex-start', rowGap: space.m },
  short: { flexGrow: 1, width: '50%', minWidth: textWidth(104), maxWidth: '100%', paddingRight: space.s },
  long: { width: '100%' },
});
