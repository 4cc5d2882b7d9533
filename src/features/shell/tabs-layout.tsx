import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { wholeExceptFor } from '@/components/when-whole';
import { useIsWide } from '@/ui/theme';
import { TabBar } from './navigation';

const screenLayout = wholeExceptFor('index');

export function TabsLayout(): ReactElement {
  const isWide = useIsWide();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      backBehavior="history"
      screenLayout={screenLayout}
      screenOptions={{ headerShown: false }}
      tabBar={() => (isWide ? <View style={{ paddingBottom: bottom }} /> : <TabBar />)}
    />
  );
}
