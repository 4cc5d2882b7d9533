import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { daysBetween, formatDay, isDay } from '@/domain/days';
import { instalmentTitle } from '@/domain/payments/instalments';
import type { Day, Instalment, Purchase } from '@/domain/types';
import { useToday } from '@/state/today';
import { useErrorMark } from '@/ui/error-scroll';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { textWidth } from '@/ui/text-scale';
import { Tick } from '@/ui/toggles';
import { radius, space, TARGET } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { useAmounts } from '../payments/use-amounts';

function describeDate({ paidAt, dueDate }: Instalment, today: Day): { text: string; isLate?: boolean } {
  if (paidAt !== null) {
    const date = formatDay(paidAt, today);
    return { text: isDay(paidAt) ? t`Paid ${date}` : t`Paid, date unknown` };
  }
  if (dueDate === null || !isDay(dueDate)) return { text: '' };
  const date = formatDay(dueDate, today);
  const days = daysBetween(dueDate, today);
  if (days <= 0) return { text: days === 0 ? t`Due today` : t`Due ${date}` };
  return {
    text: plural(days, { one: `Due ${date}, # day late`, other: `Due ${date}, # days late` }),
    isLate: true,
  };
}

interface Props {
  purchase: Purchase;
  instalment: Instalment;
  error?: string;
  /** Why it no longer counts, if it does not. */
  stopped?: string;
  reminder: string | null;
  onTick: () => unknown;
  onOpen: () => void;
}

export function PaymentRow({
  purchase,
  instalment,
  error,
  stopped,
  reminder,
  onTick,
  onOpen,
}: Props): ReactElement {
  const amounts = useAmounts(purchase);
  const today = useToday();
  const date = stopped ? { text: stopped } : describeDate(instalment, today);
  const tone = stopped ? 'muted' : 'text';
  const payment = instalmentTitle(purchase, instalment);
  const [own, foreign] = [amounts.of(instalment), amounts.foreignOf(instalment)];
  const amount = own ?? foreign;
  const isPaid = instalment.paidAt !== null;
  const when = error ?? (date.text || (reminder ? '' : t`No date yet`));
  return (
    <View
      ref={useErrorMark(error)}
      collapsable={false}
      role="listitem"
      aria-label={payment}
      style={styles.row}
    >
      <Touchable
        role="checkbox"
        aria-checked={isPaid}
        aria-label={t`${payment} paid`}
        onPress={onTick}
        style={styles.tick}
      >
        <Tick task checked={isPaid} />
      </Touchable>
      <Touchable accessibilityHint={t`Opens this payment to edit it`} onPress={onOpen} style={styles.body}>
        <Column gap="none">
          <Row spread wrap style={styles.line}>
            <Text variant="strong" tone={tone}>
              {payment}
            </Text>
            {amount ? (
              <Text variant="strong" tone={tone}>
                {amount}
              </Text>
            ) : (
              <Text variant="small" tone="muted">{t`Not known yet`}</Text>
            )}
          </Row>
          <Row wrap style={styles.notes}>
            <Text variant="small" tone="muted" style={styles.when}>
              <Text variant="small" tone={error || date.isLate ? 'red' : 'muted'}>
                {when}
              </Text>
              {when && reminder ? ' · ' : ''}
              {reminder}
            </Text>
            {own && foreign && (
              <Text variant="small" tone="muted">
                {foreign}
              </Text>
            )}
          </Row>
        </Column>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  // The circle lines up with the card's text, and its target reaches into the margin.
  tick: {
    width: TARGET,
    minHeight: TARGET,
    marginLeft: -space.s,
    marginRight: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  body: {
    flex: 1,
    minHeight: TARGET,
    justifyContent: 'center',
    paddingVertical: space.xs,
    borderRadius: radius.s,
  },
  line: { rowGap: 0 },
  notes: { alignItems: 'flex-start', rowGap: 0 },
  when: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(120) },
});
