import { pattern, SEPARATOR, YEAR } from './patterns';

const CAMERA_NAME_PATTERN = pattern`^(?:
  (?:img|vid|pxl|mvi|mov|dsc[fn]?|dji|gopr|g[hxpsl]|mah|maq|sam|pict|cimg|imag|wp|win|trim|mvimg|rpreplay\sfinal)
    [\s-]?e?\d{3,} |
  [cp]\d{4,7}$ | m2u\d{5} | [a-z]\d{3}\s?c\d{3} |
  (?:video|signal|clip)[\s-]${YEAR}-?\d\d |
  whatsapp\svideo | screen[\s-]?record | screenrecorder | snapchat-\d | fullsizerender |
  ${YEAR}${SEPARATOR}?[01]\d${SEPARATOR}?[0-3]\d[\s.t-]+[0-2]\d[\s.h-]?[0-5]\d |
  [\da-f]{8}-[\da-f]{4}-[\da-f]{4}-
)`;

const EXTRA_NAME_PATTERN = pattern`
  ^(?:sample|trailer|teaser)[\s-]?\d*$ | ^sample-\w |
  \S-(?:trailer|sample|featurette|behindthescenes|deleted(?:scene)?|interview|scene|short|clip|extra|other)\d*$ |
  [\s.([-](?:trailer|sample|teaser|featurette)[\s.]?\d?[\])]?$ |
  [\s.]${YEAR}\b.*[\s.-](?:trailer|sample)[\s.-] |
  ^(?:video\sts|vts\s\d\d\s0)$ | \bnc(?:op|ed)\s?\d*\b
`;

const PLACEHOLDER_NAME_PATTERN = pattern`^(?:movie|film|video|main|feature|full[\s.]?movie)?$`;

export function isCameraName(text: string): boolean {
  return CAMERA_NAME_PATTERN.test(text);
}

export function isExtraName(text: string): boolean {
  return EXTRA_NAME_PATTERN.test(text);
}

/** Whether the name only says that the file is the main video of its directory. */
export function isPlaceholderName(text: string): boolean {
  return PLACEHOLDER_NAME_PATTERN.test(text);
}
