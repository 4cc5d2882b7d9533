import { boughtShareOf, purchaseOf } from '../orders/shares';
import { isForeign } from '../payments/foreign';
import { barePriceOf } from '../payments/instalments';
import { withPreset } from '../payments/presets';
import { newItem, newPurchase } from '../records';
import type { Cents, Day, Item, Purchase } from '../types';
import { paymentStatusOf } from './status';

/** Another of what is here and paid for is here and paid for. Anything else is ordered today. */
function purchaseLike(original: Purchase, price: Cents | null, today: Day): Purchase {
  const { store, instalments, deliveredAt } = original;
  const purchase = newPurchase({ store, totalPrice: price, orderDate: today });
  const isOwing =
    paymentStatusOf(original) !== 'paid' && (instalments.length > 0 || original.manualStatus !== null);
  return deliveredAt === null || isOwing ? purchase : withPreset(purchase, 'owned', today);
}

/** Another of the same thing: what it is and where it is sold, without this one's history. */
export function duplicateOf(item: Item, today: Day): Item {
  const { name, category, photoIds, focuses, tags, notes, details, wish, creation } = item;
  const bought = purchaseOf(item);
  const share = boughtShareOf(item);
  const listed = share && !isForeign(share.bill.purchase) ? share.line.price : null;
  return newItem({
    name,
    category,
    photoIds,
    focuses,
    tags,
    notes,
    details: details && { ...details, edition: '', condition: '', flaws: '' },
    wish: wish && { ...wish, closesAt: null },
    purchase: bought && purchaseLike(bought, share ? (listed ?? share.amount) : barePriceOf(bought), today),
    creation: creation && { ...creation, startedAt: null, finishedAt: null },
  });
}
