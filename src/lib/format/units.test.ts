import { formatBytes, formatCount, formatDuration, formatTimecode } from './units';

it.each([
  [0, '0 B'],
  [999, '999 B'],
  [999_600, '1 MB'],
  [1_440_000_000, '1.4 GB'],
  [350_400_000, '350 MB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected);
});

it.each([
  [-1, '0:00'],
  [245.9, '4:05'],
  [3845, '1:04:05'],
])('formats the time %d s as %s', (timeSec, expected) => {
  expect(formatTimecode(timeSec)).toBe(expected);
});

it.each([
  [45, '45 sec'],
  [59.7, '1 min'],
  [3590, '1 hr'],
  [6720, '1 hr 52 min'],
])('formats the duration %d s as %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});

it.each([
  [1, '1 movie'],
  [1204, '1,204 movies'],
])('formats the count %d as %s', (count, expected) => {
  expect(formatCount(count, 'movie')).toBe(expected);
});
