export function TrySampleButton(): null {
  return null;
}
