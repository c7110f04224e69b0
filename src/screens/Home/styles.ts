import {StyleSheet} from 'react-native';
import {radii, spacing} from '../../theme';

export const styles = StyleSheet.create({
  hero: {
    marginTop: spacing.lg,
    marginBottom: spacing.xl,
    marginHorizontal: spacing.xs,
  },
  wideHero: {marginTop: 56, marginBottom: 48, fontSize: 44, lineHeight: 58},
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
