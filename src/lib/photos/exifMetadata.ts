import ExifReader from 'exifreader';

export interface ExifMetadata {
  /** Camera-local ISO 8601 without an offset. */
  takenAt: string | null;
  /** The EXIF orientation, from 1 to 8. */
  orientation: number | null;
  cameraMake: string | null;
  cameraModel: string | null;
  lens: string | null;
  aperture: number | null;
  /** In seconds: `1/250` or `2.5`. */
  shutter: string | null;
  iso: number | null;
  lat: number | null;
  lon: number | null;
}

type Tag = { computed?: unknown } | undefined;

/** The ISO field has 16 bits, and holds this for any higher sensitivity. */
const SATURATED_ISO = 65535;
const LONGEST_FRACTIONAL_EXPOSURE_SEC = 0.25;

function listValues(tag: Tag): unknown[] {
  return [tag?.computed].flat();
}

function getText(tag: Tag): string | null {
  const [value] = listValues(tag);
  // Cameras fill an unknown value with spaces, dashes or zeros.
  return typeof value === 'string' && !/^([\s\-?]*|0\.0 mm.*)$/.test(value) ? value.trim() : null;
}

function isPositive(value: unknown): value is number {
  return typeof value === 'number' && value > 0 && Number.isFinite(value);
}

function getPositiveNumber(tag: Tag): number | null {
  return listValues(tag).find(isPositive) ?? null;
}

function roundToDigits(value: number, fractionDigitCount: number): number {
  return Number(value.toFixed(fractionDigitCount));
}

function parseDateTime(tag: Tag): string | null {
  const match = /^(\d{4})\D(\d\d)\D(\d\d)\D+(\d\d):(\d\d)(?::(\d\d))?/.exec(getText(tag) ?? '');
  if (!match) return null;
  const [, year, month, day, hours, minutes, seconds = '00'] = match;
  const dateTime = `${year}-${month}-${day}T${hours}:${minutes}:${seconds}`;
  const time = Date.parse(`${dateTime}Z`);
  // An impossible date either fails to parse or rolls over.
  const isValid =
    Number(year) > 1800 && !Number.isNaN(time) && new Date(time).toISOString().startsWith(dateTime);
  return isValid ? dateTime : null;
}

function getAperture(fNumber: Tag, apexValue: Tag): number | null {
  const stops = getPositiveNumber(apexValue);
  const aperture = getPositiveNumber(fNumber) ?? (stops && 2 ** (stops / 2));
  return isPositive(aperture) ? roundToDigits(aperture, 2) : null;
}

function formatShutter(exposureTime: Tag, apexValue: Tag): string | null {
  const [stops] = listValues(apexValue);
  const seconds =
    getPositiveNumber(exposureTime) ??
    (typeof stops === 'number' && Math.abs(stops) < 100 ? 2 ** -stops : null);
  if (seconds === null) return null;
  return seconds <= LONGEST_FRACTIONAL_EXPOSURE_SEC
    ? `1/${Math.round(1 / seconds)}`
    : String(roundToDigits(seconds, 1));
}

function formatRange(values: unknown[]): string {
  return [...new Set(values.filter(isPositive).map((value) => roundToDigits(value, 2)))].join('-');
}

/** `18-55mm f/3.5-5.6`. */
function formatLensSpecification(tag: Tag): string | null {
  const values = listValues(tag);
  const focalLengths = formatRange(values.slice(0, 2));
  const apertures = formatRange(values.slice(2, 4));
  if (focalLengths === '') return null;
  return apertures === '' ? `${focalLengths}mm` : `${focalLengths}mm f/${apertures}`;
}

function getCoordinates({
  Latitude,
  Longitude,
}: { Latitude?: number; Longitude?: number } = {}): Pick<ExifMetadata, 'lat' | 'lon'> {
  const lat = Latitude ?? NaN;
  const lon = Longitude ?? NaN;
  // A camera without a satellite fix writes zeros.
  const isValid = Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
  return isValid ? { lat, lon } : { lat: null, lon: null };
}

/** `exifBlock` is a TIFF file. A field that is absent, blank or impossible becomes null. */
export function decodeExifBlock(exifBlock: Uint8Array): ExifMetadata {
  const { exif, gps } = ExifReader.load(exifBlock, { expanded: true, computed: true });
  const tags = (exif ?? {}) as Record<string, Tag>;
  const iso = getPositiveNumber(tags.ISOSpeedRatings);
  const orientation = getPositiveNumber(tags.Orientation);
  return {
    takenAt: parseDateTime(tags.DateTimeOriginal) ?? parseDateTime(tags.DateTimeDigitized),
    orientation: orientation !== null && orientation <= 8 ? orientation : null,
    cameraMake: getText(tags.Make),
    cameraModel: getText(tags.Model),
    lens: getText(tags.LensModel) ?? formatLensSpecification(tags.LensSpecification),
    aperture: getAperture(tags.FNumber, tags.ApertureValue),
    shutter: formatShutter(tags.ExposureTime, tags.ShutterSpeedValue),
    iso:
      iso === null || iso === SATURATED_ISO
        ? (getPositiveNumber(tags.RecommendedExposureIndex) ?? iso)
        : iso,
    ...getCoordinates(gps),
  };
}
