import { appendSample, getBytesPerSec } from './progress';
import { formatPercentage, formatRateAndTimeLeft } from './statusText';

function measureRate(...points: [timestamp: number, bytesDone: number][]) {
  return getBytesPerSec(
    points.map(([timestamp, bytesDone]) => ({ timestamp, bytesDone })).reduce(appendSample, []),
  );
}

it('has no rate during the first half second', () => {
  expect(measureRate([0, 0], [400, 1000])).toBeNull();
});

it('forgets a fast start after 5 s', () => {
  expect(measureRate([0, 0], [1000, 50_000], [4000, 53_000], [7000, 56_000])).toBe(1000);
});

it('has a rate when steps are more than 5 s apart', () => {
  expect(measureRate([0, 0], [20_000, 1000], [40_000, 2000])).toBe(50);
});

it('shows 100% only after the last byte', () => {
  expect(formatPercentage(9999, 10_000)).toBe('99%');
});

it('shows the speed and the time left', () => {
  expect(formatRateAndTimeLeft(4.8e9, 40e6)).toBe('40 MB/s · 2 min left');
});
