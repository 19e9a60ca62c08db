import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { createStylesHook } from './theme';
import { durationsMs } from './tokens';

export interface OverlayProps {
  isOpen: boolean;
  /** The user asked to close it: by the scrim, a drag or Android's back button. */
  onClose(): void;
  /** It has left the screen. iOS cannot present another modal any earlier. */
  onDismissed?(): void;
  /** Leaves what is behind it undimmed. */
  isScrimHidden?: boolean;
}

interface OverlayContentProps extends OverlayProps {
  alignment: 'flex-end' | 'center';
  /** `progress` runs from 0, hidden, to 1, shown. */
  children(progress: SharedValue<number>): ReactNode;
}

type Phase = 'initial' | 'mounted' | 'dismissing' | 'dismissed';

/** iOS dismisses a modal asynchronously, and is the only platform that reports when it is done. */
const PHASE_AFTER_TRANSITION: Phase = Platform.OS === 'ios' ? 'dismissing' : 'dismissed';

/** The modal, scrim and transition that sheets and dialogs share. */
export function Overlay({
  isOpen,
  onClose,
  onDismissed,
  isScrimHidden,
  alignment,
  children,
}: OverlayContentProps): ReactElement | null {
  const styles = useStyles();
  const progress = useSharedValue(0);
  const [phase, setPhase] = useState<Phase>('initial');
  if (isOpen && phase !== 'mounted') setPhase('mounted');

  useEffect(() => {
    if (phase !== 'mounted') return;
    progress.set(
      withTiming(isOpen ? 1 : 0, { duration: isOpen ? durationsMs.slow : durationsMs.fast }),
    );
    if (isOpen) return;
    const timer = setTimeout(() => setPhase(PHASE_AFTER_TRANSITION), durationsMs.fast);
    return () => clearTimeout(timer);
  }, [isOpen, phase, progress]);

  const reportDismissal = useEffectEvent(() => onDismissed?.());
  useEffect(() => {
    if (phase === 'dismissed') reportDismissal();
  }, [phase]);

  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  if (phase === 'initial' || phase === 'dismissed') return null;
  return (
    <Modal
      visible={phase === 'mounted'}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
      onDismiss={() => setPhase((current) => (current === 'dismissing' ? 'dismissed' : current))}
    >
      <GestureHandlerRootView style={styles.root}>
        {!isScrimHidden && (
          <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]} />
        )}
        <KeyboardAvoidingView behavior="padding" style={styles.root}>
          <View style={[styles.root, { justifyContent: alignment }]}>
            <Pressable
              role="button"
              aria-label="Dismiss"
              style={StyleSheet.absoluteFill}
              onPress={onClose}
            />
            {children(progress)}
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  root: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
}));
