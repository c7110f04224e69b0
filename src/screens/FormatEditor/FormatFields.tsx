import type {FormikProps} from 'formik';
import type {Ref} from 'react';
import {View, type TextInput} from 'react-native';
import {
  AppText,
  Card,
  NumberField,
  SegmentedControl,
  SwitchRow,
  TextField,
} from '../../components';
import {FIELD_RANGES, FIELDS_BY_KIND, type FormatDraft} from '../../timer';
import {changeDraftKind, getNumberFields, type TypedField} from './draft';
import {getFieldPresentation} from './labels';
import {styles} from './styles';
import {TypeField} from './TypeField';

const ROTATION_OPTIONS = [
  {value: 'none', label: 'None'},
  {value: 'ab_cd', label: 'AB/CD'},
] as const;

export interface FormatFieldsProps {
  form: FormikProps<FormatDraft>;
  getInputRef(field: TypedField): Ref<TextInput>;
}

function getInputProps(
  {form, getInputRef}: FormatFieldsProps,
  field: TypedField,
) {
  return {
    ref: getInputRef(field),
    value: form.values[field],
    error: form.touched[field] ? form.errors[field] : undefined,
    onChangeText: (text: string) => form.setFieldValue(field, text),
    onBlur: () => form.setFieldTouched(field),
  };
}

export function NameAndTypeCard(props: FormatFieldsProps) {
  const {form} = props;
  const {values} = form;
  return (
    <Card>
      <TextField
        label="Name"
        placeholder="e.g. Club night"
        {...getInputProps(props, 'name')}
      />
      <TypeField
        kind={values.kind}
        onChange={kind => form.setValues(changeDraftKind(values, kind))}
      />
    </Card>
  );
}

/** Only the fields that the chosen type uses. */
export function TimingCard(props: FormatFieldsProps) {
  const {form} = props;
  const {values} = form;
  const fields = FIELDS_BY_KIND[values.kind];
  return (
    <Card isList>
      {fields.includes('isAlternating') && (
        <SwitchRow
          label="Alternating"
          description="Two teams take turns, each on its own clock"
          isOn={values.isAlternating}
          onChange={isAlternating =>
            form.setValues({...values, isAlternating, rotation: 'none'})
          }
        />
      )}
      {getNumberFields(values).map(field => (
        <NumberField
          key={field}
          {...FIELD_RANGES[field]}
          {...getFieldPresentation(field, values)}
          {...getInputProps(props, field)}
        />
      ))}
      {fields.includes('rotation') && !values.isAlternating && (
        <View style={styles.rotation}>
          <AppText variant="label">Detail rotation</AppText>
          <SegmentedControl
            label="Detail rotation"
            options={ROTATION_OPTIONS}
            value={values.rotation}
            onChange={rotation => form.setFieldValue('rotation', rotation)}
          />
        </View>
      )}
    </Card>
  );
}
