import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../../theme';
import {AppText} from '../content/AppText';
import {FieldError} from './FieldError';
import {PillInput, type PillInputProps} from './PillInput';

interface TextFieldProps extends PillInputProps {
  /** Shown beneath the input while there is no error. */
  hint?: string;
}

export function TextField({hint, style, ...inputProps}: TextFieldProps) {
  const {label, error} = inputProps;
  return (
    <View style={styles.field}>
      <AppText variant="caption">{label}</AppText>
      <PillInput {...inputProps} style={[styles.input, style]} />
      <FieldError message={error} />
      {hint && !error ? <AppText variant="caption">{hint}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.xs},
  input: {
    minHeight: sizes.control,
    paddingHorizontal: 20,
    paddingVertical: spacing.sm,
  },
});
