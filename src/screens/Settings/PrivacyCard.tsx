import {View} from 'react-native';
import {AppText, Card, IconTile, ShieldCheckIcon} from '../../components';
import {styles} from './styles';

const PARAGRAPHS = [
  'It has no account, no ads and no tracking. It never connects to the internet, and nothing is uploaded.',
  'Your formats and settings are stored on this device only.',
  'Devices that you link share the timer and their names directly, over your Wi-Fi or hotspot. While this device shows its pairing screen, others on that network can see its name and code.',
  'The camera is used only to read a pairing code. No picture is kept.',
];

export function PrivacyCard() {
  return (
    <Card>
      <View style={styles.titleRow}>
        <IconTile icon={ShieldCheckIcon} />
        <AppText variant="heading" style={styles.title}>
          Linelight collects no data
        </AppText>
      </View>
      <View style={styles.paragraphs}>
        {PARAGRAPHS.map(paragraph => (
          <AppText key={paragraph} variant="caption">
            {paragraph}
          </AppText>
        ))}
      </View>
    </Card>
  );
}
