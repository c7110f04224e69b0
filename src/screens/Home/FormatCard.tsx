import {View} from 'react-native';
import {AppText, Button, Card, PlayIcon} from '../../components';
import {describeFormat, type Format} from '../../timer';
import {PhaseBar} from './PhaseBar';

interface FormatCardProps {
  format: Format;
  /** False on the first run, when `format` is a suggestion. */
  isLastUsed: boolean;
  onOpen(): void;
}

export function FormatCard({format, isLastUsed, onOpen}: FormatCardProps) {
  return (
    <Card>
      <View>
        <AppText variant="caption">
          {isLastUsed ? 'Last used' : 'Quick start'}
        </AppText>
        <AppText variant="title">{format.name}</AppText>
        <AppText variant="caption">{describeFormat(format)}</AppText>
      </View>
      <PhaseBar format={format} />
      <Button
        label={isLastUsed ? 'Shoot again' : 'Open the timer'}
        icon={PlayIcon}
        onPress={onOpen}
      />
    </Card>
  );
}
