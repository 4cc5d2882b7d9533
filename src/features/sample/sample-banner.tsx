export function SampleBanner(): null {
  return null;
}
