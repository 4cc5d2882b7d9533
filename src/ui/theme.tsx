import { createContext, use, useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { memoize } from '@/domain/memoize';
import { applyColorScheme } from '@/platform/page';
import { useTextScale } from './text-scale';
import { DARK, LIGHT, RAIL_WIDTH, type Palette } from './tokens';

const PaletteContext = createContext(LIGHT);

interface Props {
  theme: Palette['scheme'] | 'system';
  children: ReactNode;
}

export function ThemeProvider({ theme, children }: Props): ReactElement {
  const system = useColorScheme();
  const palette = (theme === 'system' ? system : theme) === 'dark' ? DARK : LIGHT;
  useEffect(() => applyColorScheme(theme, palette.page), [theme, palette]);
  return <PaletteContext value={palette}>{children}</PaletteContext>;
}

export function AlwaysDark({ children }: { children: ReactNode }): ReactElement {
  return <PaletteContext value={DARK}>{children}</PaletteContext>;
}

export const usePalette = (): Palette => use(PaletteContext);

/** Makes a hook that gives the styles for the present theme. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
): () => Styles {
  const stylesFor = memoize((palette: Palette) => StyleSheet.create(build(palette)));
  return function useStyles() {
    return stylesFor(usePalette());
  };
}

/** The window's width as text sees it: larger text leaves less room. */
export const useRoom = (): number => useWindowDimensions().width / useTextScale();

/** Whether there is room for the side rail. */
export const useIsWide = (): boolean => useRoom() >= 900;

/** The window's width beside the rail. */
export const usePageWidth = (): number => useWindowDimensions().width - (useIsWide() ? RAIL_WIDTH : 0);

const MIN_ROOM_FOR_TWO = 240;

/** How many things of a width fit side by side on a page. The defaults suit a grid of pictures. */
export function useColumnCount(leastWidth: number = 176, fewest: number = 2): number {
  const room = useRoom() - (useIsWide() ? RAIL_WIDTH : 0);
  return room < MIN_ROOM_FOR_TWO ? 1 : Math.max(fewest, Math.floor(room / leastWidth));
}
