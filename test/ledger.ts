// One purchase as a careful person would keep it on paper. It imports nothing of the app, so the two can disagree.

export const STARTS = ['owned', 'paidInFull', 'preorder', 'layaway', 'byHand'] as const;
export type Start = (typeof STARTS)[number];

export interface Line {
  kind: string;
  amount: number | null;
  foreign?: number | null;
  isPaid: boolean;
  isOnTop?: boolean;
  follows?: boolean;
}

const sum = (lines: Line[]) => lines.reduce((total, { amount }) => total + (amount ?? 0), 0);
const isBlankShipping = ({ kind, amount }: Line) => kind === 'shipping' && amount === null;

export class Ledger {
  /** Without the fees on top. */
  price = 0;
  rows: Line[] = [];
  isPaidByHand = false;
  /** Selling one item of an order leaves the order alone. */
  isOrder = false;
  refund = 0;
  cancellation: { refundBefore: number } | null = null;
  sale: { price: number | null; buyerTakesOver: boolean } | null = null;

  static begin(start: Start, price: number): Ledger {
    const third = Math.floor(price / 3);
    const inFull = [{ kind: 'final', amount: price, isPaid: true, follows: true }];
    const rows: Record<Start, Line[]> = {
      owned: inFull,
      paidInFull: inFull,
      preorder: [
        { kind: 'deposit', amount: 50_00, isPaid: true },
        { kind: 'final', amount: price - 50_00, isPaid: false },
        { kind: 'shipping', amount: null, isPaid: false, isOnTop: true },
      ],
      layaway: [
        { kind: 'deposit', amount: price - 2 * third, isPaid: true },
        { kind: 'final', amount: third, isPaid: false },
        { kind: 'final', amount: third, isPaid: false },
      ],
      byHand: [],
    };
    return Object.assign(new Ledger(), { price, rows: rows[start], isPaidByHand: start === 'byHand' });
  }

  copy(): Ledger {
    return Object.assign(Object.create(Object.getPrototypeOf(this)), this, {
      rows: this.rows.map((row) => ({ ...row })),
    });
  }

  feesOnTop(): number {
    return sum(this.rows.filter(({ isOnTop }) => isOnTop));
  }

  total(): number {
    return this.price + this.feesOnTop();
  }

  paid(): number {
    return this.isPaidByHand ? this.price : sum(this.rows.filter(({ isPaid }) => isPaid));
  }

  isOver(): boolean {
    return Boolean(this.cancellation || (this.sale?.buyerTakesOver && !this.isOrder));
  }

  open(): Line[] {
    return this.isOver() ? [] : this.rows.filter(({ isPaid }) => !isPaid);
  }

  figures(): Record<'spent' | 'paid' | 'outstanding' | 'income', number> {
    const back = Math.min(this.refund, this.paid());
    const paid = this.paid() - back;
    const spent = this.isOver() ? paid : Math.max(0, this.total() - back);
    return { spent, paid, outstanding: sum(this.open()), income: this.sale?.price ?? 0 };
  }

  toggle(place: number): void {
    this.rows[place]!.isPaid = !this.rows[place]!.isPaid;
  }

  changeAmount(place: number, amount: number): void {
    Object.assign(this.rows[place]!, { amount, follows: false });
  }

  addFee(kind: string, amount: number, isOnTop: boolean): void {
    if (this.isPaidByHand) this.rows.push({ kind: 'final', amount: this.price, isPaid: true });
    this.isPaidByHand = false;
    const blank = kind === 'shipping' && this.rows.find(isBlankShipping);
    if (blank) blank.amount = amount;
    else this.rows.push({ kind, amount, isPaid: false, isOnTop });
  }

  correctPrice(price: number): void {
    this.price = price;
    for (const row of this.rows) if (row.follows) row.amount = price;
  }

  cancel(refund: number): void {
    this.cancellation = { refundBefore: this.refund };
    this.refund = refund;
  }

  reopen(): void {
    this.refund = this.cancellation!.refundBefore;
    this.cancellation = null;
  }

  arrive(): void {
    this.rows = this.rows.filter((row) => !isBlankShipping(row));
  }
}

/** The same in another currency: `price` and each line's `foreign` are the shop's, and amounts are the collector's. */
export class ForeignLedger extends Ledger {
  /** What a thousand of the shop's cost. */
  rate = 128;

  static begin(start: Start, price: number): ForeignLedger {
    const ledger = Object.assign(new ForeignLedger(), Ledger.begin(start, price));
    for (const row of ledger.rows)
      Object.assign(row, { foreign: row.amount, amount: ledger.atRate(row.amount) });
    return ledger;
  }

  atRate(foreign: number | null): number | null {
    return foreign && Math.sign(foreign) * Math.round((Math.abs(foreign) * this.rate) / 1000);
  }

  /** What a card was charged stands. Everything else is worked out again. */
  convert(): void {
    for (const row of this.rows)
      if (typeof row.foreign === 'number' && (!row.isPaid || row.follows))
        row.amount = this.atRate(row.foreign);
  }

  total(): number {
    const parts = this.rows.filter(({ isOnTop }) => !isOnTop);
    const left = parts.reduce((rest, { foreign }) => rest - foreign!, this.price);
    return Math.max(0, sum(parts) + this.atRate(left)!) + this.feesOnTop();
  }

  correctPrice(price: number): void {
    for (const row of this.rows)
      if (row.follows) row.foreign = Math.max(0, row.foreign! + price - this.price);
    this.price = price;
  }
}
