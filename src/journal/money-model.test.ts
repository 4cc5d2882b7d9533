import fc from 'fast-check';
import { figuresOf, totalsOf } from '@/domain/finance/figures';
import { unpaidOf } from '@/domain/items/status';
import { formGrownFrom, newLine } from '@/domain/orders/form';
import { billsFor } from '@/domain/orders/shares';
import type { Bill } from '@/domain/payments/bill';
import { cancelled, reopened } from '@/domain/payments/endings';
import { readAsForeign, repriced } from '@/domain/payments/foreign';
import {
  changeInstalment,
  withInstalment,
  withoutInstalment,
  withPrice,
  withShopPrice,
} from '@/domain/payments/instalments';
import { balanced, choosePreset, guideFor, putRow } from '@/domain/payments/plan';
import { withPaid } from '@/domain/payments/row-edits';
import { newInstalment, newItem, newPurchase, newSale } from '@/domain/records';
import type { Instalment, Item, Purchase } from '@/domain/types';
import { openDevice } from '@test/device';
import { ForeignLedger, Ledger, STARTS, type Line, type Start } from '@test/ledger';
import { editItem, saveItem, saveRecord } from './edits';
import type { Journal } from './journal';
import { saveOrder } from './order-edits';
import { editPurchase, markArrived } from './purchase-edits';
import type { Undo } from './undo';

const TODAY = '2027-03-10';

const describeLine = ({ kind, amount, foreign, isPaid, isOnTop = false }: Line) =>
  [kind, amount, foreign, isPaid, isOnTop].join();
const describeRow = (row: Instalment) =>
  describeLine({
    ...row,
    foreign: row.foreignAmount,
    isPaid: row.paidAt !== null,
    isOnTop: row.addedToTotal,
  });

const YUAN = { foreignCurrency: 'CNY', rate: '0.128', homeCurrency: 'USD' };

function begun(start: Start, totalPrice: number, isForeign: boolean): Purchase {
  const plain = newPurchase({ totalPrice, orderDate: TODAY });
  const purchase = isForeign ? readAsForeign(plain, YUAN) : plain;
  if (start === 'byHand') return { ...purchase, manualStatus: 'paid' };
  const plan = choosePreset({ ...guideFor(purchase, TODAY), purchase }, start, TODAY);
  const typed =
    start === 'preorder'
      ? putRow(plan, { ...plan.purchase.instalments[0]!, [isForeign ? 'foreignAmount' : 'amount']: 50_00 })
      : plan;
  return balanced(typed, 1).purchase;
}

/** One purchase, kept both in a real journal and in the ledger. */
class Story {
  undo: { write: Undo; ledger: Ledger; records: object[] } | null = null;
  saveDraft: (() => Promise<void>) | null = null;

  constructor(
    readonly journal: Journal,
    readonly id: string,
    public ledger: Ledger,
  ) {}

  get item(): Item {
    return this.journal.snapshot.item(this.id)!;
  }

  get bill(): Bill {
    return billsFor(this.item)[0]!;
  }

  get purchase(): Purchase {
    return this.bill.purchase;
  }

  /** The item, and the others on its order once it has one. */
  get items(): Item[] {
    return this.bill.order?.lines.map(({ itemId }) => this.journal.snapshot.item(itemId)!) ?? [this.item];
  }

  get records(): object[] {
    return [...this.items, this.purchase].map((record) => ({ ...record, updatedAt: '' }));
  }

  async write(save: () => Promise<Undo>, inLedger: (ledger: Ledger) => void) {
    const before = { ledger: this.ledger.copy(), records: this.records };
    this.undo = { ...before, write: await save() };
    inLedger(this.ledger);
    if (this.ledger instanceof ForeignLedger) this.ledger.convert();
  }

  edit(change: (purchase: Purchase) => Purchase, inLedger: (ledger: Ledger) => void) {
    return this.write(() => editPurchase(this.journal, this.bill, change), inLedger);
  }

  /** The action, and a check that its opposite would give the purchase back. */
  reversibly(
    change: (purchase: Purchase) => Purchase,
    opposite: typeof change,
    inLedger: (ledger: Ledger) => void,
  ) {
    expect(opposite(change(this.purchase))).toEqual(this.purchase);
    return this.edit(change, inLedger);
  }

  /** An editor that is opened now, and saved after whatever comes next. */
  draft(change: (purchase: Purchase) => Purchase, inLedger: (ledger: Ledger) => void) {
    const base = this.item;
    const { order } = this.bill;
    const purchase = change(this.purchase);
    const save = () =>
      order
        ? saveRecord(this.journal, 'orders', { ...order, ...purchase }, order)
        : saveItem(this.journal, { ...base, purchase }, base);
    this.saveDraft = () => this.write(save, inLedger);
  }

