import {StyleSheet, View, type ViewStyle} from 'react-native';
import {sizes, spacing} from '../../theme';
import {AppText} from '../content/AppText';

export const optionRowStyle: ViewStyle = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: spacing.md,
  minHeight: sizes.control,
  paddingVertical: spacing.md,
};

interface OptionLabelProps {
  label: string;
  description?: string;
}

/** The text of a switch row or a radio row. */
export function OptionLabel({label, description}: OptionLabelProps) {
  return (
    <View style={styles.text}>
      <AppText variant="label">{label}</AppText>
      {description ? <AppText variant="caption">{description}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({text: {flex: 1}});
