export function DiscsScreen(): null {
  return null;
}
