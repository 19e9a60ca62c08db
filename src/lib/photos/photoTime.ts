import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** The last day with a four-digit year. A server can report a later modification time. */
export const MAX_PHOTO_TIME = Date.UTC(9999, 11, 31);

/** The value of `photo.sortTime` for a camera-local `takenAt`. */
export function toSortTime(takenAt: string): number {
  return Date.parse(`${takenAt}Z`);
}

export function fromSortTime(sortTime: number): string {
  return new Date(Math.min(sortTime, MAX_PHOTO_TIME)).toISOString().slice(0, 19);
}

/** The wall-clock time of a photo: `takenAt`, or else its local modification time. */
export function getPhotoTime(takenAt: string | null | undefined, modifiedAt: number): string {
  return takenAt ?? format(Math.min(modifiedAt, MAX_PHOTO_TIME), "yyyy-MM-dd'T'HH:mm:ss");
}

/** `pattern` is a date-fns pattern without time fields. */
export function formatPhotoDate(photoTime: string, pattern: string): string {
  return format(parseISO(photoTime.slice(0, 10)), pattern);
}

/** Taken from the text, because a `Date` would shift a time that daylight saving skips here. */
export function formatPhotoClock(photoTime: string): string {
  return photoTime.slice(11, 16);
}

/** `March 2024`. */
export function formatMonth(sortTime: number): string {
  return formatPhotoDate(fromSortTime(sortTime), 'MMMM yyyy');
}
