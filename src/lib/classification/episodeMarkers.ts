import { EPISODE_WORD, fragment, pattern, SEASON_WORD, SEPARATOR, YEAR } from './patterns';

export interface EpisodeMarker {
  season: number | null;
  episode: number | null;
  endEpisode: number | null;
  airDate: string | null;
  /** The text before and after the marker. */
  prefix: string;
  suffix: string;
}

// In every list of patterns, group 1 is the season, or empty, and group 2 is the episode.

const NUMBER_END = fragment`(?:v\d)?(?![\da-z'])`;
/** The letter of `07a`, one segment of a cartoon episode. */
const SEGMENT_LETTER = fragment`(?<=\d\d)(?=[a-c](?:\s|$))`;
const NOT_A_YEAR = fragment`(?!${YEAR}\b)`;

/** Markers that mean an episode wherever the file is. */
export const SEASON_AND_EPISODE_PATTERNS = [
  // S01E02, S01 E02, S01.EP02, S01xE02, S2018E14
  pattern`\bs(\d{1,4})[\s.:x-]{0,3}e(?:p[\s.(]{0,2}|[\s.])?(\d{1,5})(?!\d)`,
  // TitleS01E02, S01x02, T01E02
  pattern`(?:s|\bt)(\d\d|\d{4})(?:xe?|e)(\d{2,3})(?!\d)`,
  // 2 сезон 5 серия, 2-й сезон 5-я серия, 2. Sezon 7. Bölüm, 2.sez.5.ser
  pattern`\b(\d{1,2})(?:-й)?[\s.]*(?:сезон|sez(?:on)?)[\s.,]*(\d{1,3})(?:-я)?[\s.]*(?:${EPISODE_WORD}|ser|сер)`,
  // Season 5 Episode 6, Staffel 2 - Folge 3, S2 Episode 3
  pattern`(?<![\da-z])(?:${SEASON_WORD}|se?)[\s.№-]*(\d{1,4})[\s.,:([\])-]*(?:${EPISODE_WORD}|e)[\s.№-]*(\d{1,4})(?!\d)`,
];

/** 3x07 and 2018x14, but not 1920x1080 or the `5.1x264` of a release name. */
const CROSS_PATTERN = pattern`(?<![\da-z]|\b[257]\.(?=[01]x\d\b))(\d{1,2}|${YEAR})(?:[x×х]e?(?!26[45])|\s[x×]\s(?=\d\d\b))(\d{1,3})(?![\dp])`;

export const CROSS_PATTERNS = [
  CROSS_PATTERN,
  // Title3x07
  pattern`(?<=[a-z]{3})(\d{1,2})x(\d\d)\b`,
];

/** Markers that mean an episode in the name of a directory. */
export const EPISODE_DIRECTORY_PATTERNS = [
  ...SEASON_AND_EPISODE_PATTERNS,
  CROSS_PATTERN,
  // [Cap.102]
  pattern`\[cap[\s.]{0,2}(\d{1,2})(\d\d)(?!\d)`,
];

/** Markers that a movie or a home video can also have, in descending order of certainty. */
export const LABELLED_NUMBER_PATTERNS = [
  // Cap.102
  pattern`\bcap[\s.]{0,2}(\d{1,2})(\d\d)(?!\d)`,
  // T2 Ep 5, where T stands for "temporada"
  pattern`\bt(\d{1,2})[\s.-]+(?:${EPISODE_WORD}|e)[\s.]*(\d{1,3})(?!\d)`,
  // Episode 1.22, Title - 6.01 - Name, [5.01], 01E06
  pattern`(?:\bepisode\s|\s-\s(?=[\d.]+\s-\s)|\[(?=[\d.]+\])|\s(?=\d\de\d\d\b))(\d{1,2})[.e](\d\d)\b\]?`,
  // Title 2of6
  pattern`\b()(\d{1,2})(?:of|iz|из)\d{1,2}[\s.-]+(?=[a-z]+[\s.])`,
  // Episode 11, Folge 03, Ep.5
  pattern`(?<![a-z])()${EPISODE_WORD}${SEPARATOR}*#?(\d{1,4})(?!\d)`,
  // 2nd Season - 03
  pattern`\b(\d)(?:st|nd|rd|th)[\s.]season${SEPARATOR}+(\d{1,3})${NUMBER_END}`,
  // S2 - 03, Season 2 [03], S02.03, Series 2 Part 3
  pattern`\b(?:s|${SEASON_WORD}[\s.]?)(\d{1,2})\)?(?:\s+-\s*|-(?=\d\d)|[\s.]\[?)(?:part[\s.](?:\d\s+-\s+)?)?${NOT_A_YEAR}(\d{1,4})${NUMBER_END}`,
  // E1024
  pattern`(?<![^\s.-])()e(\d{2,4}|\d$)(?:v\d)?(?![\da-df-z])`,
  // 第5話, 5화
  pattern`()第?(\d{1,4})[集話话화회]`,
  // 5. Bölüm, 5 серия
  pattern`\b()(\d{1,3})[\s.]+(?:b[oö]l[uü]m|blm|серия|сер\.|seri[jy]a)`,
];

