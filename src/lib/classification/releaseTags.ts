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
  (?:extended|unrated|uncut|theatrical|ultimate|special|collector'?s|limited|criterion|imax|deluxe)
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

/** Tags in capitals, but words of the title when they are written like this. */
const TITLE_ENDING_PATTERN = /[\s.](?:Limited|Proper|Internal|Pal)[\s.]*$| 3D $/;
/** German releases put their language before the year. */
const LANGUAGE_BEFORE_YEAR_PATTERN = /(?<!\b(?:Good|The))\.(?:German|GERMAN|FRENCH)\.$/;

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

export function removeTagsBeforeYear(text: string): string {
  if (TITLE_ENDING_PATTERN.test(text)) return text;
  return removeTrailingTags(text.replace(LANGUAGE_BEFORE_YEAR_PATTERN, ''), false);
}

/** A language is a tag only when `precedesTag`, because "The Good German" is a title. */
export function removeTrailingTags(text: string, precedesTag: boolean): string {
  const index = text.search(precedesTag ? TRAILING_TAG_OR_LANGUAGE_PATTERN : TRAILING_TAG_PATTERN);
  return index === -1 ? text : removeTrailingTags(text.slice(0, index), precedesTag);
}
