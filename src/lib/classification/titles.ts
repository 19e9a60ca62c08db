import { normalizeSearchText } from '../text/normalize';
import { fragment, pattern, YEAR } from './patterns';
import {
  findTagIndex,
  removeParenthesizedTags,
  removeTagsBeforeSeason,
  removeTagsBeforeYear,
  removeTrailingTags,
} from './releaseTags';
import type { TitleAndYear } from './types';

const ANNOTATION_PATTERN = /\[[^\]]*\]|\{[^}]*\}|[[({][^\])}]*$|\((?:tv|dvd|bd|vhs|[\da-f]{8})\)/gi;
const EDGE_PUNCTUATION_PATTERN = /^[\s.,:;|~\])-]+|(?:[\s,:;|#-]|(?<!\w)~)+$/g;
/** A separating dot, or in group 1 a word that keeps its dots, such as `S.W.A.T.` and `2.0`. */
const DOT_PATTERN = /(?<![^\s.])((?:[A-Z]\.)+[A-Z](?:\.|(?!\S))|\d\.0(?![^\s.]))|\./g;
/** The dot of `Title Name.S01E02`, but not that of an acronym or an ellipsis. */
const FINAL_DOT_PATTERN = /(?<!\.|\.[A-Z])\.$/;
/** `cold-front-rising`, a title taken from a URL. */
const SLUG_PATTERN = /^[a-z\d]+(?:-[a-z\d]+){2,}$/;
/** The number that MakeMKV gives to each title of a disc. */
export const DISC_TITLE_SUFFIX_PATTERN = /\st\d\d$/;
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
const SHOW_YEAR_PATTERN = pattern`[\s.-](${YEAR})(?:-${YEAR})?[\s.([-]*$`;

/** Removes annotations in brackets and replaces separating dots with spaces. */
export function cleanTitle(text: string): string {
  const bareText = text
    .replace(FINAL_DOT_PATTERN, '')
    .replace(ANNOTATION_PATTERN, ' ')
    .replace(EDGE_PUNCTUATION_PATTERN, '');
  if (SLUG_PATTERN.test(bareText)) return bareText.replace(/-/g, ' ');
  const isDotSeparated = !bareText.includes(' ') || /[a-z]\.\w+\.\w|\.-\./i.test(bareText);
  return (isDotSeparated ? bareText.replace(DOT_PATTERN, '$1 ') : bareText)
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
      /\d/.test(text.charAt(endIndex)) || title.endsWith('.') ? '' : title,
    );
  const title =
    match?.index === endIndex
      ? removeTagsBeforeYear(head.replace(SORT_PREFIX_PATTERN, ''))
      : removeTrailingTags(head.replace(DISC_TITLE_SUFFIX_PATTERN, ''), precedesTag);
  return {
    title: cleanTitle(removeParenthesizedTags(title)),
    year: match?.year ?? null,
    suffix: text.slice(match?.index === endIndex ? match.endIndex : endIndex),
  };
}

/** Reads the text before an episode or season marker, or the name of a show's directory. */
export function parseShowTitle(text: string): TitleAndYear {
  const head = removeTagsBeforeSeason(text.slice(0, findTagIndex(text))).replace(
    COMPLETE_PACK_PATTERN,
    '',
  );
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
