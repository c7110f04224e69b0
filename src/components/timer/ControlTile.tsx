import {Pressable, StyleSheet} from 'react-native';
import {colors, pressedStyle, radii} from '../../theme';
import {AppText} from '../content/AppText';
import type {IconComponent} from '../icons';

interface ControlTileProps {
  icon: IconComponent;
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  surface: 'light' | 'dark';
  isDisabled?: boolean;
  onPress(): void;
}

/** An icon over a word. It shares its row's width and takes its height. */
export function ControlTile({
  icon: Icon,
  label,
  accessibilityLabel = label,
  surface,
  isDisabled = false,
  onPress,
}: ControlTileProps) {
  const isDark = surface === 'dark';
  const color = isDark ? colors.textOnDark : colors.text;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={({pressed}) => [
        styles.tile,
        styles[surface],
        pressed && pressedStyle,
        isDisabled && styles.disabled,
      ]}>
      <Icon size={isDark ? 18 : 20} color={color} />
      <AppText
        variant={isDark ? 'badge' : 'subheading'}
        color={color}
        maxFontSizeMultiplier={1.05}
        numberOfLines={1}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  light: {
    gap: 2,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  dark: {borderRadius: radii.tile, backgroundColor: colors.fillOnDark},
  disabled: {opacity: 0.45},
});
