import {useState} from 'react';
import {ValidationError} from 'yup';
import {TextField} from '../../components';
import {nameSchema} from '../../timer';

interface DeviceNameFieldProps {
  name: string;
  onChange(name: string): void;
}

/**
 * Saves as the user types, so that leaving the screen loses nothing. While the
 * text is invalid, the device has the name that it had before the edit.
 */
export function DeviceNameField({name, onChange}: DeviceNameFieldProps) {
  const [text, setText] = useState(name);
  const [nameBeforeEdit, setNameBeforeEdit] = useState(name);
  const [error, setError] = useState<string>();

  const handleChangeText = (typedText: string) => {
    setText(typedText);
    try {
      onChange(nameSchema.validateSync(typedText));
      setError(undefined);
    } catch (failure) {
      if (!ValidationError.isError(failure)) {
        throw failure;
      }
      onChange(nameBeforeEdit);
      setError(failure.message);
    }
  };

  return (
    <TextField
      label="Device name"
      hint="Linked devices show this name."
      value={text}
      error={error}
      onChangeText={handleChangeText}
      onBlur={() => setNameBeforeEdit(name)}
    />
  );
}
