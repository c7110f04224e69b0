import {
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {colors, pressedStyle, radii, sizes, spacing} from '../../theme';
import {AppText} from '../content/AppText';
import {OctagonAlertIcon} from '../icons';

interface EmergencyButtonProps {
  onPress(): void;
  /** For a width of under 200 points. */
  isNarrow?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Its height ignores the system's text size, so that it never moves. */
export function EmergencyButton({
  onPress,
  isNarrow = false,
  style,
}: EmergencyButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label="Emergency stop"
      onPress={onPress}
      style={({pressed}) => [styles.button, style, pressed && pressedStyle]}>
      <OctagonAlertIcon
        size={isNarrow ? sizes.iconSmall : sizes.icon}
        color={colors.textOnDark}
      />
      <AppText
        variant={isNarrow ? 'subheading' : 'heading'}
        color={colors.textOnDark}
        maxFontSizeMultiplier={isNarrow ? 1 : 1.4}
        isCentered
        style={styles.label}>
        Emergency stop
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    height: sizes.control,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
  },
  label: {flexShrink: 1},
});
