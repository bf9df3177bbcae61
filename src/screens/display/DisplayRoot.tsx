export function DisplayRoot(): null {
  return null;
}
