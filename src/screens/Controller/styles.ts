import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../../theme';

export const styles = StyleSheet.create({
  // The margin and padding leave room for the cards' shadows.
  devices: {flex: 1, marginHorizontal: -spacing.md},
  devicesContent: {gap: spacing.md, padding: spacing.md},
  summary: {paddingVertical: spacing.sm},
  actionRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
  },
  actionLabel: {flex: 1},
  tiles: {flexDirection: 'row', gap: spacing.sm, height: 56},
  tallTiles: {height: 72},
  emergency: {marginTop: spacing.xs},
  tallEmergency: {height: 64, marginTop: spacing.md},
});