/** `Title Part 2`, an episode of a miniseries when its source is television. */
export const MINISERIES_PATTERNS = [pattern`[\s.-]()(?:part|pt)[\s.]?(\d{1,2})\b`];

/** `Title - 05`, the form of an absolute number. */
export const DASHED_NUMBER_PATTERNS = [
  pattern`[\s.]-[\s.]+()[#(]?${NOT_A_YEAR}(\d{2,4})(?:v\d)?(?=\s*$|[\s.]*[[(]|[\s.]+-|-\d)`,
  pattern`[\s.]-[\s.]+()#?${NOT_A_YEAR}(\d{1,4})(?:${NUMBER_END}|${SEGMENT_LETTER})`,
];

/** `2-04 Title` and `2.04 Title`. */
export const LEADING_SEASON_PATTERNS = [pattern`^(\d|0\d)[.-](\d\d)(?=\s|$)`];

/** `04 - Title` and `Chapter 4 - Title`. */
export const LEADING_NUMBER_PATTERNS = [
  pattern`^(?:(?:chapter|chapitre|kapitel|part|teil|deel)[\s.]?)?()${NOT_A_YEAR}(\d{1,4})(?:${NUMBER_END}|${SEGMENT_LETTER})`,
];

/** ` 4 Title` and ` (4)`, which count only directly after the title of their show. */
export const AFTER_SHOW_TITLE_PATTERNS = [pattern`^[\s.]\(?()(\d{1,3})(?:\)|(?=\s))`];

/** Numbers that are unlike a word of a title. */
export const PADDED_NUMBER_PATTERNS = [
  // Title 3 of 6
  pattern`\b()(\d{1,2})[\s.]?of[\s.]?\d{1,2}\b`,
  // Title [05], Title #05
  pattern`()(?:\[(?=\d{2,3}(?:v\d)?\])|#)(\d{1,4})\]?`,
  // Title 05, but not Title 007
  pattern`[\s.-]()(?<!\d-)(0[1-9]|0[1-9]\d)${NUMBER_END}`,
  // Title SP01, Title OVA2
  pattern`(?<=\s(?:sp|ex|ova|oad))()(\d{1,2})${NUMBER_END}`,
  // Title 13-15
  pattern`\s()(\d{2,3})(?=-\d{2,3}\s*\[)`,
];

/** Numbers without a marker, which count only inside a show or in a release name. */
export const BARE_NUMBER_PATTERNS = [
  // Title 1.05
  pattern`\s(\d{1,2})\.(\d\d)(?=\s|$)`,
  // Title.02.09, Title_02_09
  pattern`[\s.-](?<!\d[.-])(0[1-9])[\s.](\d\d)(?=[\s.]*$|\.[a-z]|\s[-[(])`,
  // The last number before the tags
  pattern`[\s.-]()(?<!\d-|of[\s.])${NOT_A_YEAR}(\d{2,4})(?:v\d)?(?=(?:-\d{2,4})?[\s.]*(?:$|[[(](?!\d\d\])|-[\s.]))`,
  ...PADDED_NUMBER_PATTERNS,
  pattern`[\s.-]()${NOT_A_YEAR}(\d{2,4})${NUMBER_END}`,
];

/** `title.412.hdtv-group` and `title.0412.hdtv-group`, the compact forms of S04E12. */
export const COMPACT_NUMBER_PATTERNS = [
  pattern`(?:^|(?<!-)[\s.])(?!${YEAR}|720|1080|0\d\d\b)(0?[1-9]|[1-9]\d)(0[1-9]|[12]\d)(?=[\s.-]|$)`,
];

