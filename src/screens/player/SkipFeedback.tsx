import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { Icon } from '../../ui/Icon';
import { useControlsState, useControlsStore } from './controlsStore';
import { OverlayText } from './OverlayText';
import { FADE_TRANSITIONS, overlayStyles } from './playerLayout';

const DISPLAY_DURATION_MS = 800;

/** Shows the total of consecutive double taps on their side of the picture. */
export function SkipFeedback(): ReactElement | null {
  const store = useControlsStore();
  const offsetSec = useControlsState((state) => state.skipFeedbackSec);
  useEffect(() => {
    if (offsetSec === 0) return;
    const timer = setTimeout(() => store.setState({ skipFeedbackSec: 0 }), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [store, offsetSec]);

  if (offsetSec === 0) return null;
  const isForward = offsetSec > 0;
  return (
    <Animated.View
      {...FADE_TRANSITIONS}
      style={[overlayStyles.untouchable, styles.root, isForward ? styles.right : styles.left]}
    >
      <View style={overlayStyles.pill}>
        <Icon name={isForward ? 'play-forward' : 'play-back'} size={18} />
        <OverlayText variant="label" hasTabularDigits>{`${Math.abs(offsetSec)} sec`}</OverlayText>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  root: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' },
  left: { left: '9%' },
  right: { right: '9%' },
});
