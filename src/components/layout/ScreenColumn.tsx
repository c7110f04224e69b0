import {createContext, useContext} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {sizes, spacing} from '../../theme';

export const ColumnWidthContext = createContext<number>(sizes.contentMaxWidth);

/** Centres its children at the screen's content width, clear of the side insets. */
export function ScreenColumn({style, ...viewProps}: ViewProps) {
  const {left, right} = useSafeAreaInsets();
  const maxWidth = useContext(ColumnWidthContext);
  const horizontalMetrics = {
    maxWidth: maxWidth + left + right,
    paddingLeft: left + spacing.lg,
    paddingRight: right + spacing.lg,
  };
  return (
    <View {...viewProps} style={[styles.column, horizontalMetrics, style]} />
  );
}

const styles = StyleSheet.create({
  column: {width: '100%', alignSelf: 'center'},
});
