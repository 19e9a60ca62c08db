import { pattern, SEPARATOR, YEAR } from './patterns';

const CAMERA_NAME_PATTERN = pattern`^(?:
  (?:img|vid|pxl|mvi|mov|dsc[fn]?|dji|gopr|g[hxpsl]|mah|maq|sam|pict|cimg|imag|wp|win|trim|mvimg|rpreplay\sfinal)
    [\s-]?e?\d{4,} | (?:img|vid|mov)\s?\d{3}$ |
  [cp]\d{4,7}$ | m2u\d{5} | [a-z]\d{3}\s?c\d{3} |
  (?:video|signal|clip)[\s-]${YEAR}-?\d\d |
  whatsapp\svideo | screen[\s-]?record | screenrecorder | snapchat-\d | fullsizerender |
  ${YEAR}${SEPARATOR}?[01]\d${SEPARATOR}?[0-3]\d[\s.t-]*[0-2]\d[\s.h-]?[0-5]\d |
  [\da-f]{8}-[\da-f]{4}-[\da-f]{4}-
)`;

/** Whether a phone, a camera, a messenger or a screen recorder gave the file its name. */
export function isCameraName(text: string): boolean {
  return CAMERA_NAME_PATTERN.test(text);
}
