import {useContext, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../../theme';
import {TextScaleLimit} from '../content/TextScaleLimit';
import {CoveredTimerContext} from '../timer/CoveredTimerContext';
import {TimerBar} from '../timer/TimerBar';
import {ColumnWidthContext} from './ScreenColumn';

/** Below this window height, the timer's bar is beside the buttons. */
const MIN_HEIGHT_FOR_STACK = 480;
const ROW_BAR_FRACTION = 0.55;

/** A screen's own buttons and, above an open timer, that timer's bar. */
export function ScreenFooter({children}: {children?: ReactNode}) {
  const coveredTimer = useContext(CoveredTimerContext);
  const maxWidth = useContext(ColumnWidthContext);
  const {width, height} = useWindowDimensions();
  const {left, right} = useSafeAreaInsets();
  const isRow = Boolean(children) && height < MIN_HEIGHT_FOR_STACK;
  const columnWidth = Math.min(maxWidth, width - left - right) - 2 * spacing.lg;
  const barWidth = columnWidth * (isRow ? ROW_BAR_FRACTION : 1);
  return (
    <View style={isRow ? styles.row : styles.stack}>
      {children && (
        <View style={[styles.stack, isRow && styles.fill]}>
          <TextScaleLimit value={1.4}>{children}</TextScaleLimit>
        </View>
      )}
      {coveredTimer && (
        <View style={{width: barWidth}}>
          <TimerBar
            view={coveredTimer.view}
            width={barWidth}
            onEmergency={coveredTimer.raiseEmergency}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {gap: spacing.sm},
  row: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xl},
  fill: {flex: 1},
});
