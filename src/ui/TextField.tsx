import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { IconButton } from './IconButton';
import { MAX_FONT_SCALE, Text } from './Text';
import { createStylesHook, useColors, useColorSchemeName } from './theme';
import { fontFamilies, radii, spacing } from './tokens';

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  /** Hides the text and adds a button that reveals it. */
  isPassword?: boolean;
  ref?: Ref<TextInput>;
}

/** Autocorrection is off by default, because most fields hold addresses and account names. */
export function TextField({
  label,
  error,
  isPassword,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="detail" weight="semibold" color="secondaryText">
        {label}
      </Text>
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          error !== undefined && styles.invalidBox,
        ]}
      >
        <TextInput
          aria-label={label}
          autoCapitalize="none"
          autoCorrect={false}
          secureTextEntry={isPassword && !isRevealed}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          keyboardAppearance={useColorSchemeName()}
          placeholderTextColor={colors.secondaryText}
          selectionColor={colors.accent}
          {...inputProps}
          style={[styles.input, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide password' : 'Show password'}
            color="secondaryText"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {error !== undefined && (
        <Text role="alert" variant="detail" color="danger">
          {error}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.accentText },
  invalidBox: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    fontSize: 17,
    fontFamily: fontFamilies.regular,
    color: colors.text,
    // The border of the box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
