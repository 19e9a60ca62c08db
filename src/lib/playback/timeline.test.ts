import { clampSeekPosition, getBufferedRatio, getUpNextCountdown } from './timeline';

it.each([
  [-5, 0],
  [50, 50],
  [120, 99],
])('clamps a seek to %d s of 100 s to %d s', (positionSec, expected) => {
  expect(clampSeekPosition(positionSec, 100)).toBe(expected);
});

it.each([
  [1379, 1400, null],
  [1380.5, 1400, 20],
  [45, 60, null],
  [55, 60, 5],
  [0, 0, null],
])('at %d s of %d s the Up Next countdown is %s', (positionSec, durationSec, expected) => {
  expect(getUpNextCountdown({ positionSec, durationSec })).toBe(expected);
});

describe('getBufferedRatio', () => {
  const head = { offset: 0, length: 10 };
  const tail = { offset: 990, length: 10 };

  it('ends where the range at the playhead ends', () => {
    expect(getBufferedRatio([head, { offset: 390, length: 110 }, tail], 1000, 0.4)).toBe(0.5);
  });

  it('moves a range to the playhead when the bit rate put it further ahead', () => {
    expect(getBufferedRatio([head, { offset: 450, length: 100 }, tail], 1000, 0.4)).toBe(0.5);
  });

  it('is the played ratio when nothing is cached', () => {
    expect(getBufferedRatio([], 1000, 0.4)).toBe(0.4);
  });
});
