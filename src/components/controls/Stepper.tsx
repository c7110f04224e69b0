import {StyleSheet} from 'react-native';
import {AppText} from '../content/AppText';
import {StepperRow} from './StepperRow';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  /** Shown after the value, such as "s" or "min". */
  unit?: string;
  onChange(value: number): void;
}

/** A number that is only stepped. `NumberField` also accepts typing. */
export function Stepper({unit, step = 1, ...rowProps}: StepperProps) {
  const {value} = rowProps;
  return (
    <StepperRow {...rowProps} step={step}>
      <AppText
        variant="heading"
        isCentered
        aria-live="polite"
        style={styles.value}>
        {unit ? `${value} ${unit}` : value}
      </AppText>
    </StepperRow>
  );
}

const styles = StyleSheet.create({value: {minWidth: 64}});
