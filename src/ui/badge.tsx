import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './text';
import { usePalette } from './theme';
import { radius, space, type Tint } from './tokens';

export function Badge({ label, tint }: { label: string; tint: Tint }): ReactElement {
  const backgroundColor = usePalette().tints[tint].ground;
  return (
    <Text variant="caption" tone={tint} style={[styles.badge, { backgroundColor }]}>
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: space.s,
    paddingVertical: 3,
    borderRadius: radius.m,
    overflow: 'hidden',
  },
});
