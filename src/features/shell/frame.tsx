import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { WhenWhole } from '@/components/when-whole';
import { useJournal, useServices } from '@/state/services';
import { SnapshotProvider, useSelected } from '@/state/snapshot';
import { useArrowKeys } from '@/ui/arrow-keys';
import { useIsWide } from '@/ui/room';
import { Overlays } from '@/ui/sheet';
import { makeStyles, ThemeProvider, usePalette } from '@/ui/theme';
import { dismissToast } from '@/ui/toast';
import { SideRail } from './navigation';
import { screenLayoutWith } from './screen-layout';
import { JournalUpkeep } from './upkeep';

const screenLayout = screenLayoutWith('(tabs)');

function Screens({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const isDark = usePalette().scheme === 'dark';
  const { top, left, right } = useSafeAreaInsets();
  const isWide = useIsWide();
  const { isSample } = useServices();
  return (
    <View style={[styles.app, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <WhenWhole>
        <SnapshotProvider>{children}</SnapshotProvider>
      </WhenWhole>
      <View style={styles.beside}>
        {isWide && <SideRail />}
        <View style={styles.app}>
          <Stack
            key={String(isSample)}
            screenLayout={screenLayout}
            screenOptions={{ headerShown: false, contentStyle: styles.app }}
          />
        </View>
      </View>
      <Overlays />
    </View>
  );
}

/** A new language mounts everything afresh, so that no old word stays on a screen or in a reminder. */
export function Frame({ language, children }: { language: string; children: ReactNode }): ReactElement {
  const journal = useJournal();
  // A message, and the Undo that it offers, goes with its journal.
  useLayoutEffect(() => dismissToast, [journal]);
  const theme = useSelected(journal, ({ settings }) => settings.theme);
  useArrowKeys();
  return (
    <ThemeProvider theme={theme}>
      <Screens key={language}>{children}</Screens>
      <JournalUpkeep />
    </ThemeProvider>
  );
}

const useStyles = makeStyles((palette) => ({
  app: { flex: 1, backgroundColor: palette.page },
  beside: { flex: 1, flexDirection: 'row' },
}));
