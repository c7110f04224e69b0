import {Pressable, StyleSheet, View} from 'react-native';
import {colors, pressedStyle, radii, spacing} from '../../theme';
import {OptionLabel, optionRowStyle} from './OptionLabel';

interface SwitchRowProps {
  label: string;
  description?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, so that it is one large target and one accessible element. */
export function SwitchRow({
  label,
  description,
  isOn,
  onChange,
}: SwitchRowProps) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={description}
      onPress={() => onChange(!isOn)}
      style={({pressed}) => [optionRowStyle, pressed && pressedStyle]}>
      <OptionLabel label={label} description={description} />
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 52,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.iconMuted,
  },
  trackOn: {backgroundColor: colors.primary, alignItems: 'flex-end'},
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
});
