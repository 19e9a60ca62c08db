const BYTE_UNITS = ['B', 'KB', 'MB', 'GB', 'TB'];

/** Uses decimal units, as the phone's own storage settings do: `1.4 GB`, `350 MB`. */
export function formatBytes(byteCount: number): string {
  let value = byteCount;
  let unitIndex = 0;
  while (value >= 999.5 && unitIndex < BYTE_UNITS.length - 1) {
    value /= 1000;
    unitIndex += 1;
  }
  const fractionDigitCount = unitIndex >= 2 && value < 99.95 ? 1 : 0;
  return `${Number(value.toFixed(fractionDigitCount))} ${BYTE_UNITS[unitIndex]}`;
}

/** `4:05` or `1:04:05`. */
export function formatTimecode(timeSec: number): string {
  const wholeSeconds = Math.max(0, Math.floor(timeSec));
  const hours = Math.floor(wholeSeconds / 3600);
  const minutes = String(Math.floor(wholeSeconds / 60) % 60);
  const seconds = String(wholeSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

/** `45 sec`, `12 min` or `1 hr 52 min`. */
export function formatDuration(durationSec: number): string {
  if (durationSec < 59.5) return `${Math.max(0, Math.round(durationSec))} sec`;
  const totalMinutes = Math.round(durationSec / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} hr` : `${hours} hr ${minutes} min`;
}

/** `1 movie` or `1,204 movies`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-GB')} ${count === 1 ? singular : plural}`;
}

/** Joins the parts that have a value: `2019 · 1 hr 52 min`. */
export function joinDetails(parts: (string | number | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
