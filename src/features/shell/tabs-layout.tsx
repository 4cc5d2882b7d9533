import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useIsWide } from '@/ui/theme';
import { TabBar } from './navigation';

export function TabsLayout(): ReactElement {
  const isWide = useIsWide();
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={() => !isWide && <TabBar />}
    />
  );
}
