import { pattern, SEASON_WORD, SEPARATOR } from './patterns';

interface SeasonMarker {
  season: number;
  /** The text before the marker. */
  prefix: string;
}

const SPECIALS_PATTERN = pattern`^(?:specials?|sps|o[vna]as?|oads?|sp[eé]ciaux|especiales|speciali)$`;
const CARDINALS = 'one|two|three|four|five|six|seven|eight|nine|ten';
const ORDINALS = 'first|second|third|fourth|fifth|sixth|seventh|eighth|ninth|tenth';
const ROMAN_NUMERALS = 'i|ii|iii|iv|v|vi|vii|viii|ix|x';
const NUMBER_BY_WORD = new Map(
  [CARDINALS, ORDINALS, ROMAN_NUMERALS].flatMap((words) =>
    words.split('|').map((word, index) => [word, index + 1] as const),
  ),
);
const SEASON_PATTERNS = [
  // 2nd Season, 2ª Temporada, 2. Staffel
  pattern`(?:^|[\s.([-])(\d{1,2})(?:st|nd|rd|th|[ªºa.]|(?![\s.]series))[\s.]*${SEASON_WORD}(?![a-z]|${SEPARATOR}*\d{1,2}\b)`,
  // Season 2, S02, Season 2018, Season Two
  pattern`(?:^|[\s.([-])(?:${SEASON_WORD}${SEPARATOR}?|s(?=\d))(\d{1,2}|\d{4}(?![\s.]\d\d\b)|${CARDINALS})(?![\da-z])`,
  // Season II, Season - 2, Season #2
  pattern`^${SEASON_WORD}[\s.#-]+(\d{1,2}|${ROMAN_NUMERALS})$`,
  // The Complete Second Season
  pattern`(?:^|[\s.(-])(?:the[\s.])?(${ORDINALS})[\s.]season\b`,
  pattern`第(\d{1,2})[季期]`,
];

export function findSeasonMarker(text: string): SeasonMarker | null {
  if (SPECIALS_PATTERN.test(text)) return { season: 0, prefix: '' };
  for (const candidate of SEASON_PATTERNS) {
    const match = candidate.exec(text);
    if (!match) continue;
    const label = match[1]?.toLowerCase() ?? '';
    return {
      season: NUMBER_BY_WORD.get(label) ?? Number(label),
      prefix: text.slice(0, match.index),
    };
  }
  return null;
}
