import { plural, t } from '@lingui/core/macro';
import type { ReactElement, ReactNode } from 'react';
import { ItemRow } from '@/components/item-row';
import { ArrivedButton } from '@/components/payments/arrived-button';
import { BillRow } from '@/components/payments/bill-row';
import { MakeupReturnButton } from '@/components/payments/makeup-return-button';
import { PayButton } from '@/components/payments/pay-button';
import { useAmounts } from '@/components/payments/use-amounts';
import { daysBetween, formatDay, isKnown } from '@/domain/days';
import { keyOfDue, type Due } from '@/domain/finance/due';
import type { Bill } from '@/domain/payments/bill';
import { instalmentTitle } from '@/domain/payments/instalments';
import { dotted } from '@/domain/text';
import type { Day, Item, Purchase } from '@/domain/types';
import { describeDelays } from '@/domain/waiting/promises';
import { urgencyOf, type Visit } from '@/domain/waiting/waiting';
import { describeMakeupWait, purchaseWait } from '@/domain/waiting/waits';
import { useToday } from '@/state/today';
import { Text, type Tone } from '@/ui/text';

export type WaitingEntry = Due | Bill | Visit;

export function keyOf(entry: WaitingEntry): string {
  if ('session' in entry) return `${entry.item.id}.${entry.session.id}`;
  return 'instalment' in entry ? keyOfDue(entry) : entry.id;
}

export function WaitingRow({ entry }: { entry: WaitingEntry }): ReactElement {
  if ('instalment' in entry) return <PaymentRow {...entry} />;
  return 'session' in entry ? <VisitRow {...entry} /> : <OrderRow bill={entry} />;
}

type Words = (string | null)[];

interface LinesProps {
  of: Item | Bill;
  what: Words;
  when: Words;
  tone: Tone;
  action: ReactNode;
}

function Line({ words, tone }: { words: Words; tone: Tone }): ReactElement | null {
  const text = dotted(...words);
  if (!text) return null;
  return (
    <Text variant="small" tone={tone}>
      {text}
    </Text>
  );
}

function TwoLineRow({ of, what, when, tone, action }: LinesProps): ReactElement {
  const detail = (
    <>
      <Line words={what} tone="text" />
      <Line words={when} tone={tone} />
    </>
  );
  const row = { detail, action };
  return 'order' in of ? <BillRow bill={of} {...row} /> : <ItemRow item={of} {...row} />;
}

/** "2 days late · 8 Mar", "Due in 5 days · 15 Mar" or "No date". */
function describeDueDate(dueDate: Day | null, today: Day): string {
  if (dueDate === null) return t`No date`;
  const daysLeft = daysBetween(today, dueDate);
  const daysLate = -daysLeft;
  const count =
    daysLeft < 0
      ? plural(daysLate, { one: '# day late', other: '# days late' })
      : plural(daysLeft, { 0: 'Due today', 1: 'Due tomorrow', other: 'Due in # days' });
  return `${count} · ${formatDay(dueDate, today)}`;
}

function describeWait(purchase: Purchase, today: Day): string | null {
  const days = purchase.deliveredAt === null ? purchaseWait(purchase, today) : null;
  if (days === null) return null;
  return purchase.orderDate === today
    ? t`Ordered today`
    : plural(days, { one: 'Waiting # day', other: 'Waiting # days' });
}

function describeShipping({ shippedAt }: Purchase, today: Day): string | null {
  if (!isKnown(shippedAt)) return shippedAt && t`Shipped`;
  const day = formatDay(shippedAt, today);
  return t`Shipped ${day}`;
}

function expectation(expected: Day | null, today: Day): { words: string | null; tone: Tone } {
  if (expected === null) return { words: null, tone: 'muted' };
  const day = formatDay(expected, today);
  return expected < today
    ? { words: t`Was expected ${day}`, tone: 'amber' }
    : { words: t`Expected ${day}`, tone: 'muted' };
}

const URGENCY_TONES = { overdue: 'red', thisWeek: 'amber', none: 'muted' } as const;

function PaymentRow({ bill, instalment }: Due): ReactElement {
  const today = useToday();
  const { purchase } = bill;
  const amounts = useAmounts(purchase);
  const foreign = amounts.foreignOf(instalment);
  const { dueDate } = instalment;
  const title = purchase.instalments.includes(instalment)
    ? instalmentTitle(purchase, instalment)
    : t`Not yet scheduled`;
  return (
    <TwoLineRow
      of={bill}
      what={[title, [foreign, amounts.of(instalment)].filter(Boolean).join(' ') || t`Not known yet`]}
      when={[describeDueDate(dueDate, today), dueDate ? null : describeWait(purchase, today)]}
      tone={URGENCY_TONES[urgencyOf(today)(dueDate)]}
      action={<PayButton bill={bill} instalment={instalment} />}
    />
  );
}

function OrderRow({ bill }: { bill: Bill }): ReactElement {
  const { purchase } = bill;
  const today = useToday();
  const { words, tone } = expectation(purchase.expectedDelivery, today);
  return (
    <TwoLineRow
      of={bill}
      what={[describeWait(purchase, today) ?? t`Order date not known`, describeShipping(purchase, today)]}
      when={[words ?? purchase.store, describeDelays(purchase, today)]}
      tone={tone}
      action={<ArrivedButton bill={bill} />}
    />
  );
}

function VisitRow({ item, session }: Visit): ReactElement {
  const today = useToday();
  const { words, tone } = expectation(session.expectedReturn, today);
  return (
    <TwoLineRow
      of={item}
      what={[describeMakeupWait(session, today), session.artist]}
      when={[words]}
      tone={tone}
      action={<MakeupReturnButton compact item={item} session={session} />}
    />
  );
}
