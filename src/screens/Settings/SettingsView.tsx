import {AppText, Card, Screen, SectionTitle, SwitchRow} from '../../components';
import type {WatchStatus} from '../../services';
import {DeviceNameField} from './DeviceNameField';
import {PrivacyCard} from './PrivacyCard';
import {
  RememberedDevicesCard,
  type RememberedDevicesCardProps,
} from './RememberedDevicesCard';
import {SoundCard, type SoundCardProps} from './SoundCard';
import {styles} from './styles';
import {WatchCard} from './WatchCard';

interface SettingsViewProps extends SoundCardProps, RememberedDevicesCardProps {
  deviceName: string;
  watchStatus: WatchStatus;
  onChangeDeviceName(name: string): void;
  onBack(): void;
}

export function SettingsView({
  deviceName,
  watchStatus,
  rememberedDevices,
  onChangeDeviceName,
  onForget,
  onBack,
  ...soundProps
}: SettingsViewProps) {
  const {settings, onChangeSettings} = soundProps;
  return (
    <Screen title="Settings" onBack={onBack}>
      <SoundCard {...soundProps} />

      <SectionTitle>This device</SectionTitle>
      <Card>
        <DeviceNameField name={deviceName} onChange={onChangeDeviceName} />
      </Card>
      <Card isList>
        <SwitchRow
          label="Keep the screen awake"
          description="While a round is running, or a remote can start one"
          isOn={settings.keepAwake}
          onChange={keepAwake => onChangeSettings({keepAwake})}
        />
        {settings.keepAwake && (
          <SwitchRow
            label="Stay awake between rounds"
            description="Also after the last end. Best with a charger."
            isOn={settings.isAwakeBetweenRounds}
            onChange={isAwakeBetweenRounds =>
              onChangeSettings({isAwakeBetweenRounds})
            }
          />
        )}
      </Card>

      <SectionTitle>Remembered devices</SectionTitle>
      <RememberedDevicesCard
        rememberedDevices={rememberedDevices}
        onForget={onForget}
      />

      <SectionTitle>Watch</SectionTitle>
      <WatchCard status={watchStatus} />

      <SectionTitle>Privacy</SectionTitle>
      <PrivacyCard />

      <AppText variant="caption" isCentered style={styles.credits}>
        Set in Poppins and Barlow Condensed, by their project authors, under the
        SIL Open Font License 1.1. Icons by Lucide, under the ISC License.
      </AppText>
    </Screen>
  );
}
