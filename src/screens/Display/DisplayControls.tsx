import {View} from 'react-native';
import {AppText, EllipsisIcon, LogOutIcon, QrCodeIcon} from '../../components';
import {
  ControlTile,
  EmergencyButton,
  MainButton,
  PauseAndStopTiles,
  type TimerPanel,
} from '../../components/timer';
import {colors} from '../../theme';
import {CONTROLS_HEIGHT, type DisplayLayout} from './displayLayout';
import {styles} from './styles';

const MIN_TITLE_HEIGHT = 60;

interface DisplayControlsProps {
  panel: TimerPanel;
  layout: DisplayLayout;
  onShowPairing(): void;
  onExit(): void;
}

/** Each button is at the same position in every phase. */
export function DisplayControls({
  panel,
  layout: {isLandscape, controls},
  onShowPairing,
  onExit,
}: DisplayControlsProps) {
  const commandTiles = <PauseAndStopTiles panel={panel} surface="dark" />;
  const hasTitle =
    controls.content.height >= CONTROLS_HEIGHT.landscape + MIN_TITLE_HEIGHT;
  return (
    <View style={styles.controls}>
      {hasTitle && (
        <View style={styles.formatName}>
          <AppText
            variant="subheading"
            color={colors.textOnDarkSecondary}
            maxFontSizeMultiplier={1.2}
            numberOfLines={2}
            isCentered>
            {panel.session.format.name}
          </AppText>
        </View>
      )}
      <View style={styles.tiles}>
        {!isLandscape && commandTiles}
        <ControlTile
          icon={QrCodeIcon}
          label="Pairing"
          accessibilityLabel="Show pairing"
          surface="dark"
          onPress={onShowPairing}
        />
        <ControlTile
          icon={EllipsisIcon}
          label="More"
          surface="dark"
          onPress={() => panel.openOverlay('more')}
        />
        <ControlTile
          icon={LogOutIcon}
          label="Exit"
          surface="dark"
          onPress={onExit}
        />
      </View>
      {isLandscape && <View style={styles.tiles}>{commandTiles}</View>}
      <MainButton
        panel={panel}
        surface="dark"
        size={isLandscape ? 'small' : 'medium'}
        style={styles.mainButton}
      />
      <EmergencyButton
        isNarrow={isLandscape}
        onPress={panel.raiseEmergency}
        style={styles.emergencyButton}
      />
    </View>
  );
}
