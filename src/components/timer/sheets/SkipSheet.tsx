import {useState} from 'react';
import {
  describeJump,
  getDetailOrder,
  getEndNoun,
  getFinishEndLabel,
  isFinishEndOffered,
  isJumpOffered,
  selectUpcomingEnd,
  type Detail,
} from '../../../timer';
import {AppText} from '../../content/AppText';
import {ListRow} from '../../content/ListRow';
import {SegmentedControl} from '../../controls/SegmentedControl';
import {Stepper} from '../../controls/Stepper';
import {FlagIcon} from '../../icons';
import {Divider} from '../../layout/Card';
import {TimerSheet, type TimerPanelProps} from './TimerSheet';

export function SkipSheet({panel}: TimerPanelProps) {
  const {session, sendCommand, openOverlay} = panel;
  const [endIndex, setEndIndex] = useState(selectUpcomingEnd(session).endIndex);
  const [chosenDetail, setChosenDetail] = useState<Detail>();
  const details = getDetailOrder(session, endIndex);
  const detail = chosenDetail ?? details[0];
  const noun = getEndNoun(session.format);
  const hasFinish = isFinishEndOffered(session);
  const hasJump = isJumpOffered(session);
  const jump = {
    label: `Go to ${noun} ${endIndex + 1}`,
    onPress: () => sendCommand({type: 'skipToEnd', endIndex, detail}),
  };
  return (
    <TimerSheet
      panel={panel}
      title="Skip to end"
      action={hasJump ? jump : undefined}>
      {hasFinish && (
        <ListRow
          icon={FlagIcon}
          title={getFinishEndLabel(session)}
          subtitle="Sounds three signals"
          onPress={() => openOverlay('finishEnd')}
        />
      )}
      {hasFinish && hasJump && <Divider />}
      {hasJump && (
        <>
          <Stepper
            label={noun === 'end' ? 'End' : 'Set'}
            value={endIndex + 1}
            min={1}
            max={session.format.ends}
            onChange={endNumber => {
              setEndIndex(endNumber - 1);
              setChosenDetail(undefined);
            }}
          />
          {detail && (
            <SegmentedControl
              label="Detail"
              options={details.map(value => ({value, label: value}))}
              value={detail}
              onChange={setChosenDetail}
            />
          )}
          <AppText variant="caption" isCentered>
            {describeJump(session)}
          </AppText>
        </>
      )}
    </TimerSheet>
  );
}
