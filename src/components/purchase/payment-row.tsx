import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useReminderNote } from '../reminder-note';
import { daysBetween, formatDay, isDay } from '@/domain/days';
import { instalmentTitle, isAmount } from '@/domain/payments/instalments';
import type { Day, Instalment, Purchase } from '@/domain/types';
import { useMoney } from '@/state/snapshot';
import { useToday } from '@/state/today';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { Tick } from '@/ui/toggles';
import { radius, space, TARGET } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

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
  onTick: () => void;
  onOpen: () => void;
}

export function PaymentRow({ purchase, instalment, error, onTick, onOpen }: Props): ReactElement {
  const money = useMoney();
  const reminder = useReminderNote()(instalment);
  const date = describeDate(instalment, useToday());
  const payment = instalmentTitle(purchase, instalment);
  const { amount } = instalment;
  const isPaid = instalment.paidAt !== null;
  const when = error ?? (date.text || (reminder ? '' : t`No date yet`));
  return (
    <Row gap="none" role="listitem" aria-label={payment}>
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
            <Text variant="strong">{payment}</Text>
            {isAmount(amount) ? (
              <Text variant="strong">{money(amount)}</Text>
            ) : (
              <Text variant="small" tone="muted">{t`Not known yet`}</Text>
            )}
          </Row>
          <Text variant="small" tone="muted">
            <Text variant="small" tone={error || date.isLate ? 'red' : 'muted'}>
              {when}
            </Text>
            {when && reminder ? ' · ' : ''}
            {reminder}
          </Text>
        </Column>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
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
});
