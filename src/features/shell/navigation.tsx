import { t } from '@lingui/core/macro';
import { router, usePathname, useSegments } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Clock from 'lucide-react-native/icons/clock';
import Heart from 'lucide-react-native/icons/heart';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Settings from 'lucide-react-native/icons/settings';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { textWidth } from '@/ui/text-scale';
import { makeStyles } from '@/ui/theme';
import { useToastFloor } from '@/ui/toast';
import { radius, RAIL_WIDTH, space, TARGET } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

const TABS = [
  { path: '/', icon: LayoutGrid, label: () => t`Gallery` },
  { path: '/journal', icon: BookOpen, label: () => t`Journal` },
  { path: '/waiting', icon: Clock, label: () => t`Waiting` },
  { path: '/characters', icon: Heart, label: () => t`OC Album` },
  { path: '/finance', icon: ChartColumn, label: () => t`Finance` },
];

// Without a rail, each tab has a gear.
const RAIL_TABS = [...TABS, { path: '/settings', icon: Settings, label: () => t`Settings` }];

const useIsOnTab = () => useSegments()[0] === '(tabs)';

interface TabLinkProps {
  tab: (typeof TABS)[number];
  isHere: boolean;
  isOnTab: boolean;
  inRail: boolean;
}

const TabLink = memo(function TabLink({ tab: { path, icon, label }, isHere, isOnTab, inRail }: TabLinkProps) {
  const styles = useStyles();
  const tone = isHere ? 'accent' : 'muted';
  return (
    <Touchable
      role="link"
      aria-current={isHere ? 'page' : undefined}
      accessibilityState={{ selected: isHere }}
      style={inRail ? [styles.railTab, isHere && styles.here] : styles.barTab}
      onPress={() => (isOnTab ? router.navigate(path) : router.dismissTo(path))}
    >
      <View style={!inRail && [styles.pill, isHere && styles.here]}>
        <Icon glyph={icon} tone={tone} size={22} />
      </View>
      <Text
        variant={inRail ? 'strong' : 'caption'}
        tone={tone}
        maxFontSizeMultiplier={1.2}
        style={inRail ? styles.railLabel : styles.barLabel}
      >
        {label()}
      </Text>
    </Touchable>
  );
});

function TabLinks({ inRail = false }: { inRail?: boolean }): ReactElement[] {
  const here = usePathname();
  const isOnTab = useIsOnTab();
  return (inRail ? RAIL_TABS : TABS).map((tab) => (
    <TabLink key={tab.path} tab={tab} isHere={tab.path === here} isOnTab={isOnTab} inRail={inRail} />
  ));
}

const BAR_HEIGHT = 60;
const ADD_BUTTON_HEIGHT = 72;

export function TabBar(): ReactElement {
  const styles = useStyles();
  const hasAddButton = usePathname() === '/';
  useToastFloor(useIsOnTab() ? BAR_HEIGHT + (hasAddButton ? ADD_BUTTON_HEIGHT : 0) : 0);
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: useSafeAreaInsets().bottom }]}>
      <TabLinks />
    </View>
  );
}

export function SideRail(): ReactElement {
  const styles = useStyles();
  return (
    <View role="navigation" style={styles.rail}>
      <Text variant="heading" tone="accent" style={styles.name}>{t`Doll Journal`}</Text>
      <TabLinks inRail />
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  barTab: {
    flex: 1,
    maxWidth: 120,
    borderRadius: radius.m,
    outlineOffset: -2,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 6,
  },
  // Five labels share the narrowest screen, so they keep their size, as the system's tab bars do.
  barLabel: { fontSize: 11, lineHeight: 14, textAlign: 'center' },
  pill: { paddingHorizontal: space.l, paddingVertical: space.xs, borderRadius: radius.round },
  rail: {
    width: textWidth(RAIL_WIDTH),
    gap: space.xs,
    padding: space.m,
    borderRightWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  name: { paddingHorizontal: space.m, marginTop: space.m, marginBottom: space.l },
  railTab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: TARGET,
    paddingHorizontal: space.m,
    borderRadius: radius.m,
  },
  here: { backgroundColor: palette.tints.accent.ground },
  railLabel: { flexShrink: 1 },
}));
