export function DisplayBadge(): null {
  return null;
}
