import {Pressable, StyleSheet} from 'react-native';
import {colors, pressedStyle, radii, sizes} from '../../theme';
import type {IconComponent} from '../icons';

const VARIANTS = {
  tinted: {fill: colors.primaryTint, icon: colors.primary},
  plain: {fill: 'transparent', icon: colors.textSecondary},
  onDark: {fill: colors.fillOnDark, icon: colors.textOnDark},
};

interface IconButtonProps {
  icon: IconComponent;
  /** The accessible name. */
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'tinted',
  isDisabled = false,
}: IconButtonProps) {
  const {fill, icon} = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}

      style={({pressed}) => [
        styles.button,
        {backgroundColor: fill},
        pressed && pressedStyle,
        isDisabled && styles.disabled,
      ]}>
      <Icon size={sizes.icon} color={icon} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: {opacity: 0.4},
});
