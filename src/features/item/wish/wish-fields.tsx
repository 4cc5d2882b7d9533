export function WishFields(): null {
  return null;
}
