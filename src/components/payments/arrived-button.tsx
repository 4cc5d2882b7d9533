import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { describeWait } from '@/domain/diary/events';
import { awaitedOn } from '@/domain/orders/arrival';
import type { Bill } from '@/domain/payments/bill';
import { isShippingToBeQuoted } from '@/domain/payments/instalments';
import type { Item } from '@/domain/types';
import { purchaseWait } from '@/domain/waiting/waits';
import { markArrived } from '@/journal/purchase-edits';
import { useJournal } from '@/state/services';
import { useToday } from '@/state/today';
import { Button, type ButtonKind } from '@/ui/button';
import { writeEntry } from '../links';
import { offerUndo } from '../outcomes';

interface Props {
  bill: Bill;
  /** One line of an order, which comes before the rest. */
  only?: Item;
  kind?: ButtonKind;
}

export function ArrivedButton({ bill, only, kind }: Props): ReactElement {
  const journal = useJournal();
  const today = useToday();
  const { name } = only ?? bill;
  const awaited = awaitedOn(bill);
  const ids = (only ? [only] : awaited).map(({ id }) => id);
  const dropsFee = ids.length === awaited.length && bill.purchase.instalments.some(isShippingToBeQuoted);
  const done = dropsFee ? t`“${name}” has arrived, with no shipping fee` : t`“${name}” has arrived`;
  const arrive = () =>
    offerUndo(done, markArrived(journal, ids, today, bill), {
      detail: describeWait(purchaseWait(only?.purchase ?? bill.purchase, today)) || t`Welcome home`,
      label: t`Add the first photos`,
      onPress: () => writeEntry({ items: ids.join() }),
    });
  return <Button snug kind={kind} label={t`Arrived`} aria-label={t`Arrived: ${name}`} onPress={arrive} />;
}
