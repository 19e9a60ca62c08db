import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { RemoteFile, Video } from '../../lib/media/types';
import { useArtwork } from '../../state/artwork';
import { useFileVideo } from '../../state/photoViewer';
import { durationsMs } from '../../ui/tokens';

type ContentFit = 'contain' | 'cover';

function VideoArtwork({
  video,
  contentFit,
}: {
  video: Video;
  contentFit: ContentFit;
}): ReactElement | null {
  const artwork = useArtwork({ video }, 'landscape');
  if (!artwork) return null;
  return (
    <Image
      source={{ uri: artwork.uri }}
      cachePolicy="memory"
      contentFit={contentFit}
      transition={durationsMs.fast}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** Fills its parent with the still of a video file. */
export function VideoFrame({
  file,
  contentFit,
}: {
  file: RemoteFile;
  contentFit: ContentFit;
}): ReactElement | null {
  const video = useFileVideo(file);
  return video && <VideoArtwork video={video} contentFit={contentFit} />;
}
