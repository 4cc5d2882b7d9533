import { t } from '@lingui/core/macro';
import { CLOTH, EYES, HAIR } from '@/components/drawings/looks';
import { usualName } from '@/domain/orders/form';
import { newOrder } from '@/domain/records';
import type { Category } from '@/domain/types';
import type { SampleKit } from './kit';

const LOOK = { hair: HAIR.honey, eyes: EYES.violet, cloth: CLOTH.navy, style: 1 };

const PRICES: [Category, number][] = [
  ['doll', 420],
  ['wig', 30],
  ['eyeball', 20],
  ['clothes', 95],
  ['shoes', 35],
];

/** Five pieces on one invoice, for a little less than their prices. */
export function addFullSet(kit: SampleKit, store: string): void {
  const name = t`Stella`;
  const lines = PRICES.map(([category, price]) => {
    kit.item(usualName(name, category), category, LOOK, {});
    return { itemId: kit.items.at(-1)!.id, price: kit.price(price), deliveredAt: null };
  });
  const payments = [kit.paid('deposit', 160, -35), kit.due('final', 380, 70)];
  kit.orders.push(
    newOrder({ ...kit.order(store, -35, payments, { expectedDelivery: kit.day(110) }), name, lines }),
  );
}
