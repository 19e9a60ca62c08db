import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

const MINUTE_MS = 60_000;

/** `5 Mar 2024`. */
export function formatDate(date: number | Date): string {
  return format(date, 'd MMM yyyy');
}

/** `just now` or `3 hours ago`. */
export function formatTimeAgo(timestamp: number, now: number = Date.now()): string {
  if (now - timestamp < MINUTE_MS) return 'just now';
  return formatDistanceStrict(timestamp, now, { addSuffix: true });
}
