import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import pLimit from 'p-limit';
import { formatDay } from '@/domain/days';
import { DETAILS_FIELDS, MAKEUP_FIELDS, PURCHASE_FIELDS } from '@/domain/fields';
import { detailLabel, filledDetails } from '@/domain/items/details';
import { paidFor, priceOf } from '@/domain/items/price';
import { isKept } from '@/domain/items/shelves';
import { CATEGORY_GROUP_LABELS, countItems } from '@/domain/labels';
import { formatAmount, knownSumOf, sumOf } from '@/domain/money/amounts';
import { purchaseOf } from '@/domain/orders/shares';
import { Refusal } from '@/domain/refusal';
import { fieldText } from '@/domain/schema/field-text';
import { byName, distinct } from '@/domain/text';
import { CATEGORIES, type Cents, type Day, type Id, type Item } from '@/domain/types';
import { report, type TaskControl } from '@/journal/progress';
import { escapeMarkup } from './markup';

const MAX_INVENTORY = 5000;

export interface InventoryOptions extends TaskControl {
  currency: string;
  today: Day;
  showPrices: boolean;
  embedThumbnail: (id: Id) => Promise<string | null>;
}

const STYLE = `
@page { margin: 16mm 14mm }
body { margin: 0; color: #2b2226; background: #fff; font: 9.5pt/1.4 system-ui, sans-serif }
h1, h2 { font-family: Georgia, serif; margin: 0 }
h1 { font-size: 22pt } h2 { font-size: 13pt; padding-top: 5mm }
p { margin: 1mm 0 5mm } p, small, thead th { color: #6f6269 }
table { width: 100%; border-collapse: collapse; table-layout: fixed }
tr { break-inside: avoid } .heading { break-after: avoid }
th, td { padding: 2mm 0; text-align: left; vertical-align: top; border-bottom: 0.2mm solid #ddd2cd; overflow-wrap: anywhere }
small { display: block; font-size: 8.5pt }
img { display: block; width: 22mm; height: 29mm; object-fit: cover; object-position: top; border-radius: 2mm }
.amount { width: 33mm; padding-left: 3mm; text-align: right; font-variant-numeric: tabular-nums }
.sum > * { font-weight: 600; border-bottom: 0 } .total > * { font-size: 11pt; border-top: 0.5mm solid #2b2226 }`;

/** What is in the collector's hands, or at an artist's: not sold, wished for or still on order. */
export const isStillOwned = (item: Item): boolean => isKept(item) && purchaseOf(item)?.deliveredAt !== null;

/** With its makeup and materials. Null where its own price is not known: a makeup fee must not pass for it. */
function pricePaidFor(item: Item): Cents | null {
  if (priceOf(item) === null) return null;
  return (
    paidFor(item) + sumOf(item.makeup, ({ depositPaid }) => depositPaid) + (item.creation?.materialsCost ?? 0)
  );
}

const valueOf = (item: Item) => item.details?.estimatedValue ?? null;

function factsOf(item: Item, money: (amount: Cents) => string): string {
  const { details, category, makeup } = item;
  const purchase = purchaseOf(item);
  const keys = filledDetails(details).filter((key) => key !== 'estimatedValue');
  const facts = [
    ...keys.map((key) => [detailLabel(key, category), fieldText(DETAILS_FIELDS[key], details![key], money)]),
    [MAKEUP_FIELDS.artist.label(), distinct(makeup.map(({ artist }) => artist).filter(Boolean)).join(', ')],
    ...(['store', 'orderDate', 'orderNumber'] as const).map((key) => [
      PURCHASE_FIELDS[key].label(),
      fieldText(PURCHASE_FIELDS[key], purchase?.[key] ?? null, money),
    ]),
  ];
  return facts.flatMap(([label, value]) => (value ? `${label}: ${value}` : [])).join(' · ');
}

/** Several at a time, so that reading one file overlaps with making another's picture. */
async function photosOf(
  items: readonly Item[],
  { embedThumbnail, ...control }: InventoryOptions,
): Promise<Map<Item, string | null>> {
  const pictured = items.filter(({ photoIds }) => photoIds.length > 0);
  const photos = new Map<Item, string | null>();
  const queue = pLimit(8);
  async function embed(item: Item) {
    report(control, photos.size / pictured.length);
    photos.set(item, await embedThumbnail(item.photoIds[0]!));
  }
  await Promise.all(pictured.map((item) => queue(embed, item))).finally(queue.clearQueue);
  return photos;
}

/** A page to print, of those of the items that are still owned. It holds its own photos and loads nothing. */
export async function writeInventory(all: readonly Item[], options: InventoryOptions): Promise<string> {
  const { currency, today, showPrices } = options;
  const items = all.filter(isStillOwned).sort(byName);
  if (items.length > MAX_INVENTORY)
    throw new Refusal(
      t`An inventory holds at most ${MAX_INVENTORY} items. Filter the Gallery and print it in parts.`,
    );

  const money = (amount: Cents | null) => (amount === null ? '–' : formatAmount(amount, currency));
  const priceCells = (tag: string, ...texts: string[]) =>
    showPrices ? texts.map((text) => `<${tag} class="amount">${escapeMarkup(text)}</${tag}>`).join('') : '';
  function sumRow(style: string, label: string, summed: Item[]): string {
    const sums = [pricePaidFor, valueOf].map((of) => money(knownSumOf(summed, of)));
    return showPrices
      ? `<tr class="${style}"><td></td><td>${escapeMarkup(label)}</td>${priceCells('td', ...sums)}</tr>`
      : '';
  }

  const photos = await photosOf(items, options);
  const rows: string[] = [];
  for (const category of CATEGORIES) {
    const group = items.filter((item) => item.category === category);
    if (group.length === 0) continue;
    const heading = escapeMarkup(`${CATEGORY_GROUP_LABELS[category]()} · ${group.length}`);
    rows.push(`<tr class="heading"><td colspan="${showPrices ? 4 : 2}"><h2>${heading}</h2></td></tr>`);
    for (const item of group) {
      const photo = photos.get(item);
      const picture = photo ? `<img alt="" src="${escapeMarkup(photo)}">` : '';
      const words = `<b>${escapeMarkup(item.name)}</b><small>${escapeMarkup(factsOf(item, money))}</small>`;
      rows.push(
        `<tr><td>${picture}</td><td>${words}</td>${priceCells('td', money(pricePaidFor(item)), money(valueOf(item)))}</tr>`,
      );
    }
    rows.push(sumRow('sum', t`Subtotal`, group));
  }

  const photoWidth = items.some(({ photoIds }) => photoIds.length > 0) ? 26 : 0;
  const title = escapeMarkup(t`Collection inventory`);
  const summary = escapeMarkup(`${formatDay(today)} · ${countItems(items.length)}`);
  const note = escapeMarkup(
    t`The price paid includes shipping, makeup and materials. A dash is an amount that is not known, and adds nothing to the totals.`,
  );
  return `<!doctype html><html lang="${escapeMarkup(i18n.locale)}"><head><meta charset="utf-8"><title>${title}</title><style>${STYLE}</style></head>
<body><h1>${title}</h1><p>${summary}</p><table>
<thead><tr><th style="width: ${photoWidth}mm"></th><th>${escapeMarkup(t`Item`)}</th>${priceCells('th', t`Price paid`, t`Estimated value`)}</tr></thead>
<tbody>${rows.join('\n')}${sumRow('sum total', t`Total`, items)}</tbody></table>${showPrices ? `<p>${note}</p>` : ''}</body></html>`;
}
