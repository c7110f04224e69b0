import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../theme';

export const styles = StyleSheet.create({
  timeTile: {
    minWidth: 56,
    minHeight: 52,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.primaryTint,
  },
  timeUnit: {marginTop: -spacing.xs},
});
