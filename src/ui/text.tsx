import type { ReactElement } from 'react';
import { Platform, Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native';
import { scalable } from './text-scale';
import { makeStyles } from './theme';
import { HEADING_FONT, type Palette, type Tint } from './tokens';

export const textSize = (size: number, line: number, most?: number): TextStyle => ({
  fontSize: scalable(size, most),
  lineHeight: scalable(line, most),
});

// Fraunces has no Chinese or Japanese: those headings are set in the system's own semibold.
const SERIF = Platform.select<TextStyle>({
  web: {
    fontFamily: `${HEADING_FONT}, Georgia, sans-serif`,
    fontWeight: '600',
    fontSynthesis: 'none',
  } as TextStyle,
  default: { fontFamily: HEADING_FONT },
});

/**
 * Text that is large already grows less, as the systems' own titles do, so that its words stay whole.
 * So does text that never scrolls away, which would leave no room for the page.
 */
const MAX_GROWTH: Record<string, number> = {
  display: 1.3,
  title: 1.5,
  heading: 1.75,
  subtitle: 1.5,
  strip: 1.5,
};

const VARIANTS = StyleSheet.create({
  display: { ...SERIF, ...textSize(34, 42, MAX_GROWTH.display) },
  title: { ...SERIF, ...textSize(28, 36, MAX_GROWTH.title) },
  heading: { ...SERIF, ...textSize(19, 26, MAX_GROWTH.heading) },
  subtitle: textSize(14, 19, MAX_GROWTH.subtitle),
  strip: { ...textSize(12, 16, MAX_GROWTH.strip), fontWeight: '600' },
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
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_GROWTH[variant]}
      {...heading}
      {...rest}
      style={[VARIANTS[variant], tones[tone], style]}
    />
  );
}
