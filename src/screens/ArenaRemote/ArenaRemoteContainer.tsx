import {Notice, useAnnouncement} from '../../components';
import {
  TimerDialog,
  useBackButton,
  useTimerPanel,
} from '../../components/timer';
import {selectDisplays, selectOwnSide, selectSession} from '../../core';
import {useActions, useAppSelector} from '../../hooks';
import type {DisplayInfo} from '../../network';
import {getTimerView, type Session, type Side} from '../../timer';
import {ArenaRemoteView} from './ArenaRemoteView';
import {getArenaStatus, getOwnView} from './arenaStatus';
import {LinkProblem} from './LinkProblem';

interface OpenArenaRemoteProps {
  session: Session;
  side: Side;
  display: DisplayInfo;
}

function OpenArenaRemote({session, side, display}: OpenArenaRemoteProps) {
  const {closeTimer, reconnectDisplay} = useActions();
  const panel = useTimerPanel(session);
  const {failure, status: linkStatus} = display;
  const status = getArenaStatus(session, side, linkStatus === 'connected');
  const confirmLeave = () => panel.openOverlay('leave');
  // Notice announces an error by itself.
  useAnnouncement(status.tone === 'error' ? undefined : status.title);
  useBackButton(confirmLeave);

  return (
    <>
      <ArenaRemoteView
        side={side}
        linkStatus={linkStatus}
        view={failure ? null : getOwnView(getTimerView(session), side)}
        isOwnTurn={status.tone === 'success'}
        onDone={() => panel.sendCommand({type: 'done'})}
        onEmergency={panel.raiseEmergency}
        onLeave={confirmLeave}>
        {(!failure || session.isEmergency) && <Notice {...status} />}
        {failure && (
          <LinkProblem
            side={side}
            failure={failure}
            onReconnect={() => reconnectDisplay(display.deviceId)}
          />
        )}
      </ArenaRemoteView>
      {panel.overlay?.name === 'leave' && (
        <TimerDialog
          panel={panel}
          title="Leave the match?"
          message={`The match goes on, and side ${side} is free for another remote.`}
          confirmLabel="Leave"
          onConfirm={closeTimer}
        />
      )}
    </>
  );
}

export function ArenaRemoteContainer() {
  const session = useAppSelector(selectSession);
  const side = useAppSelector(selectOwnSide);
  const [display] = useAppSelector(selectDisplays);
  if (!session || !side || !display) {
    return null;
  }
  return <OpenArenaRemote session={session} side={side} display={display} />;
}
