import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { useFonts } from 'expo-font';
import { SplashScreen } from 'expo-router';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useSession } from '@/state/services';
import { KeyboardProvider } from '@/ui/keyboard';
import { ThemeProvider } from '@/ui/theme';
import { HEADING_FONT } from '@/ui/tokens';
import { Frame } from './frame';
import { useLanguage } from './language';
import { OpeningNotice } from './notices';

void SplashScreen.preventAutoHideAsync();

/** Opens the journal, then shows the app. The children stand above every screen, for as long as the app runs. */
export function Shell({ children }: { children: ReactNode }): ReactElement | null {
  const [fontLoaded, fontError] = useFonts({ [HEADING_FONT]: Fraunces_600SemiBold });
  const isOpen = useSession(({ own }) => own !== null);
  const problem = useSession(({ openingProblem }) => openingProblem);
  const language = useLanguage();
  // A browser swaps the font in when it arrives; a phone would not.
  const isReady = language !== null && (fontLoaded || fontError !== null || Platform.OS === 'web');

  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  if (!isOpen)
    return <ThemeProvider theme="system">{problem && <OpeningNotice problem={problem} />}</ThemeProvider>;
  return (
    <KeyboardProvider>
      <Frame language={language}>{children}</Frame>
    </KeyboardProvider>
  );
}
