import {useState, type Ref} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';
import {colors, fonts, radii, typography} from '../../theme';

export interface PillInputProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  error?: string;
  ref?: Ref<TextInput>;
}

/** The input of `TextField` and `NumberField`. Its border shows focus and errors. */
export function PillInput({
  label,
  error,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: PillInputProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      aria-label={label}
      accessibilityHint={error}
      autoCorrect={false}
      disableFullscreenUI
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.textSecondary}
      returnKeyType="done"
      {...inputProps}
      onFocus={event => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={event => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.input,
        style,
        isFocused && styles.focused,
        error ? styles.invalid : null,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // No lineHeight: iOS shifts the text of a single-line input that has one.
  input: {
    fontFamily: fonts.medium,
    fontSize: typography.label.fontSize,
    includeFontPadding: false,
    color: colors.text,
    backgroundColor: colors.card,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.pill,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  focused: {borderColor: colors.primary},
  invalid: {borderColor: colors.danger},
});
