import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {colors, spacing} from '../../theme';
import {ScreenColumn} from './ScreenColumn';

/** How far the first card overlaps the header's gradient. */
export const CARD_OVERLAP = spacing.xxl;

interface ScreenBodyProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * The page behind the cards scrolls with them and covers the gradient's
 * overhang, so that text between cards never passes over navy.
 */
export function ScreenBody({style, children}: ScreenBodyProps) {
  return (
    <View style={style}>
      <View style={styles.page} />
      <ScreenColumn style={styles.column}>{children}</ScreenColumn>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    position: 'absolute',
    top: CARD_OVERLAP,
    bottom: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.background,
  },
  column: {flexGrow: 1, flexShrink: 1, gap: spacing.md},
});
