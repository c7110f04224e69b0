import {StyleSheet, View} from 'react-native';
import {PHASE_COLORS, radii, spacing} from '../../theme';
import type {TimerView} from '../../timer';
import {ClockText} from './ClockText';
import {CountdownClock} from './CountdownClock';
import {EmergencyButton} from './EmergencyButton';

const MIN_WIDTH_FOR_FULL_BUTTON = 400;

interface TimerBarProps {
  view: TimerView;
  width: number;
  onEmergency(): void;
}

/** The phase, its clock and Emergency stop, for a screen that covers the timer. */
export function TimerBar({view, width, onEmergency}: TimerBarProps) {
  const {background, text: color} = PHASE_COLORS[view.color];
  const phaseWidth = width * 0.39;
  return (
    <View style={styles.bar}>
      <View
        style={[
          styles.phase,
          {width: phaseWidth, backgroundColor: background},
        ]}>
        <ClockText
          text={view.phaseLabel}
          color={color}
          width={phaseWidth * (view.countdown ? 0.38 : 0.8)}
          height={18}
          testID="phase-label"
        />
        {view.countdown && (
          <CountdownClock
            countdown={view.countdown}
            color={color}
            box={{width: phaseWidth * 0.42, height: 34}}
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
  phase: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.tile,
    overflow: 'hidden',
  },
  emergency: {flex: 1},
});
