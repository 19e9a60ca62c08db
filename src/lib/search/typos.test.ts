import fc from 'fast-check';
import { createTypoPatterns } from './typos';

const TYPOS = {
  wrong: (word, index) => `${word.slice(0, index)}z${word.slice(index + 1)}`,
  missing: (word, index) => `${word.slice(0, index)}${word.slice(index + 1)}`,
  extra: (word, index) => `${word.slice(0, index)}z${word.slice(index)}`,
  swapped: (word, index) =>
    `${word.slice(0, index)}${word.charAt(index + 1)}${word[index]}${word.slice(index + 2)}`,
};

function isMatch(patterns, text) {
  return patterns.some(
    ({ fragment, variants }) =>
      text.includes(fragment) &&
      variants.some((variant) => new RegExp(variant.replace('?', '.')).test(text)),
  );
}

it.each(Object.keys(TYPOS))('matches the intended word when any one character is %s', (kind) => {
  const property = fc.property(fc.stringMatching(/^[a-f]{5,12}$/), fc.nat(), (word, position) => {
    expect(isMatch(createTypoPatterns(TYPOS[kind](word, position % word.length)), word)).toBe(true);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

it('does not match a word with two separate typos', () => {
  expect(isMatch(createTypoPatterns('mztrzx'), 'matrix')).toBe(false);
});

it.each(['cat', '1999', 's01e02'])('requires an exact match for "%s"', (word) => {
  expect(createTypoPatterns(word)).toBeNull();
});
