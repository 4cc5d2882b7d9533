export function PurchaseFields(): null {
  return null;
}
