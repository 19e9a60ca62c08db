import type { Queryable } from '../../db/database';
import {
  selectArtworkItem,
  selectFirstEpisodeArtwork,
  selectShowArtwork,
  type ArtworkItem,
} from '../../db/queries/artwork';
import type { SharePath, Video } from '../../lib/media/types';
import type { ArtworkShape, ArtworkSubject } from './artworkService';

interface ArtworkSources {
  /** In order of preference. */
  sidecars: SharePath[];
  /** The video whose frame is used when no sidecar is. */
  frameItem: ArtworkItem | null;
}

function listSidecars(
  shareId: number | null | undefined,
  paths: (string | null | undefined)[],
): SharePath[] {
  if (shareId === null || shareId === undefined) return [];
  return paths.flatMap((path) => (path ? [{ shareId, path }] : []));
}

async function findShowSources(
  database: Queryable,
  showKey: string,
  shape: ArtworkShape,
): Promise<ArtworkSources> {
  const show = await selectShowArtwork(database, showKey);
  if (!show) return { sidecars: [], frameItem: null };
  const frameItem = (await selectFirstEpisodeArtwork(database, show.id)) ?? null;
  const pathField = shape === 'poster' ? 'artworkPath' : 'backdropPath';
  return {
    sidecars: [
      ...listSidecars(show.artworkShareId, [show[pathField]]),
      ...listSidecars(frameItem?.file?.shareId, [frameItem?.[pathField]]),
    ],
    frameItem,
  };
}

async function findVideoSources(
  database: Queryable,
  video: Video,
  shape: ArtworkShape,
): Promise<ArtworkSources> {
  const { contentKey, type, file, showKey } = video;
  const unindexedItem = {
    id: null,
    contentKey,
    type,
    file,
    width: null,
    artworkPath: null,
    backdropPath: null,
  };
  const item = (await selectArtworkItem(database, video)) ?? unindexedItem;
  const shareId = item.file?.shareId;
  if (shape === 'landscape') {
    // Home videos are only shown in landscape, so their sidecar is used whatever its name.
    const homeVideoPath = item.type === 'homeVideo' ? item.artworkPath : null;
    return { sidecars: listSidecars(shareId, [item.backdropPath, homeVideoPath]), frameItem: item };
  }
  const show = showKey === null ? null : await findShowSources(database, showKey, shape);
  return {
    sidecars: [...listSidecars(shareId, [item.artworkPath]), ...(show?.sidecars ?? [])],
    frameItem: show?.frameItem ?? item,
  };
}

export function findArtworkSources(
  database: Queryable,
  subject: ArtworkSubject,
  shape: ArtworkShape,
): Promise<ArtworkSources> {
  return 'video' in subject
    ? findVideoSources(database, subject.video, shape)
    : findShowSources(database, subject.showKey, shape);
}
