import {StyleSheet} from 'react-native';
import {colors, radii, shadows, spacing} from '../../theme';

export const styles = StyleSheet.create({
  portrait: {flexGrow: 1, gap: spacing.md},
  landscape: {flexGrow: 1, flexDirection: 'row', gap: spacing.lg},
  camera: {
    ...shadows.card,
    flex: 1,
    minHeight: 200,
    borderRadius: radii.card,
    backgroundColor: colors.rail,
    overflow: 'hidden',
  },
  viewfinder: {position: 'absolute', inset: spacing.xl, pointerEvents: 'none'},
  sideColumn: {width: '42%'},
  warning: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: spacing.sm,
  },
});
