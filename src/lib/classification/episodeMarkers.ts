import type { Name } from './names';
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

// In every pattern of this file, group 1 is the season, or empty, and group 2 is the episode.

const NUMBER_END = fragment`(?:v\d)?(?![\da-z'])`;
const NOT_A_YEAR = fragment`(?!${YEAR}\b)`;

/** Markers that mean an episode wherever the file is. */
export const SEASON_AND_EPISODE_PATTERNS = [
  // S01E02, S01 E02, S01.EP02, S01xE02, S2018E14
  pattern`(?<![a-z])s(\d{1,4})[\s.:x-]{0,3}ep?[\s.]?(\d{1,5})(?!\d)`,
  // Season 5 Episode 6, Staffel 2 - Folge 3, S2 Episode 3
  pattern`(?<![a-z])(?:${SEASON_WORD}|s)${SEPARATOR}*(\d{1,4})[\s.,:([\])-]*(?:${EPISODE_WORD}|e)${SEPARATOR}*(\d{1,4})(?!\d)`,
  // 2 сезон 5 серия
  pattern`\b(\d{1,2})[\s.]*${SEASON_WORD}[\s.,]*(\d{1,3})[\s.]*${EPISODE_WORD}`,
  // 第2季第5集
  pattern`第(\d{1,2})[季期]\s*第?(\d{1,4})[集話话]`,
  // S01x02, T01E02
  pattern`\b[st](\d{1,4})[xe](\d{1,3})(?!\d)`,
];

/** 3x07 and 2018x14, but not 1920x1080 or the `5.1x264` of a release name. */
export const CROSS_PATTERNS = [
  pattern`(?<![\da-z]|\b(?:dd|ddp|dts|aac|ac3)?[257]\.(?=[01]x26))(\d{1,2}|${YEAR}(?!x26[45]))[x×х]e?(\d{1,3})(?![\dp])`,
];

/** Markers that a movie or a home video can also have, in descending order of certainty. */
export const LABELLED_NUMBER_PATTERNS = [
  // S2 - 03, Season 2 - 03, S02.03
  pattern`(?<![a-z])(?:s|${SEASON_WORD}[\s.]?)(\d{1,2})\)?(?:\s*-\s*|[\s.])${NOT_A_YEAR}(\d{2,4})${NUMBER_END}`,
  // 2nd Season - 03
  pattern`\b(\d)(?:st|nd|rd|th)[\s.]season${SEPARATOR}+(\d{1,3})${NUMBER_END}`,
  // Cap.102
  pattern`\bcap[\s.]?(\d{1,2})(\d\d)(?!\d)`,
  // Episode 11, Folge 03, Ep.5
  pattern`(?<![a-z])()${EPISODE_WORD}${SEPARATOR}*#?(\d{1,4})(?!\d)`,
  // E1024
  pattern`(?<![^\s.-])()e(\d{2,4}|\d$)(?:v\d)?(?![\da-df-z])`,
  // 第5話, 5화
  pattern`()第?(\d{1,4})[集話话화회]`,
  // 5. Bölüm, 5 серия
  pattern`\b()(\d{1,3})[\s.]+(?:b[oö]l[uü]m|серия)`,
];

/** `Title - 05`, the form of an absolute number. */
export const DASHED_NUMBER_PATTERNS = [
  pattern`[\s.]-[\s.]+()#?${NOT_A_YEAR}(\d{2,4})(?:v\d)?(?=\s*$|[\s.]*[[(]|[\s.]+-|-\d)`,
  pattern`[\s.]-[\s.]+()#?${NOT_A_YEAR}(\d{1,4})${NUMBER_END}`,
];

/** `04 - Title`, and `2-04 Title` with a season. */
export const LEADING_NUMBER_PATTERNS = [
  pattern`^(\d{1,2})[.-](\d\d)(?=\s|$)`,
  pattern`^()${NOT_A_YEAR}(\d{1,4})${NUMBER_END}`,
];

/** Numbers without a marker, which count only inside a show or in a release name. */
export const BARE_NUMBER_PATTERNS = [
  // Title 1.05
  pattern`\s(\d{1,2})\.(\d\d)(?=\s|$)`,
  // Title 3 of 6, Title Part 3
  pattern`\b()(\d{1,2})[\s.]?of[\s.]?\d{1,2}\b`,
  // Title [05], Title #05
  pattern`()(?:\[(?=\d{2,3}\])|#)(\d{1,4})\]?`,
  // The last number before the tags
  pattern`[\s.-]()(?<!\d-)${NOT_A_YEAR}(\d{2,4})(?:v\d)?(?=(?:-\d{2,4})?[\s.]*(?:$|[[(]|-[\s.]))`,
  pattern`[\s.-]()${NOT_A_YEAR}(\d{2,4})${NUMBER_END}`,
];

