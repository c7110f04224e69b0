import {View} from 'react-native';
import {useControls} from '../../hooks';
import {PauseIcon, SquareIcon} from '../icons';
import {ControlTile} from './ControlTile';
import {DoubleTapShield} from './DoubleTapShield';
import {LargeButton, type LargeButtonProps} from './LargeButton';
import type {TimerPanel} from './useTimerPanel';

interface CommandButtonProps {
  panel: TimerPanel;
  surface: LargeButtonProps['surface'];
  /** True while there is no display to receive a command. */
  isOffline?: boolean;
}

/** Start or Next; or, when the line needs a decision first, that decision. */
export function MainButton({
  panel,
  isOffline = false,
  ...buttonProps
}: CommandButtonProps & Pick<LargeButtonProps, 'size' | 'style'>) {
  const {session, sendCommand, openOverlay} = panel;
  const controls = useControls(session);
  let action = {
    label: controls.mainLabel as string,
    caption: controls.mainCaption,
    isDisabled: !controls.isMainEnabled,
    onPress: () => sendCommand({type: controls.mainCommand}),
  };
  if (session.isEmergency) {
    action = {
      label: 'Clear emergency',
      caption: 'When the range is safe',
      isDisabled: false,
      onPress: () => openOverlay('clearEmergency'),
    };
  } else if (session.isAwaitingMakeUp) {
    action = {
      label: 'Make-up arrows',
      caption: controls.mainCaption,
      isDisabled: false,
      onPress: () => openOverlay('makeUp'),
    };
  }
  return (
    <View>
      <LargeButton
        {...buttonProps}
        {...action}
        {...(isOffline && {
          isDisabled: true,
          caption: 'No display is connected',
        })}
      />
      {/* The button of the sheet that has just closed was in this position. */}
      {!panel.overlay && <DoubleTapShield />}
    </View>
  );
}

export function PauseAndStopTiles({
  panel: {session, sendCommand},
  surface,
  isOffline = false,
}: CommandButtonProps) {
  const {isPauseEnabled, isStopEnabled} = useControls(session);
  return (
    <>
      <ControlTile
        icon={PauseIcon}
        label="Pause"
        surface={surface}
        isDisabled={isOffline || !isPauseEnabled}
        onPress={() => sendCommand({type: 'pause'})}
      />
      <ControlTile
        icon={SquareIcon}
        label="Stop"
        surface={surface}
        isDisabled={isOffline || !isStopEnabled}
        onPress={() => sendCommand({type: 'stop'})}
      />
    </>
  );
}
