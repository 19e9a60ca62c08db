import type { PhotoMetadata } from './photoFile';

const COMPANY_SUFFIX =
  /[\s,]+(corporation|corp\b|imaging|optical|company|co\b|digital|inc\b|ltd\b).*$/i;
/** The EXIF orientations from this one up turn the image by a quarter. */
const FIRST_TRANSPOSED_ORIENTATION = 5;

/** `Apple iPhone 15`, and `NIKON D90` where the model repeats the make. */
export function formatCamera({
  cameraMake,
  cameraModel,
}: Pick<PhotoMetadata, 'cameraMake' | 'cameraModel'>): string | null {
  const brand = cameraMake?.replace(COMPANY_SUFFIX, '') ?? null;
  if (brand === null || cameraModel === null) return cameraModel ?? brand;
  return cameraModel.toLowerCase().startsWith(brand.toLowerCase())
    ? cameraModel
    : `${brand} ${cameraModel}`;
}

/** The values that the photo has, each with its name. */
export function listExposureValues({
  iso,
  aperture,
  shutter,
}: PhotoMetadata): { name: string; value: string }[] {
  return [
    ...(aperture === null ? [] : [{ name: 'Aperture', value: `ƒ/${aperture}` }]),
    ...(shutter === null ? [] : [{ name: 'Shutter', value: `${shutter} s` }]),
    ...(iso === null ? [] : [{ name: 'ISO', value: String(iso) }]),
  ];
}

/** `12 MP` and `3024 × 4032`, as the photo appears upright. */
export function listDimensionLabels({
  width,
  height,
  orientation,
}: Pick<PhotoMetadata, 'width' | 'height' | 'orientation'>): string[] {
  if (width === null || height === null) return [];
  const dimensions =
    (orientation ?? 1) >= FIRST_TRANSPOSED_ORIENTATION
      ? `${height} × ${width}`
      : `${width} × ${height}`;
  const megapixels = (width * height) / 1_000_000;
  return megapixels < 1 ? [dimensions] : [`${Math.round(megapixels)} MP`, dimensions];
}

/** `41.8902° N, 12.4922° E`. */
export function formatCoordinates(lat: number, lon: number): string {
  return `${Math.abs(lat).toFixed(4)}° ${lat < 0 ? 'S' : 'N'}, ${Math.abs(lon).toFixed(4)}° ${lon < 0 ? 'W' : 'E'}`;
}
