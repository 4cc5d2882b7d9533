export function WaitingScreen(): null {
  return null;
}
