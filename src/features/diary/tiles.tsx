import { createContext, use, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { PORTRAIT } from '@/components/photos/cover';
import { Text, type Tone } from '@/ui/text';
import { useTextScale } from '@/ui/text-scale';
import { radius, space } from '@/ui/tokens';
import { Touchable, type TouchableProps } from '@/ui/touchable';

/** More than this are a tap away. */
export const MAX_TILES = 12;

const USUAL_WIDTH = 96;
const PART_SHOWN = 0.4;

/** The width nearest to `usual` at which the strip's edge cuts through a tile, which shows that it scrolls. */
function tileWidthIn(strip: number, usual: number): number {
  const room = strip - space.l;
  const whole = Math.round(room / (usual + space.s) - PART_SHOWN);
  return whole < 2 ? usual : (room - whole * space.s) / (whole + PART_SHOWN);
}

const TileWidth = createContext(USUAL_WIDTH);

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
    <View style={[styles.tile, { width: use(TileWidth) }]}>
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
  const [width, setWidth] = useState(0);
  const tileWidth = tileWidthIn(width, USUAL_WIDTH * useTextScale());
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View role="group" aria-label={label} style={styles.tiles}>
        <TileWidth value={tileWidth}>{children}</TileWidth>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -space.l },
  tiles: { flexDirection: 'row', gap: space.s, paddingHorizontal: space.l, paddingVertical: space.xs },
  tile: { justifyContent: 'space-between', gap: space.xs },
  link: { borderRadius: radius.s },
  picture: { aspectRatio: PORTRAIT, marginBottom: space.xs, borderRadius: radius.m, overflow: 'hidden' },
});
