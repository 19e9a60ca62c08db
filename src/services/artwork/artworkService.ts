import { selectDownload } from '../../db/queries/downloads';
import type { Video } from '../../lib/media/types';
import type { RequestUrgency } from '../thumbnails/thumbnailService';
import { findPin, removePins, savePin, type PinSlot } from './artworkPins';
import {
  renderFrame,
  renderSidecar,
  type ArtworkContext,
  type ArtworkFiles,
} from './artworkRenderer';
import { findArtworkSources } from './artworkSources';

export type ArtworkSubject = { video: Video } | { showKey: string };

/** `poster` is 2:3; for an episode, that of its season or show. `landscape` is a still or backdrop. */
export type ArtworkShape = 'poster' | 'landscape';

export interface Artwork {
  uri: string;
  /** A `frame` used as a poster needs the title drawn over it. */
  origin: 'sidecar' | 'frame';
  /** For a frame used as a poster, a tiny copy that appears blurred when it is scaled up. */
  blurredUri: string | null;
}

export interface ArtworkService {
  /** Resolves to null when there is none or its server is offline. Stores a frame's `VideoInfo`. */
  getArtwork(
    subject: ArtworkSubject,
    shape: ArtworkShape,
    signal?: AbortSignal,
  ): Promise<Artwork | null>;
  /**
   * Keeps the artwork of a queued or finished download, and of its show, through `clearCache` and
   * the loss of its source. Images that are not cached yet wait while the player is open.
   */
  pinArtwork(video: Video, signal?: AbortSignal): Promise<void>;
  unpinArtwork(video: Video): Promise<void>;
}

const SHAPES: ArtworkShape[] = ['poster', 'landscape'];

export function createArtworkService(context: ArtworkContext): ArtworkService {
  const { adapters, database } = context;

  async function findArtworkFiles(
    subject: ArtworkSubject,
    shape: ArtworkShape,
    signal?: AbortSignal,
  ): Promise<ArtworkFiles | null> {
    const urgency: RequestUrgency = { priority: 'visible', signal };
    const { sidecars, frameItem } = await findArtworkSources(database, subject, shape);
    const files =
      (await renderSidecar(context, sidecars, shape, urgency)) ??
      (await findPin(context, subject, shape));
    if (!frameItem) return files;
    if (!files) return renderFrame(context, frameItem, shape, urgency);

    // A detail screen shows the duration and resolution, which only extracting a frame reveals.
    if ('video' in subject && shape === 'landscape' && frameItem.width === null) {
      renderFrame(context, frameItem, shape, { priority: 'prefetch', signal }).catch(
        (error: unknown) => adapters.logError('Reading the video info failed', error),
      );
    }
    return files;
  }

  async function pinSlot(video: Video, slot: PinSlot, signal?: AbortSignal): Promise<void> {
    const urgency: RequestUrgency = { priority: 'prefetch', signal };
    const subject = slot.showKey === null ? { video } : { showKey: slot.showKey };
    const { sidecars, frameItem } = await findArtworkSources(database, subject, slot.shape);
    let files = await renderSidecar(context, sidecars, slot.shape, urgency);
    // An earlier pin may be a sidecar that cannot be read now, which a frame must not replace.
    if (
      !files &&
      frameItem &&
      (await findPin(context, subject, slot.shape))?.origin !== 'sidecar'
    ) {
      files = await renderFrame(context, frameItem, slot.shape, urgency);
    }
    if (files && !signal?.aborted) await savePin(context, video.contentKey, slot, files);
  }

  return {
    async getArtwork(subject, shape, signal) {
      const files = await findArtworkFiles(subject, shape, signal);
      if (!files) return null;
      const { origin, image, blurredImage } = files;
      return {
        origin,
        uri: adapters.files.getUri(image),
        blurredUri: blurredImage && adapters.files.getUri(blurredImage),
      };
    },

    async pinArtwork(video, signal) {
      const download = await selectDownload(database, video.contentKey);
      if (!download) return;
      for (const showKey of new Set([null, video.showKey])) {
        for (const shape of SHAPES)
          await pinSlot(video, { downloadId: download.id, showKey, shape }, signal);
      }
    },

    unpinArtwork: (video) => removePins(context, video.contentKey),
  };
}
