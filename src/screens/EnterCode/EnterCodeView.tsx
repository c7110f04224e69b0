import {useRef} from 'react';
import {Platform, View, type TextInput} from 'react-native';
import {AppText, Button, Card, TextField} from '../../components';
import {usePairLayout} from '../Pair/usePairLayout';
import {styles} from './styles';
import type {CodeFormValues} from './useCodeForm';

// An address needs digits, dots and a colon. No Android number pad has a colon;
// this keyboard has a row of digits and makes no corrections.
const ADDRESS_KEYBOARD =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'visible-password';

interface EnterCodeViewProps {
  /** Set for a display that was chosen from a list. */
  displayName?: string;
  values: CodeFormValues;
  errors: Partial<CodeFormValues>;
  isAutoFocused: boolean;
  isConnecting: boolean;
  onChange(field: keyof CodeFormValues, text: string): void;
  onSubmit(): void;
  onCancel(): void;
}

export function EnterCodeView({
  displayName,
  values,
  errors,
  isAutoFocused,
  isConnecting,
  onChange,
  onSubmit,
  onCancel,
}: EnterCodeViewProps) {
  const addressInput = useRef<TextInput>(null);
  const {hasTwoColumns} = usePairLayout();
  const hasAddress = values.address !== '';
  return (
    <Card>
      <View>
        <AppText role="heading" variant="heading">
          {displayName ?? 'Type what the display shows'}
        </AppText>
        <AppText variant="caption">
          No code on it? Tap its screen, then Pairing.
        </AppText>
      </View>
      <View style={hasTwoColumns ? styles.fieldRow : styles.fields}>
        <View style={hasTwoColumns && styles.codeColumn}>
          <TextField
            label="Code"
            hint="Four digits"
            value={values.code}
            error={errors.code}
            autoFocus={isAutoFocused}
            autoComplete="off"
            keyboardType="number-pad"
            returnKeyType={hasAddress ? 'go' : 'next'}
            submitBehavior="submit"
            onChangeText={text => onChange('code', text)}
            onSubmitEditing={
              hasAddress ? onSubmit : () => addressInput.current?.focus()
            }
            style={styles.code}
          />
        </View>
        <View style={hasTwoColumns && styles.addressColumn}>
          <TextField
            ref={addressInput}
            label="Address"
            hint="Like 192.168.1.23:8420"
            value={values.address}
            error={errors.address}
            // Any larger, and an address does not fit a small phone.
            maxFontSizeMultiplier={1.4}
            autoCapitalize="none"
            autoComplete="off"
            keyboardType={ADDRESS_KEYBOARD}
            returnKeyType="go"
            onChangeText={text => onChange('address', text)}
            onSubmitEditing={onSubmit}
          />
        </View>
      </View>
      <View style={styles.actions}>
        <Button
          label={isConnecting ? 'Connecting' : 'Connect'}
          isBusy={isConnecting}
          onPress={onSubmit}
        />
        {isConnecting && (
          <Button label="Cancel" variant="outline" onPress={onCancel} />
        )}
      </View>
    </Card>
  );
}