  check() {
    const { spent, paid, markedPaid, outstanding, income } = totalsOf(this.items);
    expect(this.items.reduce((sum, item) => sum + figuresOf(item).spent, 0)).toBe(spent);
    expect({ spent, paid: paid + markedPaid, outstanding, income }).toEqual(this.ledger.figures());
    expect(unpaidOf(this.item)).toHaveLength(this.ledger.open().length);
    // The ledger moves no ticked amount unasked, so this holds the journal to the same.
    expect(this.purchase.instalments.map(describeRow).sort()).toEqual(
      this.ledger.rows.map(describeLine).sort(),
    );
  }
}

type Action = (story: Story, number: number) => unknown;

// Prices are whole tens and fees end in 7 cents, so that a corrected total is never the bare price by chance.
const priceFrom = (number: number) => (10 + number) * 10_00;
const feeFrom = (number: number) => number * 1_00 + 7;

const onRow =
  (act: (story: Story, row: Instalment, place: number, number: number) => unknown): Action =>
  (story, number) => {
    const row = story.purchase.instalments[number % story.purchase.instalments.length];
    const place = row && story.ledger.rows.map(describeLine).indexOf(describeRow(row));
    return row && act(story, row, place!, number);
  };

const addFee =
  (kind: 'shipping' | 'other', addedToTotal: boolean): Action =>
  (story, number) => {
    const fee = newInstalment(kind, { amount: feeFrom(number), addedToTotal });
    const add = (purchase: Purchase) => withInstalment(purchase, fee);
    const inLedger = (ledger: Ledger) => ledger.addFee(kind, fee.amount!, addedToTotal);
    const isOwnRow = kind === 'other' && story.purchase.instalments.length > 0;
    return isOwnRow
      ? story.reversibly(add, (purchase) => withoutInstalment(purchase, fee.id), inLedger)
      : story.edit(add, inLedger);
  };

const ACTIONS: Record<string, Action> = {
  tick: onRow((story, row, place) => {
    const untick = (purchase: Purchase) => changeInstalment(purchase, row.id, { paidAt: null });
    const tick = (purchase: Purchase) => withPaid(purchase, row, row, TODAY);
    const inLedger = (ledger: Ledger) => ledger.toggle(place);
    if (row.amount === null) return;
    return row.paidAt ? story.edit(untick, inLedger) : story.reversibly(tick, untick, inLedger);
  }),
  changeAmount: onRow((story, { id }, place, number) =>
    story.edit(
      (purchase) => changeInstalment(purchase, id, { amount: feeFrom(number) }),
      (ledger) => ledger.changeAmount(place, feeFrom(number)),
    ),
  ),
  remove: onRow((story, { id }, place) =>
    story.edit(
      (purchase) => withoutInstalment(purchase, id),
      (ledger) => ledger.rows.splice(place, 1),
    ),
  ),
  addShipping: addFee('shipping', true),
  addFee: addFee('other', true),
  addIncludedFee: addFee('other', false),
  correctPrice(story, number) {
    const [from, to] = [story.ledger.total(), priceFrom(number) + story.ledger.feesOnTop()];
    return story.reversibly(
      (purchase) => withPrice(purchase, to),
      (purchase) => withPrice(purchase, from),
      (ledger) => ledger.correctPrice(priceFrom(number)),
    );
  },
  refund(story, percent) {
    const refund = Math.floor((story.ledger.paid() * percent) / 100);
    return story.edit(
      (purchase) => ({ ...purchase, refund }),
      (ledger) => (ledger.refund = refund),
    );
  },
  cancelOrReopen(story, percent) {
    const refund = Math.floor((story.ledger.paid() * percent) / 100);
    return story.ledger.cancellation
      ? story.edit(reopened, (ledger) => ledger.reopen())
      : story.reversibly(
          (purchase) => cancelled(purchase, TODAY, refund),
          reopened,
          (ledger) => ledger.cancel(refund),
        );
  },
  arrive: (story) =>
    story.purchase.deliveredAt === null &&
    !story.ledger.isOver() &&
    story.write(
      () =>
        markArrived(
          story.journal,
          story.items.map(({ id }) => id),
          TODAY,
        ),
      (ledger) => ledger.arrive(),
    ),
  growIntoOrder(story, number) {
    if (story.ledger.isOrder) return;
    const base = formGrownFrom(story.item, story.purchase);
    const form = {
      ...base,
      lines: [base.lines[0]!, { ...newLine('wig'), price: feeFrom(number) }, newLine('shoes')],
    };
    story.saveDraft = null;
    return story.write(
      () => saveOrder(story.journal, form, base, story.id),
      (ledger) => (ledger.isOrder = true),
    );
  },
  sell(story, number) {
    const { purchase } = story;
    const sale =
      number % 5 === 0 ? null : newSale({ price: priceFrom(number), buyerTakesOver: number % 2 === 0 });
    return story
      .write(
        () => editItem(story.journal, story.id, (item) => ({ ...item, sale })),
        (ledger) => (ledger.sale = sale),
      )
      .then(() => expect(story.purchase).toEqual(purchase));
  },
  async undo(story) {
    if (!story.undo) return;
    const { write, ledger, records } = story.undo;
    await write();
    if (ledger.isOrder !== story.ledger.isOrder) story.saveDraft = null;
    Object.assign(story, { ledger, undo: null });
    expect(story.records).toEqual(records);
  },
  draftFee(story, number) {
    const fee = newInstalment('other', { amount: feeFrom(number), addedToTotal: true });
    if (story.purchase.instalments.length === 0) return;
    story.draft(
      (purchase) => withInstalment(purchase, fee),
      (ledger) => ledger.addFee('other', fee.amount!, true),
    );
  },
  draftPrice(story, number) {
    const price = priceFrom(number);
    if (story.ledger.price === price || story.ledger.rows.some(({ follows }) => follows)) return;
    const total = price + story.ledger.feesOnTop();
    story.draft(
      (purchase) => withPrice(purchase, total),
      (ledger) => (ledger.price = price),
    );
  },
  async saveDraft(story) {
    await story.saveDraft?.();
    story.saveDraft = null;
  },
};

