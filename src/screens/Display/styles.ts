import {StyleSheet} from 'react-native';
import {colors, spacing} from '../../theme';

const GAP = 6;

export const styles = StyleSheet.create({
  screen: {flex: 1, overflow: 'hidden', backgroundColor: colors.rail},
  fill: {flex: 1},
  mutedRegion: {alignItems: 'center', justifyContent: 'flex-end'},
  mutedNotice: {width: '100%', maxWidth: 440, padding: spacing.md},
  // These heights, with the gaps and padding, add up to CONTROLS_HEIGHT.
  controls: {
    flex: 1,
    alignSelf: 'center',
    justifyContent: 'flex-end',
    gap: GAP,
    width: '100%',
    maxWidth: 560,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.sm,
  },
  formatName: {flex: 1, justifyContent: 'center'},
  tiles: {flexDirection: 'row', gap: GAP, height: 48},
  mainButton: {height: 74},
  emergencyButton: {height: 48, marginTop: GAP},
});
