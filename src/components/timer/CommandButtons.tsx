import {View} from 'react-native';
import {useControls} from '../../hooks';
import {getMainAction} from '../../timer';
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

export function MainButton({
  panel,
  isOffline = false,
  ...buttonProps
}: CommandButtonProps & Pick<LargeButtonProps, 'size' | 'style'>) {
  const {session, sendCommand, openOverlay} = panel;
  const controls = useControls(session);
  const {label, caption, isEnabled, dialogName} = getMainAction(
    session,
    controls,
  );
  return (
    <View>
      <LargeButton
        {...buttonProps}
        label={label}
        caption={isOffline ? 'No display is connected' : caption}
        isDisabled={isOffline || !isEnabled}
        onPress={() =>
          dialogName
            ? openOverlay(dialogName)
            : sendCommand({type: controls.mainCommand})
        }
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
