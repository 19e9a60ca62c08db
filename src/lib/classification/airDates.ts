import type { EpisodeMarker } from './episodeMarkers';
import { pattern, SEPARATOR, YEAR } from './patterns';

const MONTH_NAMES = [
  'jan',
  'feb',
  'mar',
  'apr',
  'may',
  'jun',
  'jul',
  'aug',
  'sep',
  'oct',
  'nov',
  'dec',
];

/** Each pattern with the group numbers of its year, month and day. */
const DATE_FORMATS: [RegExp, number[]][] = [
  [pattern`\b(${YEAR})${SEPARATOR}?([01]\d)${SEPARATOR}?([0-3]\d)\b`, [1, 2, 3]],
  [pattern`\b(${YEAR})-([01]?\d)-([0-3]?\d)\b`, [1, 2, 3]],
  [pattern`\b(${YEAR})\.(1[3-9]|[23]\d)\.([01]\d)\b`, [1, 3, 2]],
  [pattern`\b([0-3]\d)${SEPARATOR}(0\d|1[0-2])${SEPARATOR}(${YEAR})\b`, [3, 2, 1]],
  [pattern`\b([01]\d)${SEPARATOR}([1-3]\d)${SEPARATOR}(${YEAR})\b`, [3, 1, 2]],
  [pattern`\b([0-3]?\d)-([01]?\d)-(${YEAR})\b`, [3, 2, 1]],
  [
    pattern`\b([0-3]?\d)(?:st|nd|rd|th)?[\s.](${MONTH_NAMES.join('|')})[a-z]*[\s.](${YEAR})\b`,
    [3, 2, 1],
  ],
  [
    pattern`\b(${MONTH_NAMES.join('|')})[a-z]*[\s.]([0-3]?\d)(?:st|nd|rd|th)?,?[\s.](${YEAR})\b`,
    [3, 1, 2],
  ],
];
const SHORT_DATE_FORMAT: [RegExp, number[]] = [pattern`\b([0-3]\d)([01]\d)([0-3]\d)\b`, [1, 2, 3]];

/** `acceptsShortDate` also reads `140722` as 22 July 2014. */
export function findAirDateMarker(text: string, acceptsShortDate: boolean): EpisodeMarker | null {
  for (const [candidate, groups] of acceptsShortDate
    ? [...DATE_FORMATS, SHORT_DATE_FORMAT]
    : DATE_FORMATS) {
    const match = candidate.exec(text);
    if (!match) continue;
    const [year = '', monthText = '', day = ''] = groups.map((group) => match[group]);
    const month = MONTH_NAMES.indexOf(monthText.toLowerCase()) + 1 || Number(monthText);
    const date = new Date(Date.UTC(Number(year.padStart(4, '20')), month - 1, Number(day)));
    // An impossible day or month overflows into another month.
    if (date.getUTCMonth() !== month - 1) continue;
    return {
      season: null,
      episode: null,
      endEpisode: null,
      airDate: date.toISOString().slice(0, 'YYYY-MM-DD'.length),
      prefix: text.slice(0, match.index),
      suffix: text.slice(match.index + match[0].length),
    };
  }
  return null;
}
