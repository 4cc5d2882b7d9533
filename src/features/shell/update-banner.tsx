export function UpdateBanner(): null {
  return null;
}
