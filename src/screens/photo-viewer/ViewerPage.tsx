import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { getFileKind } from '../../lib/media/fileKind';
import { getFileName } from '../../lib/media/paths';
import type { RemoteFile } from '../../lib/media/types';
import { RENDITION_SIZES } from '../../lib/photos/previewChoice';
import type { ImageSize } from '../../platform/imaging';
import { usePhotoImage } from '../../state/photos';
import { durationsMs } from '../../ui/tokens';
import { VideoFrame } from './VideoFrame';

/** A decoder that downscales can fall a few pixels short of the requested size. */
const MIN_DOWNSCALED_SIZE = RENDITION_SIZES.screen * 0.98;

interface ViewerPageProps {
  file: RemoteFile;
  viewport: ImageSize;
  /** Any other page shows only what the prefetch has loaded. */
  isCurrent: boolean;
  isZoomed: boolean;
}

/** Each sharper rendition fades in over the one before it. */
function PhotoPage({ file, viewport, isCurrent, isZoomed }: ViewerPageProps): ReactElement {
  const thumbnail = usePhotoImage(file, 'thumbnail').image;
  const screenImage = usePhotoImage(file, 'screen', isCurrent).image;
  const hasMoreDetail =
    !!screenImage && Math.max(screenImage.width, screenImage.height) >= MIN_DOWNSCALED_SIZE;
  const zoomImage = usePhotoImage(file, 'zoom', isZoomed && hasMoreDetail).image;
  const { width, height } = screenImage ?? thumbnail ?? viewport;
  const layers = [thumbnail, screenImage, isZoomed ? zoomImage : null].filter((image) => !!image);
  return (
    <View
      testID={`photo-page ${getFileName(file.path)}`}
      style={fitContainer(width / height, viewport)}
    >
      {layers.map(({ uri }, index) => (
        <Image
          key={uri}
          source={{ uri }}
          cachePolicy="memory"
          allowDownscaling={false}
          transition={index === 0 ? 0 : durationsMs.fast}
          style={StyleSheet.absoluteFill}
        />
      ))}
    </View>
  );
}

export const ViewerPage = memo(function ViewerPage(props: ViewerPageProps): ReactElement {
  if (getFileKind(props.file.path) !== 'video') return <PhotoPage {...props} />;
  return (
    <View style={props.viewport}>
      <VideoFrame file={props.file} contentFit="contain" />
    </View>
  );
});
