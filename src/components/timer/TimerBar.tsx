import {StyleSheet, View} from 'react-native';
import {colors, PHASE_COLORS, radii, spacing} from '../../theme';
import type {TimerView} from '../../timer';
import {ClockText} from './ClockText';
import {CountdownClock} from './CountdownClock';
import {EmergencyButton} from './EmergencyButton';

const EDGE_WIDTH = 12;
const MIN_WIDTH_FOR_FULL_BUTTON = 400;

interface TimerBarProps {
  view: TimerView;
  width: number;
  onEmergency(): void;
}

/** The phase, its clock and Emergency stop, for a screen that covers the timer. */
export function TimerBar({view, width, onEmergency}: TimerBarProps) {
  const {background} = PHASE_COLORS[view.color];
  const phaseWidth = width * 0.39;
  const textWidth = phaseWidth - EDGE_WIDTH;
  return (
    <View style={styles.bar}>
      <View style={[styles.phase, {width: phaseWidth}]}>
        <View style={[styles.edge, {backgroundColor: background}]} />
        <ClockText
          text={view.phaseLabel}
          width={textWidth * (view.countdown ? 0.4 : 0.8)}
          height={18}
          testID="phase-label"
        />
        {view.countdown && (
          <CountdownClock
            countdown={view.countdown}
            color={colors.textOnDark}
            box={{width: textWidth * 0.44, height: 34}}
            barHeight={0}
          />
        )}
      </View>
      <EmergencyButton
        isNarrow={width < MIN_WIDTH_FOR_FULL_BUTTON}
        onPress={onEmergency}
        style={styles.emergency}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', gap: spacing.md, marginTop: spacing.xs},
  // Only its edge has the phase's colour, so that Emergency stop is the one red shape.
  phase: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.rail,
    overflow: 'hidden',
    paddingLeft: EDGE_WIDTH,
  },
  edge: {position: 'absolute', top: 0, bottom: 0, left: 0, width: EDGE_WIDTH},
  emergency: {flex: 1},
});
