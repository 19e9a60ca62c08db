import { getFillScale } from './fillScale';

it.each([
  ['letterboxed', { width: 400, height: 100 }, 2],
  ['pillarboxed', { width: 100, height: 100 }, 2],
  ['matching', { width: 400, height: 200 }, 1],
])('covers a 2:1 viewport with a %s picture', (_description, picture, expected) => {
  expect(getFillScale(picture, { width: 800, height: 400 })).toBe(expected);
});
