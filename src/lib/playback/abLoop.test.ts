import { applyLoopTap } from './abLoop';

it('sets A, then B, then clears', () => {
  const started = applyLoopTap(null, 10);
  const looping = applyLoopTap(started, 20);
  expect([started, looping, applyLoopTap(looping, 15)]).toEqual([
    { startSec: 10, endSec: null },
    { startSec: 10, endSec: 20 },
    null,
  ]);
});

it.each([11, 10.5, 4])('resets A from 10 s when the second tap is at %d s', (positionSec) => {
  expect(applyLoopTap({ startSec: 10, endSec: null }, positionSec)).toEqual({
    startSec: positionSec,
    endSec: null,
  });
});
