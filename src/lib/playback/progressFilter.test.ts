import { filterProgress } from './progressFilter';

const SEEK = { targetSec: 100, originSec: 10, staleReportCount: 0 };

it('accepts a keyframe near the target', () => {
  expect(filterProgress(SEEK, 97)).toBeNull();
});

it('rejects a report from the origin of a short seek', () => {
  expect(filterProgress({ ...SEEK, originSec: 102 }, 102.2)).not.toBeNull();
});

it('accepts a distant position that the engine keeps reporting', () => {
  let pendingSeek = SEEK;
  for (let reportIndex = 0; reportIndex < 10; reportIndex += 1)
    pendingSeek = filterProgress(pendingSeek, 11);
  expect(pendingSeek).toBeNull();
});
