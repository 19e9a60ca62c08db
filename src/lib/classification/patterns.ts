/** Builds a case-insensitive pattern from a template whose white space is only layout. */
export function pattern(template: TemplateStringsArray, ...fragments: string[]): RegExp {
  return new RegExp(fragment(template, ...fragments), 'i');
}

/** Builds a part of a pattern. White space is removed, so a space is written as `\s`. */
export function fragment(template: TemplateStringsArray, ...fragments: string[]): string {
  return String.raw(template, ...fragments).replace(/\s+/g, '');
}

export const YEAR = fragment`(?:19\d\d|20[0-3]\d)`;

export const SEPARATOR = fragment`[\s.-]`;

export const SEASON_WORD = fragment`(?:
  seasons? | series | série | saison | staffel | temporada | temp? | stagione | seizoen | s[aä]song | s[æe]song? |
  sezon(?:a|ul)? | kausi | [eé]vad | musim | сезон | σεζόν | עונה | (?:ال)?موسم | 시즌 | シーズン
)`;

export const EPISODE_WORD = fragment`(?:
  [eé]pis[oó]d(?:e|io|ul)?s? | eps? | folge | aflevering | afl | avsnitt | afsnit | odcinek | jakso |
  cap[ií]tulo | cap | puntata | b[oö]l[uü]m | seri[jy]?a | серия | эпизод
)`;
