import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useCountdownSeconds} from '../../hooks';
import {
  formatCountdown,
  getCountdownFraction,
  type Countdown,
} from '../../timer';
import {fitDigits, type TextBox} from './clockFont';
import {ClockText} from './ClockText';

interface CountdownClockProps {
  countdown: Countdown;
  color: string;
  box: TextBox;
  /** The bar lies along the bottom of this component's parent. */
  barHeight?: number;
  /** The clock of the side that waits: dimmed, with no bar. */
  isWaiting?: boolean;
  /** Of the view in which the digits are centred. */
  style?: StyleProp<ViewStyle>;
}

/** The digits and their progress bar: all that renders each second. */
export function CountdownClock({
  countdown,
  color,
  box,
  barHeight = 6,
  isWaiting = false,
  style,
}: CountdownClockProps) {
  const seconds = useCountdownSeconds(countdown);
  const percentage = getCountdownFraction(countdown, seconds) * 100;
  return (
    <>
      <View style={[styles.digits, style]}>
        <ClockText
          {...box}
          text={formatCountdown(countdown, seconds)}
          color={color}
          isMuted={isWaiting}
          fit={fitDigits}
          testID={isWaiting ? 'waiting-countdown' : 'countdown'}
        />
      </View>
      {!isWaiting && (
        <View style={[styles.track, {height: barHeight}]}>
          <View
            style={[
              styles.bar,
              {width: `${percentage}%`, backgroundColor: color},
            ]}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  digits: {alignItems: 'center', justifyContent: 'center'},
  track: {position: 'absolute', left: 0, right: 0, bottom: 0},
  bar: {flex: 1, opacity: 0.55},
});
