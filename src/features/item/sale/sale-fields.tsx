export function SaleFields(): null {
  return null;
}
