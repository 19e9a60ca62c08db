import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { SKIP_INTERVAL_SEC } from '../../lib/playback/timeline';
import { usePlaybackSession, usePlayerState } from '../../state/player';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { mediaColors, radii } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { overlayStyles } from './playerLayout';

export const PLAY_BUTTON_SIZE = 76;
const SKIP_BUTTON_SIZE = 56;
const SKIP_ICON_SIZE = 40;
const BUTTON_GAP = 34;
const DISC_COLOR = 'rgba(0,0,0,0.34)';

function SkipButton({ isForward }: { isForward: boolean }): ReactElement {
  const session = usePlaybackSession();
  return (
    <Touchable
      label={`${isForward ? 'Forward' : 'Back'} ${SKIP_INTERVAL_SEC} seconds`}
      onPress={() => session.seekBy(isForward ? SKIP_INTERVAL_SEC : -SKIP_INTERVAL_SEC)}
      style={[overlayStyles.centered, styles.skipButton]}
    >
      <View style={[styles.skipIcon, !isForward && styles.mirrored]}>
        <Svg width={SKIP_ICON_SIZE} height={SKIP_ICON_SIZE} viewBox="0 0 40 40">
          <Path
            d="M20 6A14 14 0 1 0 32.1 13"
            fill="none"
            stroke={mediaColors.text}
            strokeWidth={2.2}
            strokeLinecap="round"
          />
          <Path
            d="M19.5 2.4 25.5 6 19.5 9.6Z"
            fill={mediaColors.text}
            stroke={mediaColors.text}
            strokeWidth={1.2}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      <Text variant="detail" weight="bold" allowFontScaling={false}>
        {SKIP_INTERVAL_SEC}
      </Text>
    </Touchable>
  );
}

export function TransportControls(): ReactElement {
  const session = usePlaybackSession();
  const isPaused = usePlayerState((state) => state.isPaused);
  return (
    <View style={[overlayStyles.layer, overlayStyles.row, overlayStyles.centered, styles.root]}>
      <SkipButton isForward={false} />
      <Touchable
        label={isPaused ? 'Play' : 'Pause'}
        onPress={() => session.togglePause()}
        style={[overlayStyles.centered, styles.playButton]}
      >
        <Icon name={isPaused ? 'play' : 'pause'} size={40} style={isPaused && styles.playIcon} />
      </Touchable>
      <SkipButton isForward />
    </View>
  );
}

const styles = StyleSheet.create({
  root: { gap: BUTTON_GAP },
  playButton: {
    width: PLAY_BUTTON_SIZE,
    height: PLAY_BUTTON_SIZE,
    borderRadius: radii.pill,
    backgroundColor: DISC_COLOR,
  },
  // The triangle's optical centre is left of its geometric one.
  playIcon: { marginLeft: 4 },
  skipButton: {
    width: SKIP_BUTTON_SIZE,
    height: SKIP_BUTTON_SIZE,
    borderRadius: radii.pill,
    backgroundColor: DISC_COLOR,
  },
  skipIcon: { position: 'absolute' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
