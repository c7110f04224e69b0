import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../../theme';

export const styles = StyleSheet.create({
  languageRow: {marginVertical: -spacing.sm},
  forgetButton: {minHeight: sizes.touchTarget, paddingVertical: spacing.xs},
  paragraphs: {gap: spacing.sm},
  credits: {paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  title: {flex: 1},
});
