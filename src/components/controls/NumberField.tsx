import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {fonts, sizes, spacing} from '../../theme';
import {parseWholeNumber} from '../../timer';
import {AppText} from '../content/AppText';
import {PillInput, type PillInputProps} from './PillInput';
import {StepperRow} from './StepperRow';

const INPUT_WIDTH = 68;
const UNIT_WIDTH = 12;

interface NumberFieldProps extends Pick<
  PillInputProps,
  'label' | 'error' | 'ref' | 'onBlur'
> {
  /** The text as typed, which need not be a number. */
  value: string;
  min: number;
  max: number;
  /** The buttons move to the next multiple of this. */
  step: number;
  /** Shows "s" after the number. */
  isSeconds: boolean;
  onChangeText(text: string): void;
}

/** A whole number that can be typed or stepped. */
export function NumberField({
  min,
  max,
  step,
  isSeconds,
  ...inputProps
}: NumberFieldProps) {
  const {label, error, value, onChangeText} = inputProps;
  const scale = Math.min(useWindowDimensions().fontScale, 2);
  const number = parseWholeNumber(value);

  const handleStep = (stepped: number) => {
    const round = stepped > number ? Math.floor : Math.ceil;
    const isAtLimit = stepped === min || stepped === max;
    onChangeText(String(isAtLimit ? stepped : round(stepped / step) * step));
  };

  return (
    <StepperRow
      label={label}
      error={error}
      value={Number.isNaN(number) ? null : number}
      min={min}
      max={max}
      step={step}
      onChange={handleStep}>
      <View style={styles.field}>
        <PillInput
          {...inputProps}
          inputMode="numeric"
          selectTextOnFocus
          style={[
            styles.input,
            {width: INPUT_WIDTH * scale},
            isSeconds && {paddingRight: UNIT_WIDTH * scale},
          ]}
        />
        {isSeconds && (
          <View style={[styles.unit, {right: spacing.md * scale}]}>
            <AppText variant="caption" aria-label="seconds">
              s
            </AppText>
          </View>
        )}
      </View>
    </StepperRow>
  );
}

const styles = StyleSheet.create({
  field: {justifyContent: 'center'},
  input: {
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
    paddingLeft: 0,
    paddingRight: 0,
    fontFamily: fonts.semiBold,
    textAlign: 'center',
  },
  unit: {position: 'absolute', pointerEvents: 'none'},
});
