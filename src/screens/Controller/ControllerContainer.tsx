import {useState} from 'react';
import {SwitchRow} from '../../components';
import {
  MutedNotice,
  PairingContainer,
  TimerDialog,
  TimerOverlays,
  useBackButton,
  usePhaseAnnouncement,
  useTimerPanel,
} from '../../components/timer';
import {
  selectDisplays,
  selectIsMuted,
  selectIsPairingVisible,
  selectIsSessionLive,
  selectSession,
  selectSettings,
  type RootState,
} from '../../core';
import {useActions, useAppSelector} from '../../hooks';
import type {DisplayInfo} from '../../network';
import {getTimerView, type Session} from '../../timer';
import {Routes, type ScreenProps} from '../routes';
import {ControllerView} from './ControllerView';
import {DisplayList} from './DisplayList';
import {getDisplayName} from './DisplayRow';

type Props = ScreenProps<'Controller'>;

function selectHasOutage(state: RootState): boolean {
  return selectDisplays(state).some(display => !display.isShowing);
}

function selectLeavingMessage(state: RootState): string {
  const displays = selectDisplays(state);
  if (displays.length > 1) {
    return 'The displays finish a shooting time that is running, and then wait on red.';
  }
  return displays[0]?.isHeadless === false
    ? 'The display goes on by itself. Leaving does not stop its clock.'
    : 'The timer ends on this phone, and on any computer or TV that follows it.';
}

function SoundSwitch() {
  const {updateSettings} = useActions();
  return (
    <SwitchRow
      label="Sound on this phone"
      description="The displays sound either way"
      isOn={useAppSelector(selectSettings).isControllerSoundOn}
      onChange={isControllerSoundOn => updateSettings({isControllerSoundOn})}
    />
  );
}

function OpenController({session, navigation}: Props & {session: Session}) {
  const actions = useActions();
  const hasOutage = useAppSelector(selectHasOutage);
  const leavingMessage = useAppSelector(selectLeavingMessage);
  const isLive = useAppSelector(selectIsSessionLive);
  const isMuted = useAppSelector(selectIsMuted);
  const isPairingVisible = useAppSelector(selectIsPairingVisible);
  const [displayToRemove, setDisplayToRemove] = useState<DisplayInfo>();
  const panel = useTimerPanel(session);
  const view = getTimerView(session);
  const confirmLeave = () => panel.openOverlay('leave');
  usePhaseAnnouncement(view);
  useBackButton(isPairingVisible ? actions.hidePairing : confirmLeave);

  return (
    <>
      {isPairingVisible ? (
        <PairingContainer
          hint="Type this code on the computer or TV"
          view={view}
          onEmergency={panel.raiseEmergency}
        />
      ) : (
        <ControllerView
          view={view}
          panel={panel}
          isOffline={!isLive}
          hasOutage={hasOutage}
          onLeave={confirmLeave}>
          {isMuted && !view.isEmergency && <MutedNotice />}
          <DisplayList
            view={view}
            onRemove={display => {
              setDisplayToRemove(display);
              panel.openOverlay('removeDisplay');
            }}
            onReconnect={({deviceId}) => actions.reconnectDisplay(deviceId)}
            onAdd={() => navigation.navigate(Routes.PAIR)}
            onUseComputer={actions.servePages}
          />
        </ControllerView>
      )}
      <TimerOverlays
        panel={panel}
        onChangeFormat={() =>
          navigation.navigate(Routes.FORMAT_PICKER, {purpose: 'change'})
        }
        moreRows={<SoundSwitch />}
      />
      {panel.overlay?.name === 'removeDisplay' && displayToRemove && (
        <TimerDialog
          panel={panel}
          title={`Remove ${getDisplayName(displayToRemove)}?`}
          message={
            displayToRemove.isHeadless
              ? 'The computers and TVs that it serves will stop showing the timer.'
              : 'It will no longer follow this remote, not even for an emergency stop.'
          }
          confirmLabel="Remove"
          onConfirm={() => {
            actions.removeDisplay(displayToRemove.deviceId);
            panel.closeOverlay();
          }}
        />
      )}
      {panel.overlay?.name === 'leave' && (
        <TimerDialog
          panel={panel}
          title="Leave the remote control?"
          message={leavingMessage}
          confirmLabel="Leave"
          onConfirm={actions.closeTimer}
        />
      )}
    </>
  );
}

export function ControllerContainer(props: Props) {
  const session = useAppSelector(selectSession);
  return session && <OpenController {...props} session={session} />;
}
