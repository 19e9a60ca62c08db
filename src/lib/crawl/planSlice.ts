import type { SmbEntry } from '../../platform/smb';
import { getDirectoryContext } from '../classification/directories';
import { isCameraName } from '../classification/cameraNames';
import { getFileKind, isRawPhoto } from '../media/fileKind';
import { getExtension, getStem, joinPath } from '../media/paths';
import { canBeArtwork, getFoldedStem, isArtworkName, parseSidecarName } from './artworkNames';
import type { ListingSlice } from './types';
import {
  hasArtwork,
  listArtworkDirectories,
  NO_ARTWORK,
  resolveVideoArtwork,
  type VideoArtwork,
} from './videoArtwork';
import type { VideoFields } from './videoFields';

export interface PlannedVideo {
  fields: VideoFields;
  artwork: VideoArtwork;
}

export interface PlannedPhoto {
  rawName: string | null;
  liveClipName: string | null;
}

/** The library rows of a slice, by file name. Other files are only listed in Browse. */
interface SlicePlan {
  videos: Map<string, PlannedVideo>;
  photos: Map<string, PlannedPhoto>;
}

/** A Live Photo's clip lasts about 3 s. */
const MAX_LIVE_CLIP_SIZE = 20 * 1024 * 1024;
const DISC_DIRECTORY_PATTERN = /(?:^|\/)(?:video_ts|bdmv\/stream)$/i;

function groupByStem(names: string[]): Map<string, string[]> {
  const groups = new Map<string, string[]>();
  for (const name of names) {
    const stem = getFoldedStem(name);
    groups.set(stem, [...(groups.get(stem) ?? []), name].sort());
  }
  return groups;
}

function isLiveClip(clip: SmbEntry, stillName: string): boolean {
  if (clip.size > MAX_LIVE_CLIP_SIZE || isRawPhoto(stillName) || !/\.(?:mov|mp4)$/i.test(clip.name))
    return false;
  return (
    getExtension(stillName).startsWith('hei') || isCameraName(getStem(clip.name).replace(/_/g, ' '))
  );
}

/** A movie's disc also holds menus and bonus features. The largest stream or title set is the movie. */
function findDiscExtras(movieEntries: SmbEntry[]): SmbEntry[] {
  const getTitleSet = ({ name }: SmbEntry): string => getStem(name).replace(/_\d$/, '');
  const sizes = new Map<string, number>();
  for (const entry of movieEntries)
    sizes.set(getTitleSet(entry), (sizes.get(getTitleSet(entry)) ?? 0) + entry.size);
  const maxSize = Math.max(...sizes.values());
  return movieEntries.filter((entry) => sizes.get(getTitleSet(entry)) !== maxSize);
}

/** Maps the stem of each video to its images, by suffix. */
function collectSidecars(
  directoryPath: string,
  imageNames: string[],
): Map<string, Map<string, string>> {
  const sidecars = new Map<string, Map<string, string>>();
  for (const name of [...imageNames].sort()) {
    const { baseStem, suffix } = parseSidecarName(name);
    sidecars.set(
      baseStem,
      (sidecars.get(baseStem) ?? new Map()).set(suffix, joinPath(directoryPath, name)),
    );
  }
  return sidecars;
}

function countTitles(videos: Map<string, VideoFields>): number {
  const titles = Array.from(
    videos.values(),
    (video) => `${video.titleKey}:${video.type === 'movie' ? video.year : ''}`,
  );
  return new Set(titles).size;
}

function attachArtwork(
  { directory, isWholeDirectory }: ListingSlice,
  videos: Map<string, VideoFields>,
  imageNames: string[],
): Map<string, PlannedVideo> {
  const plannedVideos = new Map<string, PlannedVideo>();
  if (videos.size === 0) return plannedVideos;
  const sidecars = collectSidecars(directory.path, imageNames);
  const hasDirectoryArtwork = listArtworkDirectories(directory).some(hasArtwork);
  const isOnlyTitle = hasDirectoryArtwork && isWholeDirectory && countTitles(videos) === 1;
  for (const [name, fields] of videos) {
    const images = sidecars.size > 0 ? sidecars.get(getFoldedStem(name)) : undefined;
    const artwork =
      images || hasDirectoryArtwork
        ? resolveVideoArtwork(fields, directory, images, isOnlyTitle)
        : NO_ARTWORK;
    plannedVideos.set(name, { fields, artwork });
  }
  return plannedVideos;
}

/** `classifiedVideos` has the slice's videos by file name, without extras. */
export function planSlice(
  slice: ListingSlice,
  classifiedVideos: Map<string, VideoFields>,
): SlicePlan {
  const { directory, entries } = slice;
  const videos = new Map(classifiedVideos);
  const photoNames = entries
    .filter(({ name, isDir }) => !isDir && getFileKind(name) === 'photo')
    .map(({ name }) => name);
  const photosByStem = groupByStem(photoNames);

  if (DISC_DIRECTORY_PATTERN.test(directory.path)) {
    for (const { name } of findDiscExtras(
      entries.filter((entry) => videos.get(entry.name)?.type === 'movie'),
    ))
      videos.delete(name);
  }

  const clipsByStill = new Map<string, string>();
  const titleStems = new Set<string>();
  for (const entry of entries) {
    const video = videos.get(entry.name);
    if (!video || photoNames.length === 0) continue;
    const stem = getFoldedStem(entry.name);
    if (video.type !== 'homeVideo') titleStems.add(stem);
    const stillName =
      video.type === 'homeVideo' && photosByStem.get(stem)?.find((name) => isLiveClip(entry, name));
    if (stillName && !clipsByStill.has(stillName)) {
      clipsByStill.set(stillName, entry.name);
      videos.delete(entry.name);
    }
  }

  const library = getDirectoryContext(directory.qualifiedPath, directory.correction).library;
  const hasTitle =
    titleStems.size > 0 || directory.hasTitleMarker || library === 'movies' || library === 'tv';
  const photos: SlicePlan['photos'] = new Map();
  for (const [stem, names] of photosByStem) {
    const stillNames = names.filter(
      (name) =>
        !canBeArtwork(name) ||
        !(titleStems.has(stem) || isArtworkName(directory.path, name, hasTitle)),
    );
    const rawName = stillNames.find(isRawPhoto);
    const developedName = rawName && stillNames.find((name) => !isRawPhoto(name));
    for (const name of stillNames) {
      if (name === rawName && developedName) continue;
      photos.set(name, {
        rawName: name === developedName ? (rawName ?? null) : null,
        liveClipName: clipsByStill.get(name) ?? null,
      });
    }
  }

  return { videos: attachArtwork(slice, videos, photoNames.filter(canBeArtwork)), photos };
}
