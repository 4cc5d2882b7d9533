export function BackupUpkeep(): null {
  return null;
}
