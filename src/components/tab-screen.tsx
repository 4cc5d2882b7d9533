import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import Gear from 'lucide-react-native/icons/settings';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { IconButton } from '@/ui/button';
import { useIsWide } from '@/ui/room';
import { Screen } from '@/ui/screen';
import { space } from '@/ui/tokens';

/** The way to Settings, where there is no rail to hold it. */
export function SettingsGear({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  if (useIsWide()) return null;
  return (
    <IconButton
      role="link"
      label={t`Settings`}
      icon={Gear}
      style={style}
      onPress={() => router.navigate('/settings')}
    />
  );
}

export function TabScreen({ actions, ...screen }: ComponentProps<typeof Screen>): ReactElement {
  return (
    <Screen
      {...screen}
      actions={
        <>
          {actions}
          <SettingsGear style={styles.gear} />
        </>
      }
    />
  );
}

// In the same place as in the Gallery's bar.
const styles = StyleSheet.create({ gear: { marginLeft: -space.xs, marginRight: -space.m } });
