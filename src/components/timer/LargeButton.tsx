import {
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {colors, pressedStyle, radii, spacing} from '../../theme';
import {AppText} from '../content/AppText';

// The multipliers are the largest at which the text fits the button.
const SIZES = {
  small: {label: 'heading', caption: 'badge', maxMultiplier: 1},
  medium: {label: 'title', caption: 'caption', maxMultiplier: 1.3},
  large: {label: 'action', caption: 'body', maxMultiplier: 1},
} as const;

const DISABLED_COLORS = {
  light: {fill: colors.border, text: colors.text},
  dark: {fill: colors.fillOnDark, text: colors.textOnDarkSecondary},
};

const ENABLED_COLORS = {fill: colors.primary, text: colors.textOnDark};

export interface LargeButtonProps {
  /** Also the accessible name. */
  label: string;
  caption: string;
  size: keyof typeof SIZES;
  surface: keyof typeof DISABLED_COLORS;
  isDisabled: boolean;
  onPress(): void;
  style: StyleProp<ViewStyle>;
}

export function LargeButton({
  label,
  caption,
  size,
  surface,
  isDisabled,
  onPress,
  style,
}: LargeButtonProps) {
  const {fill, text} = isDisabled ? DISABLED_COLORS[surface] : ENABLED_COLORS;
  const textProps = {
    color: text,
    isCentered: true,
    maxFontSizeMultiplier: SIZES[size].maxMultiplier,
    style: isDisabled && styles.disabledText,
  };
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={caption}
      disabled={isDisabled}
      onPress={onPress}
      style={({pressed}) => [
        styles.button,
        size === 'large' && styles.large,
        {backgroundColor: fill},
        style,
        pressed && pressedStyle,
      ]}>
      <AppText {...textProps} variant={SIZES[size].label}>
        {label}
      </AppText>
      <AppText {...textProps} variant={SIZES[size].caption} numberOfLines={2}>
        {caption}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
  },
  large: {borderRadius: radii.sheet},
  disabledText: {opacity: 0.7},
});
