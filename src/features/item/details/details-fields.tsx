export function DetailsFields(): null {
  return null;
}
