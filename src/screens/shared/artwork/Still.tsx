import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ArtworkSubject } from '../../../services/artwork/artworkService';
import { useArtwork } from '../../../state/artwork';
import { Icon } from '../../../ui/Icon';
import { mediaColors, radii } from '../../../ui/tokens';
import { ArtworkImage, ArtworkOutline, FallbackGradient } from './ArtworkImage';

export const STILL_HEIGHT_RATIO = 9 / 16;

const MAX_ICON_SIZE = 56;

interface StillProps {
  subject: ArtworkSubject;
  width: number;
  height: number;
  radius?: number;
  /** Drawn over the picture. */
  children?: ReactNode;
}

/** A backdrop or frame, cropped to the given size. */
export function Still({
  subject,
  width,
  height,
  radius = radii.md,
  children,
}: StillProps): ReactElement {
  const artwork = useArtwork(subject, 'landscape');
  const isShow = 'showKey' in subject;
  return (
    <View style={[styles.still, { width, height, borderRadius: radius }]}>
      <FallbackGradient
        seed={isShow ? subject.showKey : (subject.video.showKey ?? subject.video.title)}
      />
      <Icon
        name={isShow ? 'tv-outline' : 'film-outline'}
        size={Math.min(MAX_ICON_SIZE, Math.round(height / 4 + 6))}
        style={styles.icon}
      />
      {artwork && <ArtworkImage uri={artwork.uri} />}
      {radius > 0 && <ArtworkOutline radius={radius} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  still: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
  icon: { color: mediaColors.track },
});
