export function FinanceScreen(): null {
  return null;
}
