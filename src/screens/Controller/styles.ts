import {StyleSheet} from 'react-native';
import {radii, sizes, spacing} from '../../theme';

export const styles = StyleSheet.create({
  // Rounded, so that a card still looks whole where the list is cut off.
  devices: {
    flex: 1,
    marginTop: spacing.md,
    marginBottom: spacing.xs,
    borderRadius: radii.card,
  },
  devicesContent: {gap: spacing.md},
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