/** Numbers that count only when they repeat the season of their directory. */
export const REPEATED_SEASON_PATTERNS = [
  // 1905 and 2005, which are years anywhere but in season 19 and 20
  pattern`(?:^|[\s.])(19|20)([0-3]\d)(?=\s-\s|$)`,
  // Title 3-20 and 3.20.Title, unless another number precedes them
  pattern`(?:^|[\s.])(\d{1,2})[.-](\d\d)(?=\s|$|\.[a-z])(?<!\b\d\d\s-.+)`,
  // 03_20 - Title
  pattern`^(\d{1,2})\s(\d\d)(?=\s-|$)`,
];

/** `Title 4` and `Part 4`, which count only in the directory of a season or a show. */
export const SINGLE_DIGIT_PATTERNS = [
  pattern`(?:^|[\s.-])(?:(?:part|pt)[\s.]?)?()(\d)(?=[\s.[(]*$|\s\[)`,
];

/** What can follow an episode number to name a further episode. Groups 1 and 3 repeat the season. */
const NEXT_EPISODE_PATTERN = pattern`^(?:v\d)?(?:
  (?:[\s.,&+-]{0,3}|[\s.](?:to|and)[\s.]) (?:s(\d{1,4})[\s.]?)? ep?(\d{1,5})(?!\d) |
  [\s.&+-]{0,3} (\d{1,4})?x e?(?!26[45])(\d{1,3})(?!\d) |
  (?:[-+~&]|\s(?:[&+~]|and|en|et|und)\s|\.and\.|(?:,\s?|\sto\s)(?=\d{2,4}(?:\s[-[(]|$)))(\d{1,4})${NUMBER_END}(?!\.\d\b|[\s-]bit) |
  [\s.](\d\d)(?=\.[a-z]|\s[-[]|$)
)`;
const MAX_EPISODES_PER_FILE = 30;

function readEndEpisode(
  season: number | null,
  episode: number,
  text: string,
): Pick<EpisodeMarker, 'endEpisode' | 'suffix'> {
  const match = NEXT_EPISODE_PATTERN.exec(text);
  if (!match) return { endEpisode: null, suffix: text };
  const nextEpisode = Number(match[2] ?? match[4] ?? match[5] ?? match[6]);
  const nextSeason = Number(match[1] ?? match[3] ?? season);
  // After a mere space or dot, any number but the next one is the start of the episode's title.
  const maxEpisode = episode + (match[6] === undefined ? MAX_EPISODES_PER_FILE : 1);
  if (nextSeason !== Number(season) || nextEpisode <= episode || nextEpisode > maxEpisode)
    return { endEpisode: null, suffix: text };
  const { endEpisode, suffix } = readEndEpisode(season, nextEpisode, text.slice(match[0].length));
  return { endEpisode: endEpisode ?? nextEpisode, suffix };
}

/** Returns the text after `match`, in which the `.104` after a compact `103` becomes `-04`. */
function getTextAfterMarker(match: RegExpExecArray): string {
  const [markerText, season, episode] = match;
  const text = match.input.slice(match.index + markerText.length);
  if (!season || !markerText.endsWith(`${season}${episode}`)) return text;
  return text.replace(/^[\s.,&+-]{1,3}(\d{1,2})(\d\d)\b/, (number, nextSeason, nextEpisode) =>
    nextSeason === season ? `-${nextEpisode}` : number,
  );
}

/** Returns the marker of the first of `patterns` that matches `text`. */
export function findEpisodeMarker(text: string, patterns: RegExp[]): EpisodeMarker | null {
  for (const candidate of patterns) {
    const match = candidate.exec(text);
    if (!match) continue;
    const season = match[1] ? Number(match[1]) : null;
    const episode = Number(match[2]);
    const { endEpisode, suffix } = readEndEpisode(season, episode, getTextAfterMarker(match));
    return {
      season,
      episode,
      endEpisode,
      airDate: null,
      prefix: text.slice(0, match.index),
      suffix,
    };
  }
  return null;
}

/** Reads episode 412 of season 4 as its episode 12. */
export function splitSeasonFromEpisode(marker: EpisodeMarker, season: number): EpisodeMarker {
  const { episode, endEpisode } = marker;
  if (episode === null || episode % 100 === 0 || Math.floor(episode / 100) !== season)
    return marker;
  return {
    ...marker,
    season,
    episode: episode % 100,
    endEpisode: endEpisode === null ? null : endEpisode % 100,
  };
}
