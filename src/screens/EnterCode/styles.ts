import {StyleSheet} from 'react-native';
import {fonts, spacing} from '../../theme';

export const styles = StyleSheet.create({
  fields: {gap: spacing.md},
  fieldRow: {flexDirection: 'row', gap: spacing.lg},
  codeColumn: {flex: 2},
  addressColumn: {flex: 3},
  code: {
    fontFamily: fonts.clock,
    fontSize: 28,
    letterSpacing: spacing.xs,
    paddingVertical: spacing.xs,
  },
  actions: {gap: spacing.sm, marginTop: spacing.xs},
});