const withRate = (number: number) => (purchase: Purchase) =>
  repriced({ ...purchase, rate: String((100 + number) / 1000) });
const rateInLedger = (number: number) => (ledger: Ledger) => ((ledger as ForeignLedger).rate = 100 + number);

const addForeignFee =
  (addedToTotal: boolean): Action =>
  (story, number) => {
    const foreign = feeFrom(number);
    const fee = newInstalment('other', { foreignAmount: foreign, addedToTotal });
    return story.reversibly(
      (purchase) => withInstalment(purchase, fee),
      (purchase) => withoutInstalment(purchase, fee.id),
      (ledger) =>
        ledger.rows.push({ kind: 'other', amount: null, foreign, isPaid: false, isOnTop: addedToTotal }),
    );
  };

/** Fees on top in the journal's own currency, such as customs, stay among them. */
const FOREIGN_ACTIONS: Record<string, Action> = {
  ...ACTIONS,
  tick: onRow((story, row, place, number) => {
    if (row.paidAt || row.foreignAmount === null) return ACTIONS.tick!(story, number);
    const amount = row.amount! + 1 + number;
    return story.edit(
      (purchase) => withPaid(purchase, row, { ...row, amount }, TODAY),
      (ledger) => Object.assign(ledger.rows[place]!, { amount, isPaid: true, follows: false }),
    );
  }),
  changeAmount: onRow(
    (story, { id, paidAt }, place, number) =>
      paidAt === null &&
      story.edit(
        (purchase) => changeInstalment(purchase, id, { foreignAmount: feeFrom(number) }),
        (ledger) => Object.assign(ledger.rows[place]!, { foreign: feeFrom(number), follows: false }),
      ),
  ),
  addForeignFee: addForeignFee(true),
  addIncludedFee: addForeignFee(false),
  correctPrice: (story, number) =>
    story.edit(
      (purchase) => withShopPrice(purchase, priceFrom(number)),
      (ledger) => ledger.correctPrice(priceFrom(number)),
    ),
  changeRate(story, number) {
    return story.edit(withRate(number), rateInLedger(number));
  },
  draftPrice(story, number) {
    if (withRate(number)(story.purchase).rate === story.purchase.rate) return;
    const { price } = story.ledger;
    // The price and its rate merge as one, so the draft brings back the price that it was opened with.
    story.draft(withRate(number), (ledger) => Object.assign(ledger, { price, rate: 100 + number }));
  },
};

test.each([
  ['in the journal’s currency', Ledger, ACTIONS, STARTS],
  ['at a foreign price', ForeignLedger, FOREIGN_ACTIONS, STARTS.filter((start) => start !== 'byHand')],
])(
  'any sequence of money actions on a purchase or an order %s agrees with a ledger kept by hand',
  async (_, Paper, actions, starts) => {
    const { journal } = await openDevice();
    const anySteps = fc.array(fc.tuple(fc.constantFrom(...Object.keys(actions)), fc.nat(100)), {
      maxLength: 20,
      size: 'max',
    });
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...starts), fc.nat(100), anySteps, async (start, number, steps) => {
        const item = newItem({
          name: 'Head',
          purchase: begun(start, priceFrom(number), Paper === ForeignLedger),
        });
        await saveItem(journal, item);
        const story = new Story(journal, item.id, Paper.begin(start, priceFrom(number)));
        story.check();
        for (const [action, argument] of steps) {
          await actions[action]!(story, argument);
          story.check();
        }
      }),
      { seed: 13, numRuns: 100 },
    );
  },
);
