import {useState} from 'react';
import {View} from 'react-native';
import {VOICE_LANGUAGES, type SoundMode} from '../../audio';
import {
  AppText,
  Button,
  Card,
  LanguagesIcon,
  ListRow,
  Notice,
  RadioGroup,
  SegmentedControl,
  Sheet,
  VolumeIcon,
} from '../../components';
import type {Settings} from '../../core';
import {styles} from './styles';

const SOUND_MODE_OPTIONS = [
  {value: 'voice', label: 'Voice'},
  {value: 'beep', label: 'Beep'},
  {value: 'silent', label: 'Silent'},
] as const;

const SOUND_MODE_DESCRIPTIONS: Record<SoundMode, string> = {
  voice: 'The signals, with spoken calls and a countdown.',
  beep: 'Two signals to walk up, one to shoot, three to collect.',
  silent: 'No signals and no voice.',
};

const LANGUAGE_OPTIONS = VOICE_LANGUAGES.map(({tag, name}) => ({
  value: tag as string,
  label: name,
}));

export interface SoundCardProps {
  settings: Settings;
  hasVoice: boolean;
  onChangeSettings(changes: Partial<Settings>): void;
  onTestSound(): void;
}

export function SoundCard({
  settings: {soundMode, voiceLang},
  hasVoice,
  onChangeSettings,
  onTestSound,
}: SoundCardProps) {
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  const languageName = VOICE_LANGUAGES.find(({tag}) => tag === voiceLang)?.name;
  return (
    <Card>
      <AppText role="heading" variant="heading">
        Sound
      </AppText>
      <SegmentedControl
        label="Sound mode"
        options={SOUND_MODE_OPTIONS}
        value={soundMode}
        onChange={mode => onChangeSettings({soundMode: mode})}
      />
      <AppText variant="caption">
        {SOUND_MODE_DESCRIPTIONS[soundMode]} An emergency stop always sounds,
        even in silent mode.
      </AppText>
      <View style={styles.languageRow}>
        <ListRow
          icon={LanguagesIcon}
          title="Voice language"
          subtitle={languageName}
          onPress={() => setIsChoosingLanguage(true)}
        />
      </View>
      {!hasVoice && (
        <Notice
          tone="warning"
          title={`No offline voice for ${languageName}`}
          message="The signals still sound. Install this voice in the device’s speech settings, or choose another language."
        />
      )}
      <Button
        label="Test sound"
        icon={VolumeIcon}
        variant="outline"
        onPress={onTestSound}
      />
      <Sheet
        isVisible={isChoosingLanguage}
        title="Voice language"
        onClose={() => setIsChoosingLanguage(false)}>
        <RadioGroup
          label="Language"
          options={LANGUAGE_OPTIONS}
          value={voiceLang}
          onChange={tag => {
            setIsChoosingLanguage(false);
            onChangeSettings({voiceLang: tag});
          }}
        />
      </Sheet>
    </Card>
  );
}
