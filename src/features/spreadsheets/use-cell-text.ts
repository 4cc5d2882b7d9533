import { PRICE_MASK, usePricesHidden } from '@/state/money';

const DATE_OR_FIGURE = /(\b\d{1,4}([-/.年])\d\d?(?:\2|月)\d{1,4}\b)|[\d０-９]+(?:[.,]\d\d?(?!\d))?/g;

/** How the preview quotes the file. Any figure in it but a date may be a price, so "Hide prices" masks them all. */
export function useCellText(): (text: string) => string {
  const isHidden = usePricesHidden();
  return (text) => (isHidden ? text.replace(DATE_OR_FIGURE, (_, date) => date ?? PRICE_MASK) : text);
}
