// One purchase as a careful person would keep it on paper. It imports nothing of the app, so the two can disagree.

export const STARTS = ['owned', 'paidInFull', 'preorder', 'layaway', 'byHand'] as const;
export type Start = (typeof STARTS)[number];

export interface Line {
  kind: string;
  amount: number | null;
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
    return Object.assign(new Ledger(), this, { rows: this.rows.map((row) => ({ ...row })) });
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
