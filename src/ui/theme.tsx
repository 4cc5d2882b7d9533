import { createContext, use, useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { memoize } from '@/domain/memoize';
import { applyColorScheme } from '@/platform/page';
import { DARK, LIGHT, type Palette } from './tokens';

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
