import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { GUTTER, spacing, TOUCH_TARGET_SIZE } from '../../ui/tokens';

interface GroupHeaderProps {
  title: string;
  summary: string;
  /** The control at the end of the header. */
  children?: ReactNode;
}

export function GroupHeader({ title, summary, children }: GroupHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <Text role="heading" variant="heading" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="detail" color="secondaryText" hasTabularDigits>
          {summary}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingLeft: GUTTER,
    paddingRight: spacing.sm,
    paddingTop: spacing.xl,
    paddingBottom: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
  },
  text: { flex: 1, minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
});
