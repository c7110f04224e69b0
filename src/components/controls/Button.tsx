import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {colors, pressedStyle, sizes, spacing} from '../../theme';
import {AppText} from '../content/AppText';
import type {IconComponent} from '../icons';

const VARIANTS = {
  primary: {
    fill: colors.primary,
    border: colors.primary,
    text: colors.textOnDark,
  },
  outline: {fill: colors.card, border: colors.border, text: colors.text},
  danger: {fill: colors.danger, border: colors.danger, text: colors.textOnDark},
  onDark: {
    fill: colors.fillOnDark,
    border: 'transparent',
    text: colors.textOnDark,
  },
};

const DISABLED_COLORS = {
  fill: colors.disabled,
  border: colors.disabled,
  text: colors.textSecondary,
};

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconComponent;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const {fill, border, text} = isDisabled ? DISABLED_COLORS : VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}

      style={({pressed}) => [
        styles.button,
        {backgroundColor: fill, borderColor: border},
        pressed && pressedStyle,
        style,
      ]}>
      {isBusy ? (
        <ActivityIndicator color={text} />
      ) : (
        Icon && <Icon size={sizes.iconSmall} color={text} style={styles.icon} />
      )}
      <AppText variant="heading" color={text} isCentered style={styles.label}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: sizes.control / 2,
    borderWidth: 1,
  },
  icon: {flexShrink: 0},
  label: {flexShrink: 1},
});
