import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { getVideoLabels } from '../../lib/format/videoLabels';
import type { Video } from '../../lib/media/types';
import { getUpNextCountdown } from '../../lib/playback/timeline';
import { usePlaybackSession, usePlayerState } from '../../state/player';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { createStylesHook } from '../../ui/theme';
import { FLOATING_SHADOW, radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { Still } from '../shared/artwork/Still';
import { OverlayText } from './OverlayText';
import { FADE_TRANSITIONS, overlayStyles, usePlayerLayout } from './playerLayout';
import { usePlayerNavigation } from './usePlayerNavigation';

const CARD_WIDTH = 300;
const STILL_SIZE = { width: 80, height: 45 };
/** The height of the bottom bar, which holds the title too in the narrow layout. */
const BAR_CLEARANCE = { wide: 84, narrow: 150 };

function Countdown(): ReactElement {
  const seconds = usePlayerState(getUpNextCountdown);
  return (
    <OverlayText
      variant="caption"
      weight="bold"
      color="accent"
      hasTabularDigits
    >{`Up next in ${seconds ?? 0}`}</OverlayText>
  );
}

function Card({
  video,
  areControlsVisible,
}: {
  video: Video;
  areControlsVisible: boolean;
}): ReactElement {
  const styles = useStyles();
  const session = usePlaybackSession();
  const { playVideo } = usePlayerNavigation();
  const { isWide, margins } = usePlayerLayout();
  const { title, subtitle } = getVideoLabels(video);
  const label = subtitle || title;
  const clearance = areControlsVisible ? BAR_CLEARANCE[isWide ? 'wide' : 'narrow'] : 0;
  const position = {
    right: margins.right + spacing.xs,
    bottom: margins.bottom + spacing.sm + clearance,
  };
  return (
    <Animated.View {...FADE_TRANSITIONS} style={[styles.card, position]}>
      <Touchable label={`Play next: ${label}`} onPress={() => playVideo(video)} style={styles.link}>
        <Still subject={{ video }} {...STILL_SIZE} radius={radii.sm}>
          <View style={[overlayStyles.layer, overlayStyles.centered]}>
            <Icon name="play" size={20} />
          </View>
        </Still>
        <View style={styles.labels}>
          <Countdown />
          <OverlayText variant="detail" weight="semibold" numberOfLines={2}>
            {label}
          </OverlayText>
        </View>
      </Touchable>
      <IconButton
        icon="close"
        label="Cancel Up Next"
        color="secondaryText"
        onPress={() => session.cancelUpNext()}
      />
    </Animated.View>
  );
}

export function UpNextCard({
  areControlsVisible,
}: {
  areControlsVisible: boolean;
}): ReactElement | null {
  const video = usePlayerState((state) =>
    state.autoplaysNext && !state.loop?.endSec && getUpNextCountdown(state) !== null
      ? state.nextVideo
      : null,
  );
  return video && <Card video={video} areControlsVisible={areControlsVisible} />;
}

const useStyles = createStylesHook((colors) => ({
  card: {
    position: 'absolute',
    width: CARD_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.lg,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.overlaySurface,
    boxShadow: FLOATING_SHADOW,
  },
  link: {
    flex: 1,
    padding: spacing.sm,
    paddingRight: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  labels: { flex: 1 },
}));
