import {useState} from 'react';
import {
  applyCommand,
  getEndNoun,
  getOccasionalCommands,
  getPendingShooters,
  isDrill,
  isRunning,
  selectUpcomingEnd,
  type Detail,
  type Session,
} from '../../../timer';
import {AppText} from '../../content/AppText';
import {ListRow} from '../../content/ListRow';
import {SegmentedControl} from '../../controls/SegmentedControl';
import {Stepper} from '../../controls/Stepper';
import {FlagIcon} from '../../icons';
import {Divider} from '../../layout/Card';
import {TimerDialog} from './TimerDialog';
import {TimerSheet, type PanelProps} from './TimerSheet';

function isFinishOffered(session: Session): boolean {
  return getOccasionalCommands(session).includes('skipToEnd');
}

function isJumpOffered(session: Session): boolean {
  return !session.isEmergency && !isDrill(session.format);
}

export function isSkipOffered(session: Session): boolean {
  return isFinishOffered(session) || isJumpOffered(session);
}

function getFinishedNoun({format}: Session): string {
  return isDrill(format) ? 'drill' : getEndNoun(format);
}

function getDetailOrder(session: Session, endIndex: number): Detail[] {
  const command = {type: 'skipToEnd', endIndex} as const;
  return applyCommand(session, command, session.phaseStartedAt).session
    .detailOrder;
}

export function SkipSheet({panel}: PanelProps) {
  const {session, sendCommand, openOverlay} = panel;
  const [endIndex, setEndIndex] = useState(selectUpcomingEnd(session).endIndex);
  const [chosenDetail, setChosenDetail] = useState<Detail>();
  const details = getDetailOrder(session, endIndex);
  const detail = chosenDetail ?? details[0];
  const noun = getEndNoun(session.format);
  const hasFinish = isFinishOffered(session);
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
          title={`Finish this ${getFinishedNoun(session)}`}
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
            {isRunning(session)
              ? 'The clock stops, and the line waits there for Start.'
              : 'The line waits there for Start.'}
          </AppText>
        </>
      )}
    </TimerSheet>
  );
}

function describeSkippedShooting(session: Session): string {
  const shooters = getPendingShooters(session);
  const warnings = [];
  if (shooters.length > 0) {
    const verb = shooters.length === 1 ? 'has' : 'have';
    warnings.push(`${shooters.join(' and ')} ${verb} still to shoot.`);
  }
  if (session.isCollectHeld || session.isAwaitingMakeUp) {
    warnings.push('The make-up arrows will not be shot.');
  }
  return [
    ...warnings,
    'Three signals will sound, so be sure that nobody is shooting.',
  ].join(' ');
}

export function FinishEndDialog({panel}: PanelProps) {
  return (
    <TimerDialog
      panel={panel}
      title={`Finish this ${getFinishedNoun(panel.session)}?`}
      message={describeSkippedShooting(panel.session)}
      confirmLabel="Finish and collect"
      onConfirm={() => panel.sendCommand({type: 'skipToEnd'})}
    />
  );
}
