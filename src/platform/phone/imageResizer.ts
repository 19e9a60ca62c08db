import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImageResizer } from '../imaging';
import { prepareDestination } from './fileStore';

const JPEG_QUALITY = 0.8;
/** `Image.loadAsync` always copies its source to a disk cache, which has no size limit on iOS. */
const LOADS_PER_DISK_CACHE_CLEAR = 50;

let loadCount = 0;

export const imageResizer: ImageResizer = {
  async resizeImage({ sourceUri, maxSize, rotationDegrees, destination }) {
    if (loadCount++ % LOADS_PER_DISK_CACHE_CLEAR === 0) await Image.clearDiskCache();

    // The garbage collector does not free native bitmaps soon enough for a grid of thumbnails.
    const references: { release(): void }[] = [];
    try {
      // This decodes at the reduced size, whereas `manipulate(sourceUri)` decodes every pixel.
      const source = await Image.loadAsync(sourceUri, { maxWidth: maxSize, maxHeight: maxSize });
      references.push(source);
      const context = ImageManipulator.manipulate(source);
      references.push(context);
      if (rotationDegrees) context.rotate(rotationDegrees);
      const image = await context.renderAsync();
      references.push(image);

      const { uri, width, height } = await image.saveAsync({
        format: SaveFormat.JPEG,
        compress: JPEG_QUALITY,
      });
      await new File(uri).move(prepareDestination(destination), { overwrite: true });
      return { width, height };
    } finally {
      references.forEach((reference) => reference.release());
    }
  },
};
