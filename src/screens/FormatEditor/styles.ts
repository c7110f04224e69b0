import {StyleSheet} from 'react-native';
import {colors, sizes, spacing} from '../../theme';

export const styles = StyleSheet.create({
  previewHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  // A fixed height, so that the steppers below do not move under the finger.
  previewBody: {height: 144, justifyContent: 'center', gap: spacing.sm},
  chart: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  bar: {
    flex: 1,
    maxWidth: 96,
    alignItems: 'center',
    paddingTop: spacing.xs,
    backgroundColor: colors.primary,
  },
  peakBar: {backgroundColor: colors.primaryDark},
  narrowBarLabel: {fontSize: 16},
  typeField: {gap: spacing.xs},
  typeButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: 20,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: sizes.control / 2,
  },
  typeLabel: {flex: 1},
  rotation: {paddingVertical: spacing.md, gap: spacing.sm},
});
