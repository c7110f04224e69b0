import {useState} from 'react';
import {
  describeArrowTime,
  getArrowCount,
  getFrozenSec,
  getOccasionalCommands,
  RESTART_STEP_SEC,
  SECONDS_RANGE,
  type Session,
} from '../../../timer';
import {RadioGroup} from '../../controls/RadioGroup';
import {Stepper} from '../../controls/Stepper';
import {TimerSheet, type TimerPanelProps} from './TimerSheet';

function getChoices(session: Session) {
  const commands = getOccasionalCommands(session);
  const repeatedNoun = session.currentDetail === 'none' ? 'time' : 'detail';
  const choices = [
    {
      value: 'start',
      label: 'Frozen time',
      description: `Go on from ${getFrozenSec(session)} s`,
    },
    {
      value: 'restartWithArrows',
      label: 'Unshot arrows',
      description: describeArrowTime(session),
    },
    {
      value: 'restartDetail',
      label: `Whole ${repeatedNoun} again`,
      description: 'From the walk-up',
    },
    {
      value: 'restartWithTime',
      label: 'Adjusted time',
      description: `In steps of ${RESTART_STEP_SEC} s`,
    },
  ] as const;
  return choices.filter(
    ({value}) => value === 'start' || commands.includes(value),
  );
}

type RestartType = ReturnType<typeof getChoices>[number]['value'];

export function RestartSheet({panel}: TimerPanelProps) {
  const {session, sendCommand} = panel;
  const [type, setType] = useState<RestartType>('start');
  const [arrowCount, setArrowCount] = useState(1);
  const [remainingSec, setRemainingSec] = useState(() =>
    Math.min(SECONDS_RANGE.max, getFrozenSec(session)),
  );

  function sendRestart() {
    if (type === 'restartWithArrows') {
      sendCommand({type, arrowCount});
    } else if (type === 'restartWithTime') {
      sendCommand({type, remainingSec});
    } else {
      sendCommand({type});
    }
  }

  return (
    <TimerSheet
      panel={panel}
      title="Restart"
      action={{label: 'Restart now', onPress: sendRestart}}>
      <RadioGroup
        label="Restart with"
        options={getChoices(session)}
        value={type}
        onChange={setType}>
        {type === 'restartWithArrows' && (
          <Stepper
            label="Arrows"
            value={arrowCount}
            min={1}
            max={getArrowCount(session)}
            onChange={setArrowCount}
          />
        )}
        {type === 'restartWithTime' && (
          <Stepper
            {...SECONDS_RANGE}
            label="Time"
            unit="s"
            step={RESTART_STEP_SEC}
            value={remainingSec}
            onChange={setRemainingSec}
          />
        )}
      </RadioGroup>
    </TimerSheet>
  );
}
