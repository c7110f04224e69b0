/** The sheets that ask for one number. */
import {useState} from 'react';
import {colors} from '../../../theme';
import {
  BREAK_MESSAGE,
  BREAK_MINUTES_RANGE,
  BREAK_PRESET_MINUTES,
  describeMakeUp,
  formatCount,
  getMakeUpLabel,
  getPendingPracticeCount,
  NO_MAKE_UP_LABEL,
  PRACTICE_ENDS_RANGE,
  PRACTICE_MESSAGE,
} from '../../../timer';
import {AppText} from '../../content/AppText';
import {Button} from '../../controls/Button';
import {SegmentedControl} from '../../controls/SegmentedControl';
import {Stepper} from '../../controls/Stepper';
import {TimerSheet, type TimerPanelProps} from './TimerSheet';

const DEFAULT_PRACTICE_END_COUNT = 2;
const DEFAULT_BREAK_MINUTES = 15;
const BREAK_PRESETS = BREAK_PRESET_MINUTES.map(value => ({
  value,
  label: `${value} min`,
}));

export function MakeUpSheet({panel}: TimerPanelProps) {
  const {format} = panel.session;
  const [arrowCount, setArrowCount] = useState(1);
  return (
    <TimerSheet
      panel={panel}
      title="Make-up arrows"
      action={{
        label: getMakeUpLabel(arrowCount),
        onPress: () => panel.sendCommand({type: 'makeUp', arrowCount}),
      }}>
      <AppText color={colors.textSecondary}>
        {describeMakeUp(panel.session)}
      </AppText>
      <Stepper
        label="Arrows"
        value={arrowCount}
        min={1}
        max={format.arrowsPerEnd}
        onChange={setArrowCount}
      />
      <Button
        label={NO_MAKE_UP_LABEL}
        variant="outline"
        onPress={() => panel.sendCommand({type: 'cancelMakeUp'})}
      />
    </TimerSheet>
  );
}

export function PracticeSheet({panel}: TimerPanelProps) {
  const [endCount, setEndCount] = useState(
    getPendingPracticeCount(panel.session) || DEFAULT_PRACTICE_END_COUNT,
  );
  return (
    <TimerSheet
      panel={panel}
      title="Practice ends"
      action={{
        label:
          endCount === 0
            ? 'Go to scoring'
            : `Set ${formatCount(endCount, 'practice end')}`,
        onPress: () => panel.sendCommand({type: 'practice', endCount}),
      }}>
      <AppText color={colors.textSecondary}>{PRACTICE_MESSAGE}</AppText>
      <Stepper
        {...PRACTICE_ENDS_RANGE}
        label="Ends"
        value={endCount}
        onChange={setEndCount}
      />
    </TimerSheet>
  );
}

export function BreakSheet({panel}: TimerPanelProps) {
  const [minutes, setMinutes] = useState(DEFAULT_BREAK_MINUTES);
  return (
    <TimerSheet
      panel={panel}
      title="Break"
      action={{
        label: 'Start the break',
        onPress: () => panel.sendCommand({type: 'startBreak', minutes}),
      }}>
      <AppText color={colors.textSecondary}>{BREAK_MESSAGE}</AppText>
      <SegmentedControl
        label="Usual lengths"
        options={BREAK_PRESETS}
        value={minutes}
        onChange={setMinutes}
      />
      <Stepper
        {...BREAK_MINUTES_RANGE}
        label="Length"
        unit="min"
        value={minutes}
        onChange={setMinutes}
      />
    </TimerSheet>
  );
}
