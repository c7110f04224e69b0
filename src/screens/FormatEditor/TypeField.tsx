import {useState} from 'react';
import {Pressable, View} from 'react-native';
import {AppText, ChevronDownIcon, RadioGroup, Sheet} from '../../components';
import {colors, pressedStyle, sizes} from '../../theme';
import type {FormatKind} from '../../timer';
import {getTypeLabel, TYPE_OPTIONS} from './labels';
import {styles} from './styles';

interface TypeFieldProps {
  kind: FormatKind;
  onChange(kind: FormatKind): void;
}

export function TypeField({kind, onChange}: TypeFieldProps) {
  const [isChoosing, setIsChoosing] = useState(false);
  const typeLabel = getTypeLabel(kind);
  return (
    <View style={styles.typeField}>
      <AppText variant="caption">Type</AppText>
      <Pressable
        role="button"
        aria-label={`Type: ${typeLabel}`}
        onPress={() => setIsChoosing(true)}
        style={({pressed}) => [styles.typeButton, pressed && pressedStyle]}>
        <AppText variant="label" style={styles.typeLabel}>
          {typeLabel}
        </AppText>
        <ChevronDownIcon size={sizes.icon} color={colors.textSecondary} />
      </Pressable>
      <Sheet
        isVisible={isChoosing}
        title="Type of format"
        onClose={() => setIsChoosing(false)}>
        <RadioGroup
          label="Type"
          options={TYPE_OPTIONS}
          value={kind}
          onChange={chosenKind => {
            setIsChoosing(false);
            onChange(chosenKind);
          }}
        />
      </Sheet>
    </View>
  );
}
