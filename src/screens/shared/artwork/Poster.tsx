import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { Artwork, ArtworkSubject } from '../../../services/artwork/artworkService';
import { useArtwork } from '../../../state/artwork';
import { Text } from '../../../ui/Text';
import { mediaColors, radii } from '../../../ui/tokens';
import { ArtworkImage, ArtworkOutline, FallbackGradient } from './ArtworkImage';

export const POSTER_HEIGHT_RATIO = 1.5;

const HAS_BLEND_MODES = Platform.OS !== 'android' || Platform.Version >= 29;
const MIN_WIDTH_FOR_TITLE = 72;
/** 14 points on a poster that is 113 wide. */
const TITLE_SIZE_RATIO = 0.124;
const FADE_COLORS = ['rgba(8,8,13,0)', 'rgba(8,8,13,0.3)', 'rgba(8,8,13,0.82)', '#08080D'] as const;
const FADE_LOCATIONS = [0.4, 0.52, 0.64, 0.72] as const;

/** A full 2:3 crop would cut faces, so a wider crop fades into a dim, blurred copy of the frame. */
function FrameLayers({ uri, blurredUri }: Artwork): ReactElement {
  return (
    <>
      <ArtworkImage uri={uri} style={styles.crop} />
      <LinearGradient
        colors={FADE_COLORS}
        locations={FADE_LOCATIONS}
        style={StyleSheet.absoluteFill}
      />
      {HAS_BLEND_MODES && blurredUri !== null && (
        <View style={styles.glow}>
          <ArtworkImage uri={blurredUri} style={styles.dimmed} />
        </View>
      )}
    </>
  );
}

function PosterTitle({ title, width }: { title: string; width: number }): ReactElement | null {
  if (width < MIN_WIDTH_FOR_TITLE) return null;
  const fontSize = Math.round(width * TITLE_SIZE_RATIO);
  return (
    <Text
      aria-hidden
      weight="extrabold"
      isCentered
      numberOfLines={3}
      allowFontScaling={false}
      style={[
        styles.title,
        {
          fontSize,
          lineHeight: Math.round(fontSize * 1.15),
          bottom: fontSize * 1.25,
          paddingHorizontal: fontSize / 2,
        },
      ]}
    >
      {title}
    </Text>
  );
}

interface PosterProps {
  subject: ArtworkSubject;
  /** Drawn on the poster unless a poster file exists. */
  title: string;
  width: number;
  /** Drawn over the poster. */
  children?: ReactNode;
}

export function Poster({ subject, title, width, children }: PosterProps): ReactElement {
  const artwork = useArtwork(subject, 'poster');
  const radius = width < MIN_WIDTH_FOR_TITLE ? radii.sm : radii.md;
  return (
    <View
      style={[styles.poster, { width, height: width * POSTER_HEIGHT_RATIO, borderRadius: radius }]}
    >
      <FallbackGradient seed={title} />
      {artwork?.origin === 'frame' && <FrameLayers {...artwork} />}
      <PosterTitle title={title} width={width} />
      {artwork?.origin === 'sidecar' && <ArtworkImage uri={artwork.uri} />}
      <ArtworkOutline radius={radius} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  poster: { overflow: 'hidden', isolation: 'isolate' },
  crop: { bottom: '28%' },
  // `lighten` tints the faded part and leaves the brighter crop as it is, with no mask or live blur.
  glow: {
    ...StyleSheet.absoluteFill,
    backgroundColor: mediaColors.background,
    mixBlendMode: 'lighten',
  },
  dimmed: { opacity: 0.36 },
  title: { position: 'absolute', left: 0, right: 0, color: mediaColors.text, letterSpacing: -0.1 },
});
