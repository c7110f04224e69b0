import {useIsFocused} from '@react-navigation/native';
import {StatusBar, View} from 'react-native';
import {ListRow, UsersIcon} from '../../components';
import {
  PairingContainer,
  TimerDialog,
  TimerOverlays,
  useBackButton,
  usePhaseAnnouncement,
  useTimerPanel,
} from '../../components/timer';
import {
  selectArenaSides,
  selectClients,
  selectConnectionStatus,
  selectIsMuted,
  selectIsPairingVisible,
  selectRole,
  selectSession,
} from '../../core';
import {useActions, useAppSelector} from '../../hooks';
import {
  formatCount,
  getSessionNoun,
  getTimerView,
  type Session,
} from '../../timer';
import {Routes, type ScreenProps} from '../routes';
import {DisplayView} from './DisplayView';
import type {LinkSummary} from './LinkBadges';
import {LinkedDevicesSheet} from './LinkedDevicesSheet';
import {styles} from './styles';

type Props = ScreenProps<'Display'>;

function useLinkSummary({format}: Session): LinkSummary {
  const role = useAppSelector(selectRole);
  const status = useAppSelector(selectConnectionStatus);
  const arenaSides = useAppSelector(selectArenaSides);
  return {
    connection: status ?? (role === 'simple' ? 'simple' : 'unlinked'),
    arenaSides: format.kind === 'arena' ? arenaSides : null,
  };
}

function OpenDisplay({session, navigation}: Props & {session: Session}) {
  const actions = useActions();
  const clients = useAppSelector(selectClients);
  const isPairingVisible = useAppSelector(selectIsPairingVisible);
  const isMuted = useAppSelector(selectIsMuted);
  const link = useLinkSummary(session);
  const panel = useTimerPanel(session);
  const view = getTimerView(session);
  const confirmExit = () => panel.openOverlay('leave');
  const showDevices = () => panel.openOverlay('devices');
  usePhaseAnnouncement(view);
  useBackButton(isPairingVisible ? actions.hidePairing : confirmExit);

  return (
    <View style={styles.screen} testID="display-screen">
      <StatusBar hidden={useIsFocused()} />
      {isPairingVisible ? (
        <PairingContainer
          hint="Scan with the remote, or type this code"
          view={view}
          onEmergency={panel.raiseEmergency}
          onShowDevices={clients.length > 0 ? showDevices : undefined}
        />
      ) : (
        <DisplayView
          view={view}
          link={link}
          panel={panel}
          isMuted={isMuted}
          hasController={clients.some(
            ({role, status}) => role === 'controller' && status !== 'lost',
          )}
          onShowPairing={actions.showPairing}
          onExit={confirmExit}
        />
      )}
      <TimerOverlays
        panel={panel}
        onChangeFormat={() =>
          navigation.navigate(Routes.FORMAT_PICKER, {purpose: 'change'})
        }
        moreRows={
          clients.length > 0 && (
            <ListRow
              icon={UsersIcon}
              title="Linked devices"
              subtitle={formatCount(clients.length, 'device')}
              onPress={showDevices}
            />
          )
        }
      />
      {panel.overlay?.name === 'devices' && (
        <LinkedDevicesSheet
          panel={panel}
          clients={clients}
          onRemove={actions.removeClient}
        />
      )}
      {panel.overlay?.name === 'leave' && (
        <TimerDialog
          panel={panel}
          title="Exit the timer?"
          message={`The ${getSessionNoun(session.format)} ends on this device${
            clients.length > 0
              ? ', and its linked devices are disconnected'
              : ''
          }.`}
          confirmLabel="Exit"
          onConfirm={actions.closeTimer}
        />
      )}
    </View>
  );
}

export function DisplayContainer(props: Props) {
  const session = useAppSelector(selectSession);
  return session && <OpenDisplay {...props} session={session} />;
}
