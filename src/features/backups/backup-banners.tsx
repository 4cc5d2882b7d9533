export function BackupBanners(): null {
  return null;
}
