import { z } from 'zod';

/** Each field falls back to its default, so settings from any release or backup can be read. */
export const preferencesSchema = z.object({
  appearance: z.enum(['dark', 'light', 'system']).catch('dark'),
  downloadsOnWifiOnly: z.boolean().catch(true),
  autoplaysNextEpisode: z.boolean().catch(true),
  usesHardwareDecoding: z.boolean().catch(true),
  /** The language of the audio track that the user chose last. */
  audioLanguage: z.string().nullable().catch(null),
  /** The language of the subtitle track that the user chose last, or `off`. */
  subtitleLanguage: z.string().nullable().catch(null),
  librarySort: z.enum(['title', 'year', 'dateAdded']).catch('title'),
  recentSearches: z.array(z.string()).catch([]),
});

export type Preferences = z.infer<typeof preferencesSchema>;
