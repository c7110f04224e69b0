import {StyleSheet} from 'react-native';
import {spacing} from '../../theme';

export const styles = StyleSheet.create({
  // The margin and padding leave room for the cards' shadows.
  devices: {flex: 1, marginHorizontal: -spacing.md},
  devicesContent: {gap: spacing.md, padding: spacing.md},
  tiles: {flexDirection: 'row', gap: spacing.sm, height: 56},
  tallTiles: {height: 72},
  emergency: {marginTop: spacing.xs},
  tallEmergency: {height: 64, marginTop: spacing.md},
});
