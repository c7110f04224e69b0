import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../theme';

export const styles = StyleSheet.create({
  fill: {flex: 1},
  status: {gap: spacing.sm},
  belowClock: {paddingTop: spacing.md},
  done: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sheet,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  activeDone: {borderColor: colors.primary, backgroundColor: colors.primary},
  doneLabel: {fontSize: 64, lineHeight: 96},
  emergency: {marginTop: spacing.sm},
});
