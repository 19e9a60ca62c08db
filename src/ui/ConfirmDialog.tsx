import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Button } from './Button';
import { Overlay, type OverlayProps } from './Overlay';
import { Text } from './Text';
import { createStylesHook } from './theme';
import { radii, spacing } from './tokens';
import { useDeferredAction } from './useDeferredAction';

interface ConfirmDialogProps extends OverlayProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Runs after the dialog has closed, so it may navigate. */
  onConfirm(): void;
}

function DialogPanel({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  onClose,
  progress,
}: ConfirmDialogProps & { progress: SharedValue<number> }): ReactElement {
  const styles = useStyles();
  const appearingStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.95 + 0.05 * progress.get() }],
  }));
  return (
    <Animated.View
      role="alertdialog"
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={[styles.panel, appearingStyle]}
    >
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <Text role="heading" variant="heading" isCentered>
          {title}
        </Text>
        <Text color="secondaryText" isCentered>
          {message}
        </Text>
        <View style={styles.buttons}>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isCompact
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="secondary" isCompact onPress={onClose} />
        </View>
      </ScrollView>
    </Animated.View>
  );
}

/** Keep it mounted until `onDismissed`. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const { closeWithAction, runDeferredAction } = useDeferredAction(props);
  return (
    <Overlay {...props} alignment="center" onDismissed={runDeferredAction}>
      {(progress) => (
        <DialogPanel
          {...props}
          progress={progress}
          onConfirm={() => closeWithAction(props.onConfirm)}
        />
      )}
    </Overlay>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    width: '86%',
    maxWidth: 340,
    maxHeight: '86%',
    alignSelf: 'center',
    borderRadius: radii.lg,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.overlaySurface,
  },
  content: { padding: spacing.xl, gap: spacing.sm },
  buttons: { marginTop: spacing.md, gap: spacing.sm },
}));
