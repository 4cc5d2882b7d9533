import {
  newCreation,
  newInstalment,
  newItem,
  newMakeupSession,
  newPurchase,
  newSale,
} from '@/domain/records';
import type {
  Cents,
  Instalment,
  Item,
  MakeupSession,
  PaymentStatus,
  Purchase,
  Sale,
  Status,
} from '@/domain/types';
import type { ReminderKind } from '@/domain/waiting/reminders';
import worked from './money-examples.json';

interface WrittenItem {
  name: string;
  purchase: Partial<Purchase> | null;
  instalments: Omit<Instalment, 'id' | 'addedToTotal'>[];
  makeup: Partial<MakeupSession>[];
  sale: Partial<Sale> | null;
  materialsCost: Cents;
  deletedAt?: string;
}

interface WrittenExample {
  title: string;
  /** Local time, as "2027-03-10 12:00". */
  now: string;
  leadDays: 0 | 1 | 3 | 7;
  kindsOff: ReminderKind[];
  items: WrittenItem[];
  expected: {
    items: {
      name: string;
      status: Status;
      paymentStatus: PaymentStatus | null;
      waitingDays: { purchase: number | null; makeup: number[] };
    }[];
    finance: Record<string, Cents>;
    beside: Record<string, Cents>;
    due: Record<string, Cents>;
    reminders: { kind: ReminderKind; at: string; amount: Cents | null }[];
  };
}

function itemFrom({
  name,
  purchase,
  instalments,
  makeup,
  sale,
  materialsCost,
  deletedAt,
}: WrittenItem): Item {
  return newItem({
    name,
    purchase:
      purchase &&
      newPurchase({ ...purchase, instalments: instalments.map((row) => newInstalment(row.kind, row)) }),
    makeup: makeup.map((session) => newMakeupSession(session)),
    sale: sale && newSale(sale),
    creation: materialsCost ? newCreation({ materialsCost }) : null,
    deletedAt: deletedAt ? new Date(deletedAt).toISOString() : null,
  });
}

/** Worked cases of money, status and reminders, with real items. */
export const moneyExamples = (worked.examples as unknown as WrittenExample[]).map((example) => ({
  ...example,
  now: new Date(example.now.replace(' ', 'T')),
  today: example.now.slice(0, 10),
  items: example.items.map(itemFrom),
}));
