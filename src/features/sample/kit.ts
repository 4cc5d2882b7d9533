import { CLOTH, EYES, GROUNDS, HAIR, nth, SKIN, type Look } from '@/components/drawings/looks';
import { portraitSvg, svgAddress } from '@/components/drawings/shapes';
import { daysAfter, momentOf } from '@/domain/days';
import { smallestUnit, sumOf } from '@/domain/money/amounts';
import { convertedBack } from '@/domain/money/rates';
import { repriced } from '@/domain/payments/foreign';
import {
  newCharacter,
  newEntry,
  newInstalment,
  newItem,
  newMakeupSession,
  newPurchase,
} from '@/domain/records';
import type {
  Category,
  Cents,
  Character,
  Day,
  Entry,
  Id,
  Instalment,
  InstalmentKind,
  Item,
  MakeupSession,
  Order,
  Purchase,
} from '@/domain/types';
import { newId } from '@/platform/new-id';
import { ARTIST } from './makers';
import { sceneSvg, type Setting } from './scenes';

const USUAL_LOOK: Look = {
  hair: HAIR.chestnut,
  skin: SKIN.normal,
  eyes: EYES.cocoa,
  cloth: CLOTH.rose,
  style: 0,
};

const centred = (photoIds: Id[]) => photoIds.map((photoId) => ({ photoId, x: 50, y: 43 }));

/** Writes the sample's records briefly: days count from today, and prices are in dollars or the like. */
export class SampleKit {
  readonly items: Item[] = [];
  readonly characters: Character[] = [];
  readonly orders: Order[] = [];
  readonly entries: Entry[] = [];
  readonly pictures = new Map<Id, string>();

  constructor(
    private readonly today: Day,
    private readonly currency: string,
  ) {}

  day = (offset: number): Day => daysAfter(this.today, offset);

  /** A hundred times as much in yen or won. */
  price = (amount: number): Cents => amount * 100 * smallestUnit(this.currency);

  private keep(svg: string): Id {
    const id = newId();
    this.pictures.set(id, svgAddress(svg));
    return id;
  }

  picture = (category: Category, look: Partial<Look>, ground: number): Id =>
    this.keep(portraitSvg(category, { ...USUAL_LOOK, ...look }, nth(GROUNDS.light, ground)));

  scene = (setting: Setting, ...dolls: Look[]): Id => this.keep(sceneSvg(setting, dolls));

  entry = (values: Partial<Entry> & Pick<Entry, 'day'>): void => {
    const createdAt = momentOf(values.day).toISOString();
    this.entries.push(newEntry({ ...values, createdAt, updatedAt: createdAt }));
  };

  paid = (kind: InstalmentKind, amount: number, on: number): Instalment =>
    newInstalment(kind, { amount: this.price(amount), paidAt: this.day(on) });

  due = (kind: InstalmentKind, amount: number, on: number): Instalment =>
    newInstalment(kind, { amount: this.price(amount), dueDate: this.day(on) });

  order = (store: string, ordered: number, instalments: Instalment[], more?: Partial<Purchase>): Purchase =>
    newPurchase({
      store,
      orderDate: this.day(ordered),
      totalPrice: sumOf(instalments, ({ amount }) => amount),
      instalments,
      ...more,
    });

  /** The same purchase, priced in yuan, or in yen for a journal in yuan. */
  abroad = (purchase: Purchase): Purchase => {
    const homeCurrency = this.currency;
    const [foreignCurrency, rate] =
      homeCurrency === 'CNY' ? ['JPY', '0.05'] : ['CNY', smallestUnit(homeCurrency) > 1 ? '20' : '0.125'];
    const foreign = (amount: Cents | null) => convertedBack(amount, rate, foreignCurrency);
    const instalments = purchase.instalments.map((row) => ({ ...row, foreignAmount: foreign(row.amount) }));
    return repriced({
      ...purchase,
      foreignCurrency,
      rate,
      homeCurrency,
      foreignTotal: foreign(purchase.totalPrice),
      instalments,
    });
  };

  bought = (store: string, amount: number, ordered: number, wait: number): Purchase =>
    this.order(store, ordered, [this.paid('final', amount, ordered)], {
      deliveredAt: this.day(ordered + wait),
    });

  session = (look: Partial<Look>, fee: number, sent: number, back: number | null): MakeupSession =>
    newMakeupSession({
      artist: ARTIST,
      fee: this.price(fee),
      depositPaid: this.price(back === null ? fee / 2 : fee),
      sentAt: this.day(sent),
      expectedReturn: this.day(sent + 50),
      returnedAt: back === null ? null : this.day(back),
      beforePhotoIds: [this.picture('head', { ...look, bare: true }, 5)],
      afterPhotoIds: back === null ? [] : [this.picture('head', look, 0)],
    });

  /** The Gallery shows them in the order in which they are added. */
  item = (name: string, category: Category, look: Partial<Look>, values: Partial<Item>): void => {
    const place = this.items.length;
    const updatedAt = momentOf(this.day(-1 - place)).toISOString();
    const photoIds = [this.picture(category, look, place), ...(values.photoIds ?? [])];
    const focuses = centred(photoIds);
    this.items.push(
      newItem({ name, category, createdAt: updatedAt, updatedAt, ...values, photoIds, focuses }),
    );
  };

  character = (values: Partial<Character>): Id[] => {
    const character = newCharacter({ ...values, focuses: centred(values.photoIds ?? []) });
    this.characters.push(character);
    return [character.id];
  };
}
