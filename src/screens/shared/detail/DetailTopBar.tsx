import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../ui/IconButton';
import { spacing, TOUCH_TARGET_SIZE } from '../../../ui/tokens';
import { useScreenInsets } from '../../../ui/useScreenInsets';

export const TOP_BAR_HEIGHT = TOUCH_TARGET_SIZE + spacing.md;

interface DetailTopBarProps {
  /** Drawn behind the buttons. */
  background?: ReactNode;
  onMoreActions?(): void;
}

/** The buttons that float over the hero. */
export function DetailTopBar({ background, onMoreActions }: DetailTopBarProps): ReactElement {
  const navigation = useNavigation();
  const { top, left, right } = useScreenInsets();
  return (
    <View
      style={[
        styles.bar,
        {
          height: top + TOP_BAR_HEIGHT,
          paddingTop: top,
          paddingLeft: left + spacing.md,
          paddingRight: right + spacing.md,
        },
      ]}
    >
      {background}
      <IconButton icon="chevron-back" label="Back" variant="media" onPress={navigation.goBack} />
      {onMoreActions && (
        <IconButton
          icon="ellipsis-horizontal"
          label="More actions"
          variant="media"
          onPress={onMoreActions}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
