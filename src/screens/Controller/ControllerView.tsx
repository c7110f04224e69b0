import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {
  EllipsisIcon,
  IconButton,
  Notice,
  SkipForwardIcon,
  WrenchIcon,
} from '../../components';
import {
  ControlTile,
  EmergencyButton,
  MainButton,
  MirrorCard,
  PauseAndStopTiles,
  RemoteScreen,
  useRemoteLayout,
  type TimerPanel,
} from '../../components/timer';
import {isSkipOffered, type TimerView} from '../../timer';
import {styles} from './styles';

interface ControllerViewProps {
  view: TimerView;
  panel: TimerPanel;
  /** True while no display is connected. */
  isOffline: boolean;
  hasOutage: boolean;
  onLeave(): void;
  /** The devices: the only part that scrolls. */
  children: ReactNode;
}

export function ControllerView({
  view,
  panel,
  isOffline,
  hasOutage,
  onLeave,
  children,
}: ControllerViewProps) {
  const {isLandscape, statusWidth, bodyHeight, isTall} = useRemoteLayout();
  const mirrorHeight = Math.round(bodyHeight * (isLandscape ? 0.42 : 0.265));
  const landscapeMainFraction = isTall ? 0.68 : 0.42;
  const mainHeight = Math.round(
    bodyHeight * (isLandscape ? landscapeMainFraction : 0.18),
  );
  const {isCollectHeld, isAwaitingMakeUp} = panel.session;
  const hasHoldNotice = isCollectHeld && !isAwaitingMakeUp && !view.isEmergency;
  const buttonProps = {panel, isOffline, surface: 'light'} as const;
  const buttons = (
    <>
      <View style={[styles.tiles, isTall && styles.tallTiles]}>
        <PauseAndStopTiles {...buttonProps} />
        <ControlTile
          icon={SkipForwardIcon}
          label="Skip to end"
          surface="light"
          isDisabled={isOffline || !isSkipOffered(panel.session)}
          onPress={() => panel.openOverlay('skip')}
        />
      </View>
      <MainButton
        {...buttonProps}
        size={mainHeight >= 110 ? 'large' : 'medium'}
        style={{height: mainHeight}}
      />
      <EmergencyButton
        onPress={panel.raiseEmergency}
        style={isTall ? styles.tallEmergency : styles.emergency}
      />
    </>
  );
  return (
    <RemoteScreen
      title={panel.session.format.name}
      testID="controller-screen"
      onBack={onLeave}
      action={
        <IconButton
          icon={EllipsisIcon}
          label="More"
          variant="onDark"
          onPress={() => panel.openOverlay('more')}
        />
      }
      buttons={buttons}>
      <MirrorCard view={view} width={statusWidth} height={mirrorHeight} />
      {/* A new key scrolls to the top, where an emergency, an outage or a hold is reported. */}
      <ScrollView
        key={`${view.isEmergency} ${hasOutage} ${hasHoldNotice}`}
        style={styles.devices}
        contentContainerStyle={styles.devicesContent}>
        {hasHoldNotice && (
          <Notice
            tone="info"
            icon={WrenchIcon}
            title="Holding for make-up arrows"
            message="After this end the line waits on red."
          />
        )}
        {children}
      </ScrollView>
    </RemoteScreen>
  );
}
