import { layOutPicture } from './pictureLayout';

const VIEWPORT = { width: 800, height: 400 };
const SQUARE = { width: 100, height: 100 };

it('fits a square picture to the height', () => {
  expect(layOutPicture(SQUARE, VIEWPORT, false)).toEqual({
    size: { width: 400, height: 400 },
    scale: 1,
  });
});

it('enlarges a square picture until it covers the width', () => {
  expect(layOutPicture(SQUARE, VIEWPORT, true)).toEqual({
    size: { width: 800, height: 800 },
    scale: 2,
  });
});

it('uses the viewport while the size is unknown', () => {
  expect(layOutPicture(null, VIEWPORT, true)).toEqual({ size: VIEWPORT, scale: 1 });
});
