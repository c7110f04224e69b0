import {Pressable} from 'react-native';
import {AppText, type IconComponent} from '../../components';
import {colors, pressedStyle, sizes} from '../../theme';
import {styles} from './styles';

interface ActionRowProps {
  label: string;
  icon: IconComponent;
  onPress(): void;
}

/** A button that is aligned with the device rows above it. */
export function ActionRow({label, icon: Icon, onPress}: ActionRowProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({pressed}) => [styles.actionRow, pressed && pressedStyle]}>
      <Icon size={sizes.icon} color={colors.primary} />
      <AppText
        variant="subheading"
        color={colors.primary}
        style={styles.actionLabel}>
        {label}
      </AppText>
    </Pressable>
  );
}
