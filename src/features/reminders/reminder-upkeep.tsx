export function ReminderUpkeep(): null {
  return null;
}
