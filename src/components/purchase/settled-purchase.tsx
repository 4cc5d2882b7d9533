import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { isSettled, paymentStatusOf } from '@/domain/items/status';
import { MODULE_LABELS, PAYMENT_STATUS_LABELS } from '@/domain/labels';
import { spentOn, type Bill } from '@/domain/payments/bill';
import { dotted } from '@/domain/text';
import { useMoney } from '@/state/money';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Column } from '@/ui/layout';
import { useRoom } from '@/ui/room';
import { Text } from '@/ui/text';
import { textWidth } from '@/ui/text-scale';
import { radius, space, TARGET } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

const ROOM_FOR_STORE = 390;

/** One line, which unfolds to the whole purchase. */
export function SettledPurchase({ bill, children }: { bill: Bill; children: ReactNode }): ReactElement {
  const money = useMoney();
  const [isOpen, setOpen] = useState(false);
  // An undo or a sync may unsettle it, and what is owed is never folded away.
  if (!isOpen && !isSettled(bill)) setOpen(true);
  const hasRoom = useRoom() >= ROOM_FOR_STORE;
  const spent = spentOn(bill);
  const title = MODULE_LABELS.purchase();
  const summary = [
    spent !== null && money(spent),
    PAYMENT_STATUS_LABELS[paymentStatusOf(bill.purchase)](),
    hasRoom && bill.purchase.store,
  ];
  return (
    <Card tight style={styles.card}>
      <Column gap="xs" role="group" aria-label={title}>
        <Touchable aria-expanded={isOpen} style={styles.line} onPress={() => setOpen(!isOpen)}>
          <Text variant="heading">{title}</Text>
          <Text variant="small" tone="muted" style={styles.summary}>
            {!isOpen && dotted(...summary)}
          </Text>
          <Icon glyph={isOpen ? ChevronUp : ChevronDown} tone="muted" size={18} />
        </Touchable>
        {isOpen && <Column style={styles.whole}>{children}</Column>}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: space.s,
    minHeight: TARGET,
    borderRadius: radius.s,
  },
  summary: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(104), textAlign: 'right' },
  whole: { paddingBottom: space.m },
});
