const NON_ASCII_PATTERN = /[^\x20-\x7e]/;
// Diacritics of Latin, Greek and Cyrillic, and the vowel points of Hebrew and Arabic.
const DIACRITIC_PATTERN = /[\u0300-\u036f\u0591-\u05bd\u064b-\u065f]/g;
const APOSTROPHE_PATTERN = /['`\u2018\u2019\u02bc]/g;
// ASCII, Latin-1, general and CJK punctuation. `%`, `#`, `+`, `&`, `@` and `$` are part of names.
const SEPARATOR_PATTERN =
  /[\s!"(-*,-/:-?[-_{-~\u00a1\u00ab\u00b7\u00bb\u00bf\u2010-\u2027\u3001\u3002\u3008-\u3011\u30fb]+/g;
const PLAIN_WORDS_PATTERN = /^[A-Za-z\d]+(?: [A-Za-z\d]+)*$/;
const LEADING_ARTICLE_PATTERN = /^(?:the|an?) (?=.)/;
const NUMBER_PATTERN = /0*(\d+)/g;

/** Letters that Unicode does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
};
const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

function foldCaseAndAccents(text: string): string {
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITIC_PATTERN, '')
    .replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .normalize('NFC');
}

/** Prefixes each number with its digit count, so that code point order is numeric order. */
function encodeNumbers(text: string): string {
  return text.replace(
    NUMBER_PATTERN,
    (_number, digits: string) => `${digits.length < 10 ? '0' : ''}${digits.length}${digits}`,
  );
}

/**
 * Returns lower-case words without accents or apostrophes, separated by single spaces. Apply it to
 * both the stored text and the query. The result can contain `%`, but not `_` or a backslash.
 */
export function normalizeSearchText(text: string): string {
  if (PLAIN_WORDS_PATTERN.test(text)) return text.toLowerCase();
  return foldCaseAndAccents(text)
    .replace(APOSTROPHE_PATTERN, '')
    .replace(SEPARATOR_PATTERN, ' ')
    .trim();
}

/** For titles: keys compare in natural order, ignoring case, accents and a leading article. */
export function createSortKey(title: string): string {
  return encodeNumbers(normalizeSearchText(title).replace(LEADING_ARTICLE_PATTERN, ''));
}

/** For file names: keys compare in natural order with `<`, ignoring case and accents. */
export function createNameSortKey(name: string): string {
  return encodeNumbers(foldCaseAndAccents(name));
}
