import { Fragment, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { GUTTER, spacing, TOUCH_TARGET_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

const MAX_NAME_WIDTH = 200;

interface BreadcrumbProps {
  /** From the server down to the parent of the open directory. */
  ancestorNames: string[];
  /** Stands for the open directory, whose name is the screen's title. */
  summary: string;
  onAscend(levelCount: number): void;
}

export function Breadcrumb({ ancestorNames, summary, onAscend }: BreadcrumbProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {ancestorNames.map((name, index) => (
        <Fragment key={index}>
          <Touchable
            label={`Go to ${name}`}
            onPress={() => onAscend(ancestorNames.length - index)}
            style={styles.ancestor}
          >
            <Text variant="detail" weight="semibold" color="accentText" numberOfLines={1}>
              {name}
            </Text>
          </Touchable>
          {(index < ancestorNames.length - 1 || summary !== '') && (
            <Icon name="chevron-forward" size={12} color="secondaryText" />
          )}
        </Fragment>
      ))}
      <Text variant="detail" color="secondaryText" hasTabularDigits style={styles.summary}>
        {summary}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginTop: -spacing.xs },
  content: { paddingHorizontal: GUTTER - spacing.xs, alignItems: 'center' },
  summary: { paddingHorizontal: spacing.xs },
  ancestor: {
    minWidth: TOUCH_TARGET_SIZE,
    maxWidth: MAX_NAME_WIDTH,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
