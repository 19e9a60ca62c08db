import {
  deletePinnedArtwork,
  insertPinnedArtwork,
  selectPinnedArtwork,
  selectReleasablePins,
} from '../../db/queries/artwork';
import type { PinnedArtwork } from '../../db/schema/thumbnails';
import type { LocalPath } from '../../platform/storage';
import type { ServiceContext } from '../context';
import type { ArtworkFiles } from './artworkRenderer';
import type { ArtworkShape, ArtworkSubject } from './artworkService';

export type PinSlot = Pick<PinnedArtwork, 'downloadId' | 'showKey' | 'shape'>;

function getPinFiles({ id, origin, hasBlurredCopy }: PinnedArtwork): ArtworkFiles {
  const getFile = (suffix: string): LocalPath => ({
    area: 'documents',
    path: `artwork/${id}${suffix}.jpg`,
  });
  return { origin, image: getFile(''), blurredImage: hasBlurredCopy ? getFile('-blurred') : null };
}

async function removePin(
  { adapters, database }: ServiceContext,
  pin: PinnedArtwork,
): Promise<void> {
  const { image, blurredImage } = getPinFiles(pin);
  await adapters.files.remove(image);
  if (blurredImage) await adapters.files.remove(blurredImage);
  await deletePinnedArtwork(database, pin.id);
}

export async function findPin(
  { adapters, database }: ServiceContext,
  subject: ArtworkSubject,
  shape: ArtworkShape,
): Promise<ArtworkFiles | null> {
  const pinSubject = 'video' in subject ? { contentKey: subject.video.contentKey } : subject;
  const pin = await selectPinnedArtwork(database, pinSubject, shape);
  if (!pin) return null;
  const files = getPinFiles(pin);
  return (await adapters.files.getFileSize(files.image)) === null ? null : files;
}

/** Copies `source` out of the cache, then removes the earlier pin of the same slot. */
export async function savePin(
  context: ServiceContext,
  contentKey: string,
  slot: PinSlot,
  source: ArtworkFiles,
): Promise<void> {
  const { adapters, database } = context;
  const earlierPins = await selectReleasablePins(database, contentKey);
  const pin = await insertPinnedArtwork(database, {
    ...slot,
    origin: source.origin,
    hasBlurredCopy: source.blurredImage !== null,
  });
  const { image, blurredImage } = getPinFiles(pin);
  if (source.blurredImage && blurredImage)
    await adapters.files.copyFile(source.blurredImage, blurredImage);
  await adapters.files.copyFile(source.image, image);
  for (const earlierPin of earlierPins) {
    const isSameSlot = earlierPin.shape === slot.shape && earlierPin.showKey === slot.showKey;
    if (isSameSlot) await removePin(context, earlierPin);
  }
}

export async function removePins(context: ServiceContext, contentKey: string): Promise<void> {
  for (const pin of await selectReleasablePins(context.database, contentKey))
    await removePin(context, pin);
}
