/** The sheets that ask for one number. */
import {useState} from 'react';
import {colors} from '../../../theme';
import {
  BREAK_MINUTES_RANGE,
  formatCount,
  getArrowSec,
  getPendingPracticeCount,
  PRACTICE_ENDS_RANGE,
} from '../../../timer';
import {AppText} from '../../content/AppText';
import {Button} from '../../controls/Button';
import {SegmentedControl} from '../../controls/SegmentedControl';
import {Stepper} from '../../controls/Stepper';
import {TimerSheet, type PanelProps} from './TimerSheet';

const DEFAULT_PRACTICE_END_COUNT = 2;
const DEFAULT_BREAK_MINUTES = 15;
const BREAK_PRESETS = [5, 10, 15, 30].map(value => ({
  value,
  label: `${value} min`,
}));

export function MakeUpSheet({panel}: PanelProps) {
  const {format} = panel.session;
  const [arrowCount, setArrowCount] = useState(1);
  return (
    <TimerSheet
      panel={panel}
      title="Make-up arrows"
      action={{
        label: `Give ${formatCount(arrowCount, 'arrow')}`,
        onPress: () => panel.sendCommand({type: 'makeUp', arrowCount}),
      }}>
      <AppText color={colors.textSecondary}>
        {`A walk-up, then ${getArrowSec(format)} s for each arrow.`}
      </AppText>
      <Stepper
        label="Arrows"
        value={arrowCount}
        min={1}
        max={format.arrowsPerEnd}
        onChange={setArrowCount}
      />
      <Button
        label="No make-up: collect"
        variant="outline"
        onPress={() => panel.sendCommand({type: 'cancelMakeUp'})}
      />
    </TimerSheet>
  );
}

export function PracticeSheet({panel}: PanelProps) {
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
      <AppText color={colors.textSecondary}>
        They run like any other end. Scoring starts after the last one.
      </AppText>
      <Stepper
        {...PRACTICE_ENDS_RANGE}
        label="Ends"
        value={endCount}
        onChange={setEndCount}
      />
    </TimerSheet>
  );
}

export function BreakSheet({panel}: PanelProps) {
  const [minutes, setMinutes] = useState(DEFAULT_BREAK_MINUTES);
  return (
    <TimerSheet
      panel={panel}
      title="Break"
      action={{
        label: 'Start the break',
        onPress: () => panel.sendCommand({type: 'startBreak', minutes}),
      }}>
      <AppText color={colors.textSecondary}>
        When it runs out, the line waits for Start.
      </AppText>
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
