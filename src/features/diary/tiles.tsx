import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { PORTRAIT } from '@/components/photos/cover';
import { Text, type Tone } from '@/ui/text';
import { textWidth } from '@/ui/text-scale';
import { radius, space } from '@/ui/tokens';
import { Touchable, type TouchableProps } from '@/ui/touchable';

/** More than this are a tap away. */
export const MOST_TILES = 12;

interface Props extends TouchableProps {
  picture: ReactNode;
  title?: string;
  /** Captions. */
  children?: ReactNode;
  /** A control of its own, under the tile. */
  action?: ReactNode;
}

export function Tile({ picture, title, children, action, ...touchable }: Props): ReactElement {
  return (
    <View style={styles.tile}>
      <Touchable role="link" {...touchable} style={styles.link}>
        <View style={styles.picture}>{picture}</View>
        {title && (
          <Text variant="small" numberOfLines={2}>
            {title}
          </Text>
        )}
        {children}
      </Touchable>
      {action}
    </View>
  );
}

export function Caption({ text, tone = 'muted' }: { text?: string; tone?: Tone }): ReactNode {
  return text ? (
    <Text variant="caption" tone={tone} numberOfLines={2}>
      {text}
    </Text>
  ) : null;
}

/** Tiles in a line that scrolls out to the edges of its card or screen. */
export function TileStrip({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled" style={styles.strip}>
      <View role="group" aria-label={label} style={styles.tiles}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -space.l },
  tiles: { flexDirection: 'row', gap: space.s, paddingHorizontal: space.l, paddingVertical: space.xs },
  tile: { width: textWidth(96), justifyContent: 'space-between', gap: space.xs },
  link: { borderRadius: radius.s },
  picture: { aspectRatio: PORTRAIT, marginBottom: space.xs, borderRadius: radius.m, overflow: 'hidden' },
});
