import { Tabs } from 'expo-router/js-tabs';
import { startTransition, useEffect, useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isSearchReady } from '@/state/search';
import { useJournal } from '@/state/services';
import { useSelected } from '@/state/snapshot';
import { useIsWide } from '@/ui/room';
import { LARGE_JOURNAL } from './first-screen';
import { TabBar } from './navigation';
import { screenLayoutWith } from './screen-layout';

const screenLayout = screenLayoutWith('index');

const OTHER_TABS = ['waiting', 'characters', 'settings', 'finance', 'journal'];
const PAUSE_MS = 200;

/** A large journal's tabs are drawn out of sight, one at a time. Not on a phone, where that would stall the Gallery. */
function useTabsDrawnAhead(): string[] {
  const isLarge = useSelected(useJournal(), ({ items }) => items.length >= LARGE_JOURNAL);
  const [count, setCount] = useState(0);
  useEffect(() => {
    if (Platform.OS !== 'web' || !isLarge || count === OTHER_TABS.length) return;
    const timer = setInterval(() => isSearchReady() && startTransition(() => setCount(count + 1)), PAUSE_MS);
    return () => clearInterval(timer);
  }, [isLarge, count]);
  return OTHER_TABS.slice(0, count);
}

export function TabsLayout(): ReactElement {
  const isWide = useIsWide();
  const { bottom } = useSafeAreaInsets();
  const ahead = useTabsDrawnAhead();
  return (
    <Tabs
      backBehavior="history"
      screenLayout={screenLayout}
      screenOptions={({ route }) => ({ headerShown: false, lazy: !ahead.includes(route.name) })}
      tabBar={() => (isWide ? <View style={{ paddingBottom: bottom }} /> : <TabBar />)}
    />
  );
}
