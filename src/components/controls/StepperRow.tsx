import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {spacing} from '../../theme';
import {AppText} from '../content/AppText';
import {MinusIcon, PlusIcon} from '../icons';
import {FieldError} from './FieldError';
import {IconButton} from './IconButton';

const MIN_LABEL_WIDTH = 92;

interface StepperRowProps {
  label: string;
  error?: string;
  /** The buttons are disabled at `min` and `max`. Null if the text is no number. */
  value: number | null;
  min: number;
  max: number;
  step: number;
  onChange(value: number): void;
  children: ReactNode;
}

/** A label with buttons named "Decrease LABEL" and "Increase LABEL" around `children`. */
export function StepperRow({
  label,
  error,
  value,
  min,
  max,
  step,
  onChange,
  children,
}: StepperRowProps) {
  const flexBasis = MIN_LABEL_WIDTH * useWindowDimensions().fontScale;
  const changeValue = (delta: number) =>
    onChange(
      value === null ? min : Math.min(max, Math.max(min, value + delta)),
    );
  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <AppText variant="label" style={[styles.label, {flexBasis}]}>
          {label}
        </AppText>
        <View style={styles.controls}>
          <IconButton
            icon={MinusIcon}
            label={`Decrease ${label}`}
            isDisabled={value !== null && value <= min}
            onPress={() => changeValue(-step)}
          />
          {children}
          <IconButton
            icon={PlusIcon}
            label={`Increase ${label}`}
            isDisabled={value !== null && value >= max}
            onPress={() => changeValue(step)}
          />
        </View>
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {paddingVertical: spacing.md, gap: spacing.xs},
  // With large text, the controls wrap onto a line of their own.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    rowGap: spacing.xs,
  },
  label: {flexGrow: 1, flexShrink: 1},
  controls: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
});
