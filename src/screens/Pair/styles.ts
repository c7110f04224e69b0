import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../theme';

export const styles = StyleSheet.create({
  stack: {gap: spacing.md},
  columns: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.lg},
  column: {flex: 1, gap: spacing.md},
  attempt: {width: '100%', maxWidth: 520, alignSelf: 'center'},
  group: {gap: spacing.sm},
  listTitle: {paddingVertical: spacing.md},
  tile: {
    width: 64,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.primaryTint,
  },
  tileUnit: {marginTop: -spacing.xs},
});
