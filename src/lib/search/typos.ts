import Fuse from 'fuse.js';

const MIN_WORD_LENGTH = 4;
const MIN_CJK_WORD_LENGTH = 3;
const MAX_WORD_LENGTH = 24;
const CJK_PATTERN = /[\u3040-\u9fff\uac00-\ud7af]/;
// A different digit is a different year or episode, not a typo.
const UNCORRECTABLE_PATTERN = /\d/;

/** Spellings of a word with one character wrong, missing, extra or swapped. */
interface TypoPatterns {
  /** A part of every one of `variants`, so one cheap test rules them all out. */
  fragment: string;
  /** `?` stands for any character. */
  variants: string[];
}

/** Returns null for a word that has to match exactly. `word` is normalised search text. */
export function createTypoPatterns(word: string): TypoPatterns[] | null {
  const characters = [...word];
  const minLength = CJK_PATTERN.test(word) ? MIN_CJK_WORD_LENGTH : MIN_WORD_LENGTH;
  if (characters.length < minLength || characters.length > MAX_WORD_LENGTH) return null;
  if (UNCORRECTABLE_PATTERN.test(word)) return null;

  const getSlice = (start: number, end?: number): string => characters.slice(start, end).join('');
  const variants = characters.flatMap((character, index) => {
    const head = getSlice(0, index);
    return [
      `${head}?${getSlice(index + 1)}`,
      `${head}?${getSlice(index)}`,
      `${head}${getSlice(index + 1)}`,
      `${head}${getSlice(index + 1, index + 2)}${character}${getSlice(index + 2)}`,
    ];
  });
  // A text that contains a variant also contains each shorter variant that is part of it.
  const minimalVariants = [...new Set(variants)].filter(
    (variant) =>
      !variants.some((other) => other.length < variant.length && variant.includes(other)),
  );
  // Only swapping the middle characters alters both halves. Leaving one of them out of the second
  // half saves a test for that spelling, but too many texts contain a one-letter fragment.
  const middleIndex = Math.floor(characters.length / 2);
  const gapLength = characters.length > MIN_WORD_LENGTH ? 1 : 0;
  const halves = [getSlice(0, middleIndex), getSlice(middleIndex + gapLength)];
  const getFragment = (variant: string): string =>
    halves.find((half) => variant.includes(half)) ?? variant;
  return [...new Set(minimalVariants.map(getFragment))].map((fragment) => ({
    fragment,
    variants: minimalVariants.filter((variant) => getFragment(variant) === fragment),
  }));
}

interface Spelling {
  word: string;
  cost: number;
}

/** The words of `vocabulary` that resemble `word`, the closest first. */
function listSpellings(word: string, vocabulary: Fuse<string>): Spelling[] {
  // fuse.js scores substrings, so a much longer word would tie with the intended one.
  return vocabulary
    .search(word)
    .map(({ item, score = 0 }) => ({
      word: item,
      cost: score + Math.abs(item.length - word.length) / item.length / 2,
    }))
    .sort((left, right) => left.cost - right.cost);
}

/** Respells `words` after the most similar of `titles`; returns null when none is similar. */
export function correctWords(words: string[], titles: string[]): string[] | null {
  const titleWords = [...new Set(titles.flatMap((title) => title.split(' ')))];
  const vocabulary = new Fuse(titleWords, {
    includeScore: true,
    threshold: 0.5,
    ignoreFieldNorm: true,
  });
  const spellingsByWord = words.map((word) => [
    { word, cost: 0 },
    ...(titles.every((title) => title.includes(word)) ? [] : listSpellings(word, vocabulary)),
  ]);

  let best: { words: string[]; cost: number } | null = null;
  for (const title of titles) {
    const spellings = spellingsByWord.flatMap(
      (candidates) => candidates.find(({ word }) => title.includes(word)) ?? [],
    );
    const cost = spellings.reduce((sum, spelling) => sum + spelling.cost, 0);
    if (spellings.length === words.length && cost < (best?.cost ?? Infinity)) {
      best = { words: spellings.map(({ word }) => word), cost };
    }
  }
  return best?.words ?? null;
}
