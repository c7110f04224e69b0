import {StyleSheet, View} from 'react-native';
import {radii, spacing, toneColors, type Tone} from '../../theme';
import {AppText} from './AppText';

interface StatusPillProps {
  label: string;
  tone: Tone;
  testID?: string;
}

export function StatusPill({label, tone, testID}: StatusPillProps) {
  const {background, text} = toneColors[tone];
  return (
    <View style={[styles.pill, {backgroundColor: background}]} testID={testID}>
      <AppText variant="badge" color={text} maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    borderRadius: radii.pill,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
});
