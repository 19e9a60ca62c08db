import { getAlpha2Code, getName, registerLocale, toAlpha2 } from '@cospired/i18n-iso-languages';
import englishNames from '@cospired/i18n-iso-languages/langs/en.json';

registerLocale(englishNames);

export function getLanguageName(languageCode: string): string | null {
  return getName(languageCode, 'en') ?? null;
}

/** Returns the ISO 639-1 code of `fr`, `fre`, `fra` or `French`, or null for any other word. */
export function parseLanguage(word: string): string | null {
  const code = getAlpha2Code(word, 'en') ?? toAlpha2(word);
  return code !== undefined && getLanguageName(code) !== null ? code : null;
}
