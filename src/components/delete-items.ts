import { plural, t } from '@lingui/core/macro';
import { sharesOf } from '@/domain/orders/shares';
import type { Item } from '@/domain/types';
import { deleteItems } from '@/journal/edits';
import type { Journal } from '@/journal/journal';
import { DAYS_UNTIL_PURGE as days } from '@/journal/purge';
import { confirm } from '@/ui/confirm';
import { offerUndo } from './outcomes';

/** Answers whether the items were deleted. */
export async function confirmAndDelete(journal: Journal, items: readonly Item[]): Promise<boolean> {
  const count = items.length;
  const name = items[0]!.name;
  const ids = items.map(({ id }) => id);
  const leavesShare = items
    .flatMap(sharesOf)
    .some(({ bill }) => bill.shares.some(({ item }) => item && !ids.includes(item.id)));
  const agreed = await confirm({
    title: count === 1 ? t`Delete “${name}”?` : plural(count, { other: 'Delete # items?' }),
    message: leavesShare
      ? t`Deleted items wait ${days} days in “Recently deleted”. A share of an order stays in your figures until you edit the order.`
      : t`Deleted items leave your figures and reminders now, and wait ${days} days in “Recently deleted”.`,
    action: t`Delete`,
    destructive: true,
  });
  const done = count === 1 ? t`“${name}” deleted` : plural(count, { other: '# items deleted' });
  return agreed && offerUndo(done, deleteItems(journal, ids));
}
