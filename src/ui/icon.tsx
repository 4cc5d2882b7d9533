import type { LucideIcon } from 'lucide-react-native';
import { memo, type FunctionComponent } from 'react';
import { inkOf, type Tone } from './text';
import { usePalette } from './theme';

/** One icon, imported by itself: `import Plus from 'lucide-react-native/icons/plus'`. */
export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  tone?: Tone;
  size?: number;
}

export const Icon: FunctionComponent<Props> = memo(function Icon({
  glyph: Drawing,
  tone = 'text',
  size = 20,
}) {
  return <Drawing aria-hidden color={inkOf(usePalette(), tone)} size={size} style={{ flexShrink: 0 }} />;
});
