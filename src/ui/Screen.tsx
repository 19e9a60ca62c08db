import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useColors } from './theme';
import { GUTTER, MAX_READING_WIDTH, spacing, TOUCH_TARGET_SIZE } from './tokens';
import { useScreenInsets } from './useScreenInsets';

/** Leaves room for the next field or the submit button above the keyboard. */
const KEYBOARD_CLEARANCE = 96;

/** Fills the window and pads the top and sides. Lists pad their own bottom with `useScreenInsets`. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const { top, left, right } = useScreenInsets();
  const { background } = useColors();
  return (
    <View
      style={{
        flex: 1,
        paddingTop: top,
        paddingLeft: left,
        paddingRight: right,
        backgroundColor: background,
      }}
    >
      {children}
    </View>
  );
}

interface ScreenHeaderProps {
  title: string;
  /** With it the header is a compact bar; without it, the large title of a tab. */
  onBack?(): void;
  /** Lines a large title up with the `ScreenColumn` below it. */
  isOverColumn?: boolean;
  /** Icon buttons at the end of the header. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  onBack,
  isOverColumn,
  children,
}: ScreenHeaderProps): ReactElement {
  return (
    <View
      style={[styles.header, !onBack && styles.largeHeader, isOverColumn && styles.columnWidth]}
    >
      {onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
      <Text
        role="heading"
        variant={onBack ? 'title' : 'screenTitle'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        style={styles.title}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

/** The scrolling column of a form or settings screen. It keeps the focused field above the keyboard. */
export function ScreenColumn({ children }: { children: ReactNode }): ReactElement {
  const { bottom } = useScreenInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.scrollContent}
    >
      <View style={[styles.columnWidth, styles.column, { paddingBottom: bottom }]}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: TOUCH_TARGET_SIZE + spacing.md,
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
  },
  largeHeader: { paddingLeft: GUTTER },
  title: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  columnWidth: { width: '100%', maxWidth: MAX_READING_WIDTH, alignSelf: 'center' },
  column: {
    flexGrow: 1,
    paddingHorizontal: GUTTER,
    paddingTop: spacing.sm,
    gap: spacing.xl,
  },
});
