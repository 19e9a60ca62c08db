import { getDirectoryContext } from '../classification/directories';
import { createTitleKey } from '../classification/titles';
import { BACKDROP_SUFFIXES, POSTER_SUFFIXES } from './artworkNames';
import type { DirectoryArtwork, ListedDirectory } from './types';
import type { VideoFields } from './videoFields';

export interface VideoArtwork {
  artworkPath: string | null;
  backdropPath: string | null;
  showArtworkPath: string | null;
  showBackdropPath: string | null;
}

/** The directory and the two above it, as in `Film/BDMV/STREAM` and `Show/Season 1/Disc 2`. */
export function listArtworkDirectories(directory: ListedDirectory): ListedDirectory[] {
  return [directory, directory.parent, directory.parent?.parent].filter((candidate) => !!candidate);
}

export const NO_ARTWORK: VideoArtwork = {
  artworkPath: null,
  backdropPath: null,
  showArtworkPath: null,
  showBackdropPath: null,
};

export function hasArtwork({ artwork }: ListedDirectory): boolean {
  return Object.values(artwork).some(Boolean);
}

function isNamedAfter(video: VideoFields, candidate: ListedDirectory): boolean {
  const { show, movie } = getDirectoryContext(candidate.qualifiedPath, candidate.correction);
  const title = video.type === 'movie' ? movie : show;
  return (
    title !== null &&
    createTitleKey(title.title) === video.titleKey &&
    (video.type !== 'movie' || title.year === video.year)
  );
}

/** The artwork of the directory that belongs to the video's movie or show, and to no other. */
function findTitleArtwork(
  video: VideoFields,
  directory: ListedDirectory,
  isOnlyTitle: boolean,
): DirectoryArtwork {
  const { season, show } = getDirectoryContext(directory.qualifiedPath, directory.correction);
  const titleDirectory = listArtworkDirectories(directory)
    .filter(hasArtwork)
    .find((candidate) => {
      const context = getDirectoryContext(candidate.qualifiedPath, candidate.correction);
      if (video.type === 'episode' && context.season !== null) return false;
      const isShowOfSeason =
        video.type === 'episode' &&
        season !== null &&
        show !== null &&
        context.show?.title === show.title;
      return (
        (isOnlyTitle && (candidate === directory || isShowOfSeason)) ||
        isNamedAfter(video, candidate)
      );
    });
  return titleDirectory?.artwork ?? {};
}

/**
 * `sidecars` maps the suffixes of the images that are named after the video to their paths.
 * `isOnlyTitle`: every video in `directory` belongs to the same movie or show.
 */
export function resolveVideoArtwork(
  video: VideoFields,
  directory: ListedDirectory,
  sidecars: Map<string, string> | undefined,
  isOnlyTitle: boolean,
): VideoArtwork {
  const findSidecar = (suffixes: string[]): string | undefined =>
    sidecars && suffixes.map((suffix) => sidecars.get(suffix)).find(Boolean);
  const titleArtwork = findTitleArtwork(video, directory, isOnlyTitle);
  if (video.type !== 'episode') {
    return {
      artworkPath: findSidecar(POSTER_SUFFIXES) ?? titleArtwork.poster ?? null,
      backdropPath: findSidecar(BACKDROP_SUFFIXES) ?? titleArtwork.backdrop ?? null,
      showArtworkPath: null,
      showBackdropPath: null,
    };
  }
  const isSeasonDirectory =
    getDirectoryContext(directory.qualifiedPath, directory.correction).season !== null;
  const seasonArtwork = isSeasonDirectory && isOnlyTitle ? directory.artwork : {};
  const seasonKey = `season${video.season ?? 1}` as const;
  return {
    artworkPath:
      titleArtwork[seasonKey] ?? seasonArtwork[seasonKey] ?? seasonArtwork.poster ?? null,
    backdropPath: findSidecar(['thumb', '', 'landscape', 'poster']) ?? null,
    showArtworkPath: titleArtwork.poster ?? null,
    showBackdropPath: titleArtwork.backdrop ?? seasonArtwork.backdrop ?? null,
  };
}
