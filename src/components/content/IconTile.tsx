import {StyleSheet, View} from 'react-native';
import {radii, sizes, toneColors, type Tone} from '../../theme';
import type {IconComponent} from '../icons';

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
}

export function IconTile({icon: Icon, tone = 'info'}: IconTileProps) {
  const {background, text} = toneColors[tone];
  return (
    <View style={[styles.tile, {backgroundColor: background}]}>
      <Icon size={sizes.icon} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 48,
    height: 48,
    borderRadius: radii.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
