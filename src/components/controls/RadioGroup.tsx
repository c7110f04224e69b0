import {Fragment, type ReactNode} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {colors, pressedStyle, radii} from '../../theme';
import {Divider} from '../layout/Card';
import type {ChoiceProps} from './choice';
import {OptionLabel, optionRowStyle} from './OptionLabel';

export function RadioGroup<Value>({
  label,
  options,
  value,
  onChange,
  children,
}: ChoiceProps<Value> & {
  /** Shown directly beneath the chosen option. */
  children?: ReactNode;
}) {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option, index) => (
        <Fragment key={option.label}>
          {index > 0 && <Divider />}
          <Pressable
            role="radio"
            aria-label={option.label}
            aria-checked={option.value === value}
            accessibilityHint={option.description}
            onPress={() => onChange(option.value)}
            style={({pressed}) => [optionRowStyle, pressed && pressedStyle]}>
            <OptionLabel
              label={option.label}
              description={option.description}
            />
            <View
              style={[styles.ring, option.value === value && styles.checked]}
            />
          </Pressable>
          {option.value === value && children}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 24,
    height: 24,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.iconMuted,
  },
  checked: {borderWidth: 7, borderColor: colors.primary},
});
