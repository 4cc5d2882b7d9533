import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { balanceOf } from '@/domain/items/makeup';
import type { Item, MakeupSession } from '@/domain/types';
import { editItem } from '@/journal/edits';
import { useMoney } from '@/state/money';
import { useJournal } from '@/state/services';
import { useToday } from '@/state/today';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { announceUndo, attempt, offerUndo } from '../outcomes';

interface Props {
  item: Item;
  session: MakeupSession;
  /** For a row in a list. */
  compact?: boolean;
}

/** A session's next step: sent, then back, then the balance paid. Nothing once all are done. */
export function MakeupReturnButton({ item, session, compact }: Props): ReactElement | null {
  const journal = useJournal();
  const today = useToday();
  const { name } = item;
  const isOwing = balanceOf(session) > 0;
  const balance = useMoney()(balanceOf(session));

  const change = (values: Partial<MakeupSession>) =>
    editItem(journal, item.id, (latest) => ({
      ...latest,
      makeup: latest.makeup.map((other) => (other.id === session.id ? { ...other, ...values } : other)),
    }));
  const payBalance = () => change({ depositPaid: session.fee });

  async function comeBack() {
    const undoReturn = await change({ returnedAt: today });
    const title = t`“${name}” is back`;
    const message = t`${balance} of the artist’s fee is not marked as paid yet.`;
    const isPaid =
      isOwing && (await confirm({ title, message, action: t`Mark it paid`, refusal: t`Not yet` }));
    const undoPayment = isPaid ? await payBalance() : undefined;
    announceUndo(title, async () => {
      await undoPayment?.();
      await undoReturn();
    });
  }

  if (session.returnedAt !== null) {
    if (compact || !isOwing) return null;
    return (
      <Button
        snug
        label={t`Mark the remaining ${balance} paid`}
        onPress={() => offerUndo(t`Makeup for “${name}” paid`, payBalance())}
      />
    );
  }
  if (session.sentAt !== null && session.sentAt > today) {
    const label = compact ? t`Sent` : t`Sent today`;
    return (
      <Button
        snug
        label={label}
        aria-label={t`Sent today: ${name}`}
        onPress={() => offerUndo(t`“${name}” is on its way to the artist`, change({ sentAt: today }))}
      />
    );
  }
  return (
    <Button
      snug
      label={compact ? t({ message: 'Back', context: 'home from the artist' }) : t`Back from the artist`}
      aria-label={t`Back from the artist: ${name}`}
      onPress={() => attempt(comeBack())}
    />
  );
}
