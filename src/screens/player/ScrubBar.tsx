import { useState, type ReactElement } from 'react';
import { View, type AccessibilityActionEvent, type DimensionValue } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { formatTimecode } from '../../lib/format/units';
import { getProgressRatio } from '../../lib/playback/resume';
import { SKIP_INTERVAL_SEC } from '../../lib/playback/timeline';
import { usePlaybackSession, usePlayerState } from '../../state/player';
import { createStylesHook } from '../../ui/theme';
import { mediaColors, radii, TOUCH_TARGET_SIZE } from '../../ui/tokens';
import { useControlsState } from './controlsStore';
import { useScrubGesture } from './useScrubGesture';

const TRACK_HEIGHT = 4;
const KNOB_SIZE = 12;
const HELD_KNOB_SIZE = 18;
const MARKER_WIDTH = 3;
const MARKER_HEIGHT = 14;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function toPercentage(ratio: number): DimensionValue {
  return `${ratio * 100}%`;
}

function LoopRange(): ReactElement | null {
  const styles = useStyles();
  const loop = usePlayerState((state) => state.loop);
  const durationSec = usePlayerState((state) => state.durationSec);
  if (loop === null) return null;
  const startRatio = getProgressRatio({ positionSec: loop.startSec, durationSec });
  const endRatio = getProgressRatio({ positionSec: loop.endSec ?? loop.startSec, durationSec });
  return (
    <>
      <View
        style={[
          styles.segment,
          styles.loop,
          { left: toPercentage(startRatio), width: toPercentage(endRatio - startRatio) },
        ]}
      />
      <View style={[styles.marker, { left: toPercentage(startRatio) }]} />
      <View style={[styles.marker, { left: toPercentage(endRatio) }]} />
    </>
  );
}

function Track({ playedRatio, isHeld }: { playedRatio: number; isHeld: boolean }): ReactElement {
  const styles = useStyles();
  const bufferedRatio = usePlayerState((state) => state.bufferedRatio);
  const knobSize = isHeld ? HELD_KNOB_SIZE : KNOB_SIZE;
  return (
    <View style={styles.track}>
      <View
        testID="buffered-range"
        style={[styles.segment, styles.buffered, { width: toPercentage(bufferedRatio) }]}
      />
      <View style={[styles.segment, styles.played, { width: toPercentage(playedRatio) }]} />
      <LoopRange />
      <View
        style={[
          styles.knob,
          {
            left: toPercentage(playedRatio),
            width: knobSize,
            height: knobSize,
            marginLeft: -knobSize / 2,
          },
        ]}
      />
    </View>
  );
}

/** Separate from the gesture, which a playback tick would otherwise configure again. */
function Slider(): ReactElement {
  const styles = useStyles();
  const session = usePlaybackSession();
  const scrubPositionSec = useControlsState((state) => state.scrubPositionSec);
  const positionSec = usePlayerState((state) => scrubPositionSec ?? state.positionSec);
  const durationSec = usePlayerState((state) => state.durationSec);

  function handleAdjustment({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    session.seekBy(actionName === 'increment' ? SKIP_INTERVAL_SEC : -SKIP_INTERVAL_SEC);
  }

  return (
    <View
      accessible
      role="slider"
      aria-label="Position"
      aria-valuemin={0}
      aria-valuemax={Math.floor(durationSec)}
      aria-valuenow={Math.floor(positionSec)}
      aria-valuetext={`${formatTimecode(positionSec)} of ${formatTimecode(durationSec)}`}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={handleAdjustment}
      style={styles.target}
    >
      <Track
        playedRatio={getProgressRatio({ positionSec, durationSec })}
        isHeld={scrubPositionSec !== null}
      />
    </View>
  );
}

export function ScrubBar(): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <GestureDetector gesture={useScrubGesture(width)}>
      <View
        testID="scrub-bar"
        collapsable={false}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <Slider />
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: { height: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  track: {
    height: TRACK_HEIGHT,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: mediaColors.track,
  },
  segment: { position: 'absolute', height: TRACK_HEIGHT, borderRadius: radii.pill },
  // Over the track, this adds up to white at 50%.
  buffered: { backgroundColor: 'rgba(255,255,255,0.3)' },
  played: { backgroundColor: mediaColors.text },
  loop: { backgroundColor: colors.accent },
  marker: {
    position: 'absolute',
    width: MARKER_WIDTH,
    height: MARKER_HEIGHT,
    marginLeft: -MARKER_WIDTH / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  knob: { position: 'absolute', borderRadius: radii.pill, backgroundColor: mediaColors.text },
}));
