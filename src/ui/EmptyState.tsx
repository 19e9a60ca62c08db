import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile, type Tone } from './IconTile';
import { Text } from './Text';
import { spacing } from './tokens';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** One sentence that says what to do next. */
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress(): void; isBusy?: boolean };
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Also the error state, with the `danger` tone. It is centred in the space that it gets. */
export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  children,
  style,
}: EmptyStateProps): ReactElement {
  return (
    <View style={[styles.root, style]}>
      <IconTile icon={icon} tone={tone} size={56} isRound />
      <Text role="heading" variant="heading" isCentered style={styles.title}>
        {title}
      </Text>
      {message ? (
        <Text color="secondaryText" isCentered style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} variant="secondary" isCompact style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  root: {
    flexGrow: 1,
    padding: spacing.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  title: { marginTop: spacing.md },
  message: { maxWidth: 320 },
  action: { marginTop: spacing.lg, paddingHorizontal: spacing.xl },
});
