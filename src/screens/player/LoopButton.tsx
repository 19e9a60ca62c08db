import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { AbLoop } from '../../lib/playback/abLoop';
import { usePlaybackSession, usePlayerState } from '../../state/player';
import { haptics } from '../../ui/haptics';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme';
import { radii, TOUCH_TARGET_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { overlayStyles } from './playerLayout';

function getLoopStep(loop: AbLoop | null): 'unset' | 'started' | 'looping' {
  if (loop === null) return 'unset';
  return loop.endSec === null ? 'started' : 'looping';
}

const STEPS = {
  unset: { label: 'Set loop start', text: 'A–B', color: 'text' },
  started: { label: 'Set loop end', text: 'A–', color: 'accent' },
  looping: { label: 'Clear loop', text: 'A–B', color: 'onAccent' },
} as const;

export function LoopButton(): ReactElement {
  const styles = useStyles();
  const session = usePlaybackSession();
  const step = usePlayerState(({ loop }) => getLoopStep(loop));
  const { label, text, color } = STEPS[step];
  function handlePress(): void {
    haptics.signalSelection();
    session.tapLoop();
  }
  return (
    <Touchable label={label} onPress={handlePress} style={[overlayStyles.centered, styles.target]}>
      <View style={[styles.badge, styles[step]]}>
        <Text variant="caption" weight="bold" color={color} allowFontScaling={false}>
          {text}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE },
  badge: {
    width: 36,
    alignItems: 'center',
    borderRadius: radii.sm - 2,
    borderWidth: 1.5,
    paddingVertical: 1,
  },
  unset: { borderColor: colors.text },
  started: { borderColor: colors.accent },
  looping: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
