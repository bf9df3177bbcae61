export function MergeSheet(): null {
  return null;
}
