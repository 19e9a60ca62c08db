import { fragment, pattern } from './patterns';

/** Tags that only a copy of a published film or programme carries. */
const SOURCE_TAG = fragment`
  blu-?ray | (?:bd|br|dvd|hd|web|tv|vhs|sat|dvb|uhd|hddvd|hdtv|cam|ld|dl)[\s.-]?(?:rip|mux|remux) | remux |
  web[\s.-]?dl(?:rip|mux)? | web-?(?:hd|cap) | web(?=[\s.][hx]\.?26) | [hps]dtv | hd-?(?:dvd|cam|ts|tc) | dsr |
  (?:dvd|bd)-?scr | dvd-?[r59] | bd(?:25|50) | telesync | telecine | screener | amzn | dsnp | hmax | atvp |
  xvid | divx | x\.?26[45] | h\.?26[45](?=-[a-z])
`;

/** Tags that an export of a home video can carry too. */
const FORMAT_TAG = fragment`
  (?:bd|hd|tc|webrip)?(?:240|360|480|540|576|720|1080|1440|2160|4320)[pi](?:\d\d)? | \d{3,4}[x×]\d{3,4} |
  h[\s.]?26[45] | hevc | avc | av1 | vc-?1 | mpeg-?2 | (?:8|10)-?bits? | hi10p? | hdr(?:10)? | uhd |
  (?:aac|e?ac-?3|dts|flac|truehd)(?:\d|x\d)? | ddp?\+?[\s.]?[257][\s.][01] | mp3 | ntsc |
  vostfr | truefrench | subfrench | dual[\s.-]audio | multi-?subs?
`;

/** Tags that are also words, so they count only at the end of a title or after its year. */
const AMBIGUOUS_TAG = fragment`
  (?:extended|unrated|uncut|theatrical|ultimate|special|collector'?s|limited|criterion|imax|deluxe|international)
    [\s.](?:edition|cut|version|collection) |
  director'?s[\s.]cut | extended | unrated | uncut | remastered | theatrical | imax | proper | repack | rerip |
  internal | limited | multi | dubbed | subbed | 3d | 4k | hd | dvd | bd | ws | dl | vff? | vost | ita | eng | rus | dc | pal
`;

const LANGUAGE_TAG = fragment`
  german | french | spanish | italian | dutch | swedish | danish | norwegian | finnish | polish | russian |
  flemish | hindi | tamil | telugu | korean | japanese | chinese
`;

const TECHNICAL_TAG_PATTERN = pattern`\b(?:${SOURCE_TAG}|${FORMAT_TAG})\b`;
const SOURCE_TAG_PATTERN = pattern`\b(?:${SOURCE_TAG})\b`;
const AMBIGUOUS_TAG_PATTERN = pattern`\b(?:${AMBIGUOUS_TAG}|${LANGUAGE_TAG})\b`;
const TRAILING_TAG_PATTERN = pattern`[\s.-](?:${AMBIGUOUS_TAG})[\s.-]*$`;
const TRAILING_TAG_OR_LANGUAGE_PATTERN = pattern`(?:^|[\s.-])(?:${AMBIGUOUS_TAG}|${LANGUAGE_TAG}|web)[\s.-]*$`;

/** Editions that also name home videos, so they count only between a title and its year. */
const EDITION_BEFORE_YEAR_PATTERN = pattern`[\s.-](?:the[\s.]final[\s.]cut | open[\s.]matte | \d+th[\s.]anniversary[\s.]edition)[\s.-]*$`;
/** `(Unrated)` and `(Director's Cut)`. */
const PARENTHESIZED_TAG_PATTERN = new RegExp(pattern`\((?:${AMBIGUOUS_TAG})\)`, 'gi');
/** A tag between the title of a show and its season, in the letter case that releases use. */
const TAG_BEFORE_SEASON_PATTERN =
  /(?<=[a-z\d])(?:\.(?:FRENCH|GERMAN|German\.DL|iTALiAN|MULTi|REPACK|PROPER|iNTERNAL))+\.?$/;

/** Tags in capitals, but words of the title when they are written like this. */
const TITLE_ENDING_PATTERN = /[\s.](?:Limited|Proper|Internal|Pal)[\s.]*$| 3D $/;
/** The language of a German or French release, or an abbreviated edition, before the year. */
const TAG_BEFORE_YEAR_PATTERN = /(?<!\b(?:Good|The))\.(?:German|GERMAN|FRENCH|SE|EE|OM|VR180)\.$/;

/** Returns the index of the first technical tag, or the length of `text`. */
export function findTagIndex(text: string): number {
  const index = text.search(TECHNICAL_TAG_PATTERN);
  return index === -1 ? text.length : index;
}

export function hasSourceTag(text: string): boolean {
  return SOURCE_TAG_PATTERN.test(text);
}

/** Whether the source is television, which makes a bare number an episode's. */
export function hasBroadcastTag(text: string): boolean {
  return /\b(?:[hps]dtv|tvrip|dsr)\b/i.test(text);
}

export function hasEditionOrLanguageTag(text: string): boolean {
  return AMBIGUOUS_TAG_PATTERN.test(text);
}

export function removeParenthesizedTags(text: string): string {
  return text.replace(PARENTHESIZED_TAG_PATTERN, '');
}

export function removeTagsBeforeSeason(text: string): string {
  return text.replace(TAG_BEFORE_SEASON_PATTERN, '');
}

export function removeTagsBeforeYear(text: string): string {
  if (TITLE_ENDING_PATTERN.test(text)) return text;
  return removeTrailingTags(
    text.replace(TAG_BEFORE_YEAR_PATTERN, '').replace(EDITION_BEFORE_YEAR_PATTERN, ''),
    false,
  );
}

/** A language is a tag only when `precedesTag`, because "The Good German" is a title. */
export function removeTrailingTags(text: string, precedesTag: boolean): string {
  const index = text.search(precedesTag ? TRAILING_TAG_OR_LANGUAGE_PATTERN : TRAILING_TAG_PATTERN);
  return index === -1 ? text : removeTrailingTags(text.slice(0, index), precedesTag);
}
