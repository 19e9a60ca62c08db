import { formatCamera, formatCoordinates, listDimensionLabels } from './photoLabels';

it.each([
  ['Apple', 'iPhone 15', 'Apple iPhone 15'],
  ['NIKON CORPORATION', 'NIKON D90', 'NIKON D90'],
  ['OLYMPUS IMAGING CORP.', 'E-M5', 'OLYMPUS E-M5'],
  ['OM Digital Solutions', 'OM-1', 'OM-1'],
  [null, 'X100V', 'X100V'],
  ['SONY', null, 'SONY'],
  [null, null, null],
])('names the camera %s %s', (cameraMake, cameraModel, expected) => {
  expect(formatCamera({ cameraMake, cameraModel })).toBe(expected);
});

it('gives the dimensions of a portrait photo as it appears', () => {
  expect(listDimensionLabels({ width: 4032, height: 3024, orientation: 6 })).toEqual([
    '12 MP',
    '3024 × 4032',
  ]);
});

it('names the hemispheres', () => {
  expect(formatCoordinates(-33.875, -70.5)).toBe('33.8750° S, 70.5000° W');
});