/** `Title 4` and `Part 4`, which count only in a season's directory. */
export const SINGLE_DIGIT_PATTERNS = [pattern`[\s.-](?:(?:part|pt)[\s.]?)?()(\d)$`];

/** What can follow an episode number to name a further episode. Group 1 repeats the season. */
const NEXT_EPISODE_PATTERN = pattern`^(?:
  [\s.&+-]{0,3} (?:s(\d{1,4})[\s.]?)? ep?(\d{1,4})(?!\d) |
  [\s.&+-]{0,3} (\d{1,4})?x e?(?!26[45])(\d{1,3})(?!\d) |
  (?:[-+~&]|\s[&+~]\s)(\d{1,4})(?![\da-df-z]|\.\d\b|[\s-]bit)
)`;
const MAX_EPISODES_PER_FILE = 30;

function readEndEpisode(
  season: number | null,
  episode: number,
  text: string,
): Pick<EpisodeMarker, 'endEpisode' | 'suffix'> {
  const match = NEXT_EPISODE_PATTERN.exec(text);
  const nextEpisode = Number(match?.[2] ?? match?.[4] ?? match?.[5]);
  const nextSeason = match?.[1] ?? match?.[3];
  const isSameSeason = nextSeason === undefined || Number(nextSeason) === season;
  if (
    !match ||
    !isSameSeason ||
    nextEpisode <= episode ||
    nextEpisode > episode + MAX_EPISODES_PER_FILE
  ) {
    return { endEpisode: null, suffix: text };
  }
  const { endEpisode, suffix } = readEndEpisode(season, nextEpisode, text.slice(match[0].length));
  return { endEpisode: endEpisode ?? nextEpisode, suffix };
}

/** Returns the marker of the first of `patterns` that matches `text`. */
export function findEpisodeMarker(text: string, patterns: RegExp[]): EpisodeMarker | null {
  for (const candidate of patterns) {
    const match = candidate.exec(text);
    if (!match) continue;
    const season = match[1] ? Number(match[1]) : null;
    const episode = Number(match[2]);
    const { endEpisode, suffix } = readEndEpisode(
      season,
      episode,
      text.slice(match.index + match[0].length),
    );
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

export function findMarkerBeforeTags(
  { text, tagIndex }: Name,
  patterns: RegExp[],
): EpisodeMarker | null {
  return findEpisodeMarker(text.slice(0, tagIndex), patterns);
}

/** Reads episode 412 as season 4, episode 12, unless that contradicts `knownSeason`. */
export function splitSeasonFromEpisode(
  marker: EpisodeMarker,
  knownSeason: number | null,
): EpisodeMarker {
  if (marker.season !== null || marker.episode === null || marker.episode <= 100) return marker;
  const season = Math.floor(marker.episode / 100);
  if (knownSeason !== null && season !== knownSeason) return marker;
  const endEpisode = marker.endEpisode === null ? null : marker.endEpisode % 100;
  return { ...marker, season, episode: marker.episode % 100, endEpisode };
}

const YEAR_FIRST_DATE_PATTERN = pattern`\b(${YEAR})${SEPARATOR}?([01]\d)${SEPARATOR}?([0-3]\d)\b`;
const YEAR_LAST_DATE_PATTERN = pattern`\b([0-3]\d)${SEPARATOR}([0-3]\d)${SEPARATOR}(${YEAR})\b`;

export function findAirDateMarker(text: string): EpisodeMarker | null {
  const yearFirstMatch = YEAR_FIRST_DATE_PATTERN.exec(text);
  const match = yearFirstMatch ?? YEAR_LAST_DATE_PATTERN.exec(text);
  if (!match) return null;
  const [year, second, third] = yearFirstMatch ? match.slice(1) : match.slice(1).reverse();
  const [month, day] = Number(second) > 12 ? [third, second] : [second, third];
  const dayCount = new Date(Date.UTC(Number(year), Number(month), 0)).getUTCDate();
  if (Number(month) < 1 || Number(month) > 12 || Number(day) < 1 || Number(day) > dayCount)
    return null;
  return {
    season: null,
    episode: null,
    endEpisode: null,
    airDate: `${year}-${month}-${day}`,
    prefix: text.slice(0, match.index),
    suffix: text.slice(match.index + match[0].length),
  };
}
