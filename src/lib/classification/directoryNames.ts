import { fragment, pattern, SEPARATOR } from './patterns';
import type { LibraryKind } from './types';

const QUALIFIER = fragment`(?:(?:
  my | all | new | old | kids?'?s? | children'?s | hd | uhd | 4k | 3d | \d{1,4}p? | animated | anime | classic | foreign | documentary
)${SEPARATOR}+)?`;
const QUALITY_SUFFIX = fragment`(?:${SEPARATOR}*\(?(?:hd|uhd|4k|3d|\d{3,4}p|kids|library|archive)\)?)?`;

export const LIBRARY_PATTERNS: [LibraryKind, RegExp][] = [
  [
    'homeVideos',
    pattern`^(?:my\s|our\s)?(?:(?:home|family|personal)${SEPARATOR}?videos?|home${SEPARATOR}?(?:movies?|films?))\b(?!\s\(\d{4}\))`,
  ],
  [
    'movies',
    pattern`^${QUALIFIER}(?:
    movies? | films? | filme[rns]? | filmy | pel[ií]culas | cinema | фильмы | кино | 映画 | 电影 | 電影 | 영화
  )(?:\s?\d)?${QUALITY_SUFFIX}$`,
  ],
  [
    'tv',
    pattern`^${QUALIFIER}(?:
    tv\s?\d? | (?:tv${SEPARATOR}?)?(?:shows|s[eé]ries?|serien|serier|seriale?s?) | s[eé]ries?\stv | television | animes? |
    recorded${SEPARATOR}tv | cartoons |
    сериалы | 电视剧 | 電視劇 | ドラマ | アニメ | 드라마
  )${QUALITY_SUFFIX}$`,
  ],
];

/** `Christmas Movies`. It counts only outside other libraries, where it could be a title. */
export const MOVIE_GENRE_PATTERN = pattern`^(?!family|our|holiday|vacation|wedding|baby|i?phone|gopro|drone|camera|super|\d+mm)
  [^\s.]+\s(?:movies|films)$`;

/** Where people keep their own recordings. */
export const PERSONAL_PATTERN = pattern`^(?:
  dcim | camera(?:\s(?:roll|uploads))? | family | photos | pictures | i?phone | gopro | drone | holidays? | vacations? |
  avchd | whatsapp.* | (?:samsung\s)?(?:samsung|galaxy)\ss\d\d?
)$`;

/** Names that are not a title. */
export const GENERIC_PATTERN = pattern`^(?:
  media | multimedia | videos? | downloads? | torrents? | completed? | incoming | unsorted | misc | new(?:\sfolder)? |
  te?mp | public | shared? | data | library | plex | mnt | home | nas | server | storage | [a-z]: | .?
)$`;

/** Directories that add nothing to the one above: a disc's structure, a quality or a random name. */
export const TRANSPARENT_PATTERN = pattern`^(?:
  video\sts | bdmv | stream | episodes | \d{3,4}p | (?=(?:[a-z-]*\d){5})[\da-z]{16,} | [\da-z]{8}(?:-[\da-z]{6,12}){3,}
)$`;

/** Directories that name one of several shows with the title of the directory above. "Us" is a title. */
export const SHOW_VARIANT_PATTERNS = [
  /^(?:UK|USA?|AU|NZ|CA)$/,
  pattern`^(?:the\s)?(?:classic|original|modern|revival|reboot|remake|british|american|australian?)(?:\sseries)?$`,
];

/** Directories of several movies. */
export const COLLECTION_PATTERN = pattern`\b(?:collection|trilogy|saga|box\s?set|best\sof|top\s\d+|movies|films)\b | \d{4}\s?-\s?\d{4}\b`;

export const DISC_PATTERN = pattern`^(?:cd|dvd|dis[ck]|part|vol(?:ume)?|book|arc)${SEPARATOR}*(\d{1,2})(?:$|(?<=^(?:book|arc)\s\d+)\s-\s)`;

export const EXTRAS_PATTERN = pattern`^(?:
  extras? | bonus(?:\s(?:features|disc))? | special\sfeatures | featurettes? | trailers? | samples? |
  deleted[\s.]scenes | behind[\s.]the[\s.]scenes
)$`;

/** The other directories for extras in Plex and Jellyfin, which people also use for other things. */
export const AMBIGUOUS_EXTRAS_PATTERN = pattern`^(?:interviews|scenes|shorts|clips|others?|backdrops)$`;
