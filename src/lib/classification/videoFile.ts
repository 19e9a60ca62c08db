import type { DirectoryContext } from './directories';
import type { Name } from './names';
import type { Classification, LibraryKind } from './types';

/** The input of every classification rule. */
export interface VideoFile {
  /** The file name without its extension, as it is on the server. */
  stem: string;
  name: Name;
  directory: DirectoryContext;
  /** The user's correction, or else the library that the directories name. */
  library: LibraryKind | null;
  correction: LibraryKind | null;
  /** In a format that no phone or camera writes, such as MKV. */
  isRipContainer: boolean;
}

export function isInShow({ library, directory }: VideoFile): boolean {
  return library === 'tv' || (directory.season !== null && !directory.isPersonal);
}

export function createClassification(
  fields: Pick<Classification, 'type' | 'title'> & Partial<Classification>,
): Classification {
  return {
    type: fields.type,
    title: fields.title,
    year: fields.year ?? null,
    season: fields.season ?? null,
    episode: fields.episode ?? null,
    endEpisode: fields.endEpisode ?? null,
    episodeTitle: fields.episodeTitle ?? null,
    episodeYear: fields.episodeYear ?? null,
    airDate: fields.airDate ?? null,
    part: fields.part ?? null,
    isAmbiguous: fields.isAmbiguous ?? false,
  };
}
