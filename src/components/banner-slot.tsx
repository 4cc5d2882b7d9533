import { t } from '@lingui/core/macro';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { createContext, use, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { daysAfter } from '@/domain/days';
import type { Day } from '@/domain/types';
import { deviceValue } from '@/journal/device-state';
import { useToday } from '@/state/today';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { usePalette } from '@/ui/theme';
import { radius, space, TARGET } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { useDeviceValue } from './device-value';

/** The most urgent first. */
const TINTS = ['red', 'amber', 'blue', 'accent', 'neutral'] as const;

/** The day on which each banner that was put off may return. */
const PUT_OFF = deviceValue<Record<string, Day>>('bannersPutOff', {});

interface Offer {
  /** Names what is said. Put into it whatever, on changing, should bring back a banner that was put off. */
  id: string;
  tint: (typeof TINTS)[number];
}

const Slot = createContext<{ offers: Offer[]; setOffers(change: (offers: Offer[]) => Offer[]): void } | null>(
  null,
);

/** Shows the most urgent of the `SlotBanner`s inside it, and no other. */
export function BannerSlot({ children }: { children: ReactNode }): ReactElement {
  const [offers, setOffers] = useState<Offer[]>([]);
  return <Slot value={{ offers, setOffers }}>{children}</Slot>;
}

function useHasSlot({ id, tint }: Offer, isOffered: boolean): boolean {
  const { offers, setOffers } = use(Slot)!;
  useLayoutEffect(() => {
    if (!isOffered) return;
    const offer = { id, tint };
    setOffers((others) => [...others, offer].sort((a, b) => TINTS.indexOf(a.tint) - TINTS.indexOf(b.tint)));
    return () => setOffers((all) => all.filter((other) => other !== offer));
  }, [id, tint, isOffered, setOffers]);
  return isOffered && offers[0]?.id === id;
}

interface Props extends Offer {
  /** Two short lines at most. */
  title: string;
  /** The word on its button. Without one, the whole banner is a link. */
  action?: string;
  onPress: () => void;
  putOffDays?: number;
}

export function SlotBanner({ title, action, onPress, putOffDays = 7, ...offer }: Props): ReactElement | null {
  const { id, tint } = offer;
  const backgroundColor = usePalette().tints[tint].ground;
  const today = useToday();
  const [stored, setPutOff] = useDeviceValue(PUT_OFF);
  const putOff = Object.fromEntries(Object.entries(stored).filter(([, until]) => until > today));
  if (!useHasSlot(offer, !(id in putOff))) return null;
  const words = (
    <Text variant={action ? 'small' : 'label'} tone={tint} style={styles.words}>
      {title}
    </Text>
  );
  return (
    <Row gap="xs" testID="banner" style={[styles.banner, { backgroundColor }]}>
      {action && <Row grow>{words}</Row>}
      <Touchable
        role={action ? 'button' : 'link'}
        style={[styles.target, action ? styles.action : styles.link]}
        onPress={onPress}
      >
        {action ? (
          <Text variant="label" tone="accent" style={styles.words}>
            {action}
          </Text>
        ) : (
          <>
            {words}
            <Icon glyph={ChevronRight} tone={tint} size={16} />
          </>
        )}
      </Touchable>
      <Touchable
        aria-label={t`Not now`}
        style={styles.target}
        onPress={() => setPutOff({ ...putOff, [id]: daysAfter(today, putOffDays) })}
      >
        <Icon glyph={X} tone={tint} size={18} />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingLeft: space.m, borderRadius: radius.m },
  words: { flexShrink: 1, paddingVertical: 3 },
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TARGET,
    minHeight: TARGET,
    borderRadius: radius.m,
  },
  action: { maxWidth: '45%' },
  link: { flex: 1, justifyContent: 'flex-start', gap: space.xs },
});
