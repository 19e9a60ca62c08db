import { joinDetails } from '../format/units';
import { getExtension, getStem } from '../media/paths';
import { getLanguageName, parseLanguage } from './languages';
import { getSidecarTags } from './sidecarNames';
import type { EmbeddedTrack } from './types';

/** The key of the "Off" choice, and the preference that it stores. */
export const SUBTITLES_OFF = 'off';

const TRACK_NAME_PATTERN = /^(.*) - \[([^\]]+)\]$/;
const UNNAMED_TRACK_PATTERN = /^Track \d+$/;
const HEARING_IMPAIRED_TAGS = ['sdh', 'cc', 'hi'];

export interface TrackOption {
  key: string;
  label: string;
  detail: string;
  /** An ISO 639-1 code. */
  language: string | null;
  /** Covers only foreign dialogue and signs. */
  isForced: boolean;
  origin: { type: 'embedded'; trackId: number } | { type: 'sidecar'; index: number };
}

export function getEmbeddedTrackKey(trackId: number): string {
  return `embedded-${trackId}`;
}

export function describeEmbeddedTrack({ id, name }: EmbeddedTrack): TrackOption {
  const [, title = name, languageText = ''] = TRACK_NAME_PATTERN.exec(name) ?? [];
  const language = parseLanguage(languageText) ?? parseLanguage(title);
  const label = language === null ? title : (getLanguageName(language) ?? title);
  return {
    key: getEmbeddedTrackKey(id),
    label,
    detail: title === label || UNNAMED_TRACK_PATTERN.test(title) ? '' : title,
    language,
    isForced: /\bforced\b/i.test(title),
    origin: { type: 'embedded', trackId: id },
  };
}

export function describeSidecar(name: string, index: number, videoPath: string): TrackOption {
  const tags = getSidecarTags(name, videoPath);
  // `hi` is Hindi as the first language tag, and "hearing impaired" after another.
  const languageTag = tags.find((tag) => parseLanguage(tag) !== null);
  const language = languageTag === undefined ? null : parseLanguage(languageTag);
  const isForced = tags.includes('forced');
  const isSdh = tags.some((tag) => tag !== languageTag && HEARING_IMPAIRED_TAGS.includes(tag));
  return {
    key: `sidecar-${index}`,
    label: (language && getLanguageName(language)) ?? getStem(name),
    detail: joinDetails([
      isForced && 'Forced',
      isSdh && 'SDH',
      `${getExtension(name).toUpperCase()} file`,
    ]),
    language,
    isForced,
    origin: { type: 'sidecar', index },
  };
}

/** Among tracks in `language`, the file's own default wins, so a commentary is not picked. */
export function chooseAudioTrack(
  options: TrackOption[],
  language: string | null,
  defaultKey: string | null,
): TrackOption | undefined {
  const matches = options.filter((option) => language !== null && option.language === language);
  const candidates = matches.length > 0 ? matches : options;
  return candidates.find(({ key }) => key === defaultKey) ?? candidates[0];
}

/**
 * `preference` is a language, `SUBTITLES_OFF` or null. Without a match it falls back to a forced
 * track in the audio's language, a sidecar with no language, then the file's own default.
 */
export function chooseSubtitleTrack(
  options: TrackOption[],
  preference: string | null,
  defaults: { key: string | null; audioLanguage: string | null },
): TrackOption | undefined {
  if (preference === SUBTITLES_OFF) return undefined;
  const matches = options.filter(({ language }) => preference !== null && language === preference);
  return (
    matches.find(({ isForced }) => !isForced) ??
    matches[0] ??
    options.find(({ isForced, language }) => isForced && language === defaults.audioLanguage) ??
    options.find(({ origin, language }) => origin.type === 'sidecar' && language === null) ??
    options.find(({ key }) => key === defaults.key)
  );
}
