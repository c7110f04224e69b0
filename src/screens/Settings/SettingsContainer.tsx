import {showToast} from '../../components';
import {
  selectDeviceName,
  selectRememberedDevices,
  selectSettings,
  selectWatchStatus,
} from '../../core';
import {useActions, useAppSelector, useServices} from '../../hooks';
import type {ScreenProps} from '../routes';
import {SettingsView} from './SettingsView';
import {useHasVoice} from './useHasVoice';

export function SettingsContainer({navigation}: ScreenProps<'Settings'>) {
  const actions = useActions();
  const {volume} = useServices();

  const warnIfMuted = async () => {
    if ((await volume.getLevel()) === 0) {
      showToast({
        tone: 'warning',
        title: 'The volume is at zero',
        message: 'Turn up the media volume and test again.',
      });
    }
  };

  const testSound = async () => {
    try {
      await Promise.all([warnIfMuted(), actions.playSoundTest()]);
    } catch {
      showToast({
        tone: 'error',
        title: 'The sound could not start',
        message: 'A call or another app may be using the speaker. Try again.',
      });
    }
  };

  return (
    <SettingsView
      settings={useAppSelector(selectSettings)}
      hasVoice={useHasVoice()}
      deviceName={useAppSelector(selectDeviceName)}
      rememberedDevices={useAppSelector(selectRememberedDevices)}
      watchStatus={useAppSelector(selectWatchStatus)}
      onChangeSettings={actions.updateSettings}
      onChangeDeviceName={actions.setDeviceName}
      onTestSound={() => {
        void testSound();
      }}
      onForget={({deviceId}) => actions.forgetDevice(deviceId)}
      onBack={navigation.goBack}
    />
  );
}
