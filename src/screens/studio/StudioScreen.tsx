export function StudioScreen(): null {
  return null;
}
