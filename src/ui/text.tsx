import type { ReactElement } from 'react';
import { Platform, Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native';
import { makeStyles } from './theme';
import { HEADING_FONT, type Palette, type Tint } from './tokens';

// Phones scale text by themselves; a browser's text size setting reaches only rem.
const scalable = (points: number) =>
  Platform.OS === 'web' ? (`${points / 16}rem` as unknown as number) : points;

export const textSize = (size: number, line: number): TextStyle => ({
  fontSize: scalable(size),
  lineHeight: scalable(line),
});

const SERIF = {
  fontFamily: Platform.select({ web: `${HEADING_FONT}, Georgia, serif`, default: HEADING_FONT }),
};

const VARIANTS = StyleSheet.create({
  display: { ...SERIF, ...textSize(34, 42) },
  title: { ...SERIF, ...textSize(28, 36) },
  heading: { ...SERIF, ...textSize(19, 26) },
  body: textSize(16, 22),
  strong: { ...textSize(16, 22), fontWeight: '600' },
  small: textSize(14, 19),
  label: { ...textSize(14, 19), fontWeight: '600' },
  caption: { ...textSize(12, 16), fontWeight: '600' },
});

export type Tone = Tint | 'text' | 'muted' | 'page' | 'onAccent';

export const inkOf = (palette: Palette, tone: Tone): string =>
  tone === 'text' || tone === 'muted' || tone === 'page' || tone === 'onAccent'
    ? palette[tone]
    : palette.tints[tone].ink;

const useTones = makeStyles((palette) => {
  const tones = [...Object.keys(palette.tints), 'text', 'muted', 'page', 'onAccent'] as Tone[];
  return Object.fromEntries(tones.map((tone) => [tone, { color: inkOf(palette, tone) }]));
});

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  /** Makes the text a heading for screen readers. A screen has one of level 1. */
  level?: 1 | 2 | 3;
}

export function Text({ variant = 'body', tone = 'text', level, style, ...rest }: Props): ReactElement {
  const tones = useTones();
  const heading = level && ({ role: 'heading', 'aria-level': level } as const);
  return <NativeText {...heading} {...rest} style={[VARIANTS[variant], tones[tone], style]} />;
}
