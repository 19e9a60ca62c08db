import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { MAX_QUERY_LENGTH } from '../../lib/search/types';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { MAX_FONT_SCALE } from '../../ui/Text';
import { createStylesHook, useColors, useColorSchemeName } from '../../ui/theme';
import {
  fontFamilies,
  GUTTER,
  radii,
  spacing,
  TOUCH_TARGET_SIZE,
  typeScale,
} from '../../ui/tokens';

interface SearchFieldProps {
  text: string;
  onChangeText(text: string): void;
  onSubmit(): void;
}

export function SearchField({ text, onChangeText, onSubmit }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.field}>
      <Icon name="search" size={19} color="secondaryText" />
      <TextInput
        role="searchbox"
        aria-label="Search the library"
        placeholder="Titles and file names"
        value={text}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        maxLength={MAX_QUERY_LENGTH}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        keyboardAppearance={useColorSchemeName()}
        placeholderTextColor={colors.secondaryText}
        selectionColor={colors.accent}
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="secondaryText"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    marginHorizontal: GUTTER,
    marginBottom: spacing.sm,
    paddingLeft: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.fill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE + 2,
    paddingHorizontal: spacing.sm,
    fontSize: typeScale.heading.fontSize,
    fontFamily: fontFamilies.regular,
    color: colors.text,
    // The caret shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
