export function DueStrip(): null {
  return null;
}
