import {Pressable, StyleSheet, View} from 'react-native';
import {colors, pressedStyle, sizes, spacing} from '../../theme';
import {AppText} from '../content/AppText';
import type {ChoiceProps} from './choice';

/** A choice between two to four short labels. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={({pressed}) => [
              styles.segment,
              isSelected && styles.selected,
              pressed && pressedStyle,
            ]}>
            <AppText
              variant="subheading"
              color={isSelected ? colors.textOnDark : colors.primaryDark}
              isCentered>
              {option.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xs,
    borderRadius: sizes.control / 2,
    backgroundColor: colors.primaryTint,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: sizes.touchTarget / 2,
  },
  selected: {backgroundColor: colors.primary},
});
