import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { textWidth } from './text-scale';
import { space } from './tokens';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that its neighbours leave. */
  grow?: boolean;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  grow: { flex: 1, minWidth: 0 },
  pair: { alignItems: 'flex-start' },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(148) },
});

// Both ways by name, since in a browser `gap` would win over a caller's own `rowGap`.
const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, size]) => [name, { rowGap: size, columnGap: size }])),
);

export function Column({ gap = 'm', grow, style, ...rest }: Props): ReactElement {
  return <View {...rest} style={[gaps[gap], grow && styles.grow, style]} />;
}

export function Row({
  gap = 's',
  wrap,
  spread,
  style,
  ...rest
}: Props & { wrap?: boolean; spread?: boolean }): ReactElement {
  return (
    <Column {...rest} gap={gap} style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]} />
  );
}

/** Equal columns that fall under each other when they get too narrow. */
export function SideBySide({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row wrap gap="m" style={styles.pair}>
      {Children.map(children, (child) => child && <View style={styles.half}>{child}</View>)}
    </Row>
  );
}
