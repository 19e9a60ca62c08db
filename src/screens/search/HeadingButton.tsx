import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../ui/Text';
import { TOUCH_TARGET_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

interface HeadingButtonProps {
  text: string;
  /** Read by screen readers in place of `text`. */
  label: string;
  onPress(): void;
}

/** A text button at the end of a `SectionHeading`. */
export function HeadingButton({ text, label, onPress }: HeadingButtonProps): ReactElement {
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.button}>
      <Text variant="label" color="accentText">
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
