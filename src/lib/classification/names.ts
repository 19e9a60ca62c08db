import { fragment, pattern, YEAR } from './patterns';
import { findTagIndex, hasEditionOrLanguageTag } from './releaseTags';

/** A file or directory name without its extension and its prefixes. */
export interface Name {
  /** Underscores are replaced by spaces, so that `\b` is a token boundary. */
  text: string;
  /** The index of the first technical tag in `text`, or its length. */
  tagIndex: number;
  hasTags: boolean;
  /** Whether it has the `[Group]` prefix, the checksum or the `445 VOSTFR` of a fansub release. */
  isFansub: boolean;
}

const DOMAIN = fragment`(?:www[\s.][\w-]+(?:[\s.][a-z]{2,6}){1,2} | [\w-]+\.(?:com|org|net))`;
const WEBSITE_PREFIX_PATTERN = pattern`^(?: [[({]\s*${DOMAIN}\s*[\])}][\s.-]* | ${DOMAIN}\s+-+\s+ | www\.[\w-]+\.(?:com|org|net)[\s.] )`;
const GROUP_PREFIX_PATTERN = pattern`^(?!\[${YEAR}\])(?:\[(?!s?\d\d?[ex]\d|\d\d?\.\d\d\])[^\]]*\][\s.★-]*)+`;
/** `(Group) Title - 05 (A1B2C3D4)`. Without the checksum, the parentheses can be part of a title. */
const PARENTHESIZED_GROUP_PATTERN = /^\(([^()]+)\)(?=.*[[(][\dA-F]{8}[\])])/;
/** `FR - Title`, as recordings of IPTV catalogues are named. */
const LANGUAGE_PREFIX_PATTERN = /^(?:ENG?|FRE?|DE|GER|ITA|SPA|RUS|NL)\s-\s(?=[A-Z][a-z])/;
/** The Chinese or Japanese title that a release puts before the English one. */
const CJK_TITLE_PREFIX_PATTERN =
  /^[\u3040-\u30ff\u4e00-\u9fff]+\d?[\s.](?=[A-Z][a-z]+\.)(?!Season|Ep|Part|Vol|Blu)/;
const BRACKETED_FIELD_PATTERN = /\[([^\]]*)\]/g;
const CHECKSUM_PATTERN = /[[(][\dA-F]{8}[\])]/i;
const SUBTITLED_NUMBER_PATTERN = /\s(?:0\d|\d{3})\svost(?:fr|a)?\b/i;
const NON_ASCII_PATTERN = /[^\x20-\x7e]/;

/** Reads a numeral from 1 to 99. */
function parseChineseNumeral(numeral: string): number {
  const [first = 0, units] = numeral
    .split('十')
    .map((digit) => (digit === '' ? 0 : '一二三四五六七八九'.indexOf(digit) + 1));
  return units === undefined ? first : (first || 1) * 10 + units;
}

function normalizePunctuation(text: string): string {
  if (!NON_ASCII_PATTERN.test(text)) return text;
  return text
    .normalize('NFC')
    .replace(/[\u200b\u200e\u200f\ufeff]/g, '')
    .replace(/\s/g, ' ')
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(/[（）［］０-９]/g, (character) => character.normalize('NFKC'))
    .replace(/【/g, '[')
    .replace(/】/g, ']')
    .replace(
      /第([一二三四五六七八九十]{1,3})(?=[季期集話话])/g,
      (_marker, numeral: string) => `第${parseChineseNumeral(numeral)}`,
    );
}

function isTitleField(field: string): boolean {
  return (
    !/^(?:\d{4}|ch[st]|big5|gb)$/i.test(field) &&
    findTagIndex(field) === field.length &&
    !hasEditionOrLanguageTag(field)
  );
}

/** Rewrites `[Group][Title][05][720p]` as `Title - 05 [720p]`. */
function unwrapBracketedFields(prefix: string): string {
  const fields = Array.from(prefix.matchAll(BRACKETED_FIELD_PATTERN), (match) => match[1] ?? '');
  const numberIndex = fields.findIndex(
    (field, index) => index > 0 && /^\d{1,3}(?:v\d|[\s(]?end\)?|-\d+)?$/i.test(field),
  );
  const endIndex = numberIndex > 0 ? numberIndex : 2;
  const titleIndex = Math.max(0, fields.slice(0, endIndex).map(isTitleField).lastIndexOf(true));
  const tags = fields.slice(Math.max(numberIndex, titleIndex) + 1).map((field) => `[${field}]`);
  return `${fields[titleIndex]}${numberIndex > 0 ? ` - ${fields[numberIndex]}` : ''} ${tags.join('')}`;
}

export function parseName(rawName: string): Name {
  const separatorPattern = /^[^\s.]+\+[^\s.]+\+\w/.test(rawName) ? /[_+]/g : /_|%20/g;
  const fullText = normalizePunctuation(rawName)
    .replace(separatorPattern, ' ')
    .trim()
    .replace(WEBSITE_PREFIX_PATTERN, '')
    .replace(LANGUAGE_PREFIX_PATTERN, '')
    .replace(PARENTHESIZED_GROUP_PATTERN, '[$1]')
    .replace(CJK_TITLE_PREFIX_PATTERN, '');
  const prefix = GROUP_PREFIX_PATTERN.exec(fullText)?.[0] ?? '';
  const remainder = fullText.slice(prefix.length);
  const isTitleInPrefix =
    prefix !== '' && /^(?:$|\(\d{4}\)|\d{4}\.\d{3,4}p|\d{2,3}[\s.]*(?:\[|$))/.test(remainder);
  const text = isTitleInPrefix ? unwrapBracketedFields(prefix) + remainder : remainder;
  const tagIndex = findTagIndex(text);
  return {
    text,
    tagIndex,
    hasTags: tagIndex < text.length,
    isFansub: prefix !== '' || CHECKSUM_PATTERN.test(text) || SUBTITLED_NUMBER_PATTERN.test(text),
  };
}
