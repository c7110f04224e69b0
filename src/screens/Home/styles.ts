import {StyleSheet} from 'react-native';
import {radii, spacing} from '../../theme';

export const styles = StyleSheet.create({
  hero: {
    marginTop: spacing.lg,
    marginBottom: spacing.xl,
    marginHorizontal: spacing.xs,
  },
  wideHero: {marginTop: 56, marginBottom: 48, fontSize: 44, lineHeight: 58},
  stack: {gap: spacing.md},
  columns: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md},
  column: {flex: 1, gap: spacing.md},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  mainAction: {flexGrow: 3},
  action: {flexGrow: 1},
  phaseBar: {flexDirection: 'row', gap: 3, marginBottom: spacing.xs},
  phaseSpan: {height: 10, minWidth: 10, borderRadius: radii.pill},
  phaseLabels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  privacy: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: 'auto',
    paddingVertical: spacing.sm,
  },
  privacyText: {flexShrink: 1},
});
