import { normalizeSearchText } from '../text/normalize';
import { fragment, pattern, YEAR } from './patterns';
import { findTagIndex, removeTagsBeforeYear, removeTrailingTags } from './releaseTags';
import type { TitleAndYear } from './types';

const ANNOTATION_PATTERN = /\[[^\]]*\]|\{[^}]*\}|[[({][^\])}]*$|\((?:tv|dvd|bd|vhs)\)/gi;
const EDGE_PUNCTUATION_PATTERN = /^[\s.,:;|~\])-]+|[\s,:;|~#-]+$/g;
/** A dot that is not part of an acronym such as `S.W.A.T`. */
const SEPARATING_DOT_PATTERN = /(?<!(?:^|[\s.])[A-Z])\.|\.(?![A-Z](?:\.|$))/g;
const TRAILING_ARTICLE_PATTERN = /^(.+), (the|an?)$/i;
const MONTH_OR_SEASON = fragment`(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec|spring|summer|autumn|fall|winter|christmas|xmas)[a-z]*\s\d`;
/** `(1995)`, `[1995 1080p]` and `(Director, 1995)`, but not a date such as `(June 1995)`. */
const BRACKETED_YEAR_PATTERN = pattern`
  [([] (?:(?!${MONTH_OR_SEASON})[a-z][^()[\]\d]*\s)? (${YEAR}|18[89]\d) (?:[\s,-](?!\d\d\b)[^()[\]]*)? [\])]
`;
const BARE_YEAR_PATTERN = new RegExp(pattern`(?<![^\s.,([-])${YEAR}(?![^\s.,()[\]-])`, 'g');
const LEADING_YEAR_PATTERN = pattern`^(${YEAR})\s-\s(?=\D)`;
const COMPLETE_PACK_PATTERN = pattern`(?:^|[\s.(-]+)(?:the[\s.])?complete(?:[\s.](?:series|collection))?[\s.)-]*$`;
/** `01 - ` and `3. `, which order the movies of a series. */
const SORT_PREFIX_PATTERN = pattern`^(?:0\d[\s.)-]+|\d{1,2}(?:\.\s|\s-\s)|\(\d{1,2}\)\s?)(?=[a-z])`;
const SHOW_YEAR_PATTERN = pattern`[\s.-](${YEAR})[\s.([-]*$`;

/** Removes annotations in brackets and replaces separating dots with spaces. */
export function cleanTitle(text: string): string {
  const bareText = text.replace(ANNOTATION_PATTERN, ' ').replace(EDGE_PUNCTUATION_PATTERN, '');
  const isDotSeparated = !bareText.includes(' ') || /[a-z]\.\w+\.\w|\.-\./i.test(bareText);
  return (isDotSeparated ? bareText.replace(SEPARATING_DOT_PATTERN, ' ') : bareText)
    .replace(/\s+/g, ' ')
    .replace(EDGE_PUNCTUATION_PATTERN, '')
    .replace(TRAILING_ARTICLE_PATTERN, '$2 $1');
}

/** Equal for the spellings of one title: case, accents, punctuation, "&" and "The" do not count. */
export function createTitleKey(title: string): string {
  const key = normalizeSearchText(title.replace(/&/g, ' and '))
    .replace(/^the /, '')
    .replace(/ /g, '');
  return key === '' ? title : key;
}

interface YearMatch {
  year: number;
  index: number;
  endIndex: number;
}

function toYearMatch(match: RegExpMatchArray | null | undefined): YearMatch | null {
  if (match?.index === undefined) return null;
  return {
    year: Number(match[1] ?? match[0]),
    index: match.index,
    endIndex: match.index + match[0].length,
  };
}

export function findBracketedYear(text: string): YearMatch | null {
  return toYearMatch(BRACKETED_YEAR_PATTERN.exec(text));
}

/** The last year before the tags, since a title can contain one; otherwise the first after them. */
function findBareYear(text: string, tagIndex: number): YearMatch | null {
  const matches = [...text.matchAll(BARE_YEAR_PATTERN)].filter(({ index }) => index > 0);
  return toYearMatch(matches.filter(({ index }) => index < tagIndex).pop() ?? matches[0]);
}

interface MovieTitle extends TitleAndYear {
  /** The text after the title and year. */
  suffix: string;
}

export function parseMovieTitle(text: string, tagIndex: number): MovieTitle {
  const match =
    findBracketedYear(text) ??
    findBareYear(text, tagIndex) ??
    toYearMatch(LEADING_YEAR_PATTERN.exec(text));
  if (match?.index === 0) {
    const remainder = text.slice(match.endIndex);
    return { ...parseMovieTitle(remainder, findTagIndex(remainder)), year: match.year };
  }
  const endIndex = Math.min(match?.index ?? text.length, tagIndex);
  const precedesTag = endIndex === tagIndex && tagIndex < text.length;
  // In a release name, parentheses before the year hold a translated title.
  const head = text
    .slice(0, endIndex)
    .replace(/(?<=\w[\s.])\([^()]+\)[\s.]$/, (title) =>
      /\d/.test(text.charAt(endIndex)) ? '' : title,
    );
  const title =
    match?.index === endIndex
      ? removeTagsBeforeYear(head.replace(SORT_PREFIX_PATTERN, ''))
      : removeTrailingTags(head, precedesTag);
  return {
    title: cleanTitle(title),
    year: match?.year ?? null,
    suffix: text.slice(match?.index === endIndex ? match.endIndex : endIndex),
  };
}

/** Reads the text before an episode or season marker, or the name of a show's directory. */
export function parseShowTitle(text: string): TitleAndYear {
  const head = text.slice(0, findTagIndex(text)).replace(COMPLETE_PACK_PATTERN, '');
  const match = findBracketedYear(head) ?? toYearMatch(SHOW_YEAR_PATTERN.exec(head));
  const title = match ? cleanTitle(head.slice(0, match.index)) : '';
  return match && title !== ''
    ? { title, year: match.year }
    : { title: cleanTitle(head), year: null };
}

/** Reads the text after an episode marker. */
export function parseEpisodeTitle(text: string): string | null {
  const tagIndex = findTagIndex(text);
  const title = cleanTitle(removeTrailingTags(text.slice(0, tagIndex), tagIndex < text.length));
  // Sonarr puts the absolute number of an anime episode before its title.
  return title === '' ? null : title.replace(/^\d{3,4}(?:-\d+)? - /, '');
}
