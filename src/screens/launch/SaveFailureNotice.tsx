export function SaveFailureNotice(): null {
  return null;
}
