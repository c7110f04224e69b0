import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {sizes, spacing} from '../../theme';

const MIN_WIDTH_FOR_COLUMNS = 720;

/** `maxWidth` is for the `Screen` that contains `Columns`. */
export function useColumnLayout() {
  const {width, fontScale} = useWindowDimensions();
  const isWide = width >= MIN_WIDTH_FOR_COLUMNS * Math.max(fontScale, 1);
  const maxWidth = isWide ? sizes.wideContentMaxWidth : sizes.contentMaxWidth;
  return {isWide, maxWidth};
}

/** Side by side on a wide window, and otherwise stacked. */
export function Columns({
  first,
  second,
}: {
  first: ReactNode;
  second: ReactNode;
}) {
  const {isWide} = useColumnLayout();
  const columnStyle = [styles.stack, isWide && styles.column];
  return (
    <View style={[styles.stack, isWide && styles.row]}>
      <View style={columnStyle}>{first}</View>
      <View style={columnStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {gap: spacing.md},
  row: {flexDirection: 'row', alignItems: 'flex-start'},
  column: {flex: 1},
});
