import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

export function formatDiscDate(timestampMs: number, nowMs: number): string {
  const dayCount = differenceInCalendarDays(nowMs, timestampMs);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return format(timestampMs, isSameYear(timestampMs, nowMs) ? 'd MMM' : 'd MMM yyyy');
}
