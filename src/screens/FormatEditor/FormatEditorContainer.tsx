import {useFormik} from 'formik';
import {useRef, useState} from 'react';
import {Keyboard, type TextInput} from 'react-native';
import {ConfirmDialog, showToast} from '../../components';
import {selectCustomFormats} from '../../core';
import {useActions, useAppSelector} from '../../hooks';
import {findFormat, validateFormatDraft, type FormatDraft} from '../../timer';
import type {ScreenProps} from '../routes';
import {
  createDraft,
  createNewDraft,
  duplicateDraft,
  getNumberFields,
  type TypedField,
} from './draft';
import {FormatEditorView} from './FormatEditorView';
import {useInterruptedDraft} from './useInterruptedDraft';
import {useLeaveGuard} from './useLeaveGuard';

const STORAGE_ADVICE = 'Free some storage on this device and try again.';

export function FormatEditorContainer({
  navigation,
  route,
}: ScreenProps<'FormatEditor'>) {
  const {formatId = null, isCopy = false} = route.params;
  const actions = useActions();
  const customFormats = useAppSelector(selectCustomFormats);
  const inputs = useRef(new Map<TypedField, TextInput | null>());
  const [storageError, setStorageError] = useState<string | null>(null);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  const createCopy = (draft: FormatDraft) =>
    duplicateDraft(draft, actions.createFormatId(), customFormats);

  const [initialValues] = useState(() => {
    const format = findFormat(formatId, customFormats);
    if (!format) {
      return createNewDraft(actions.createFormatId());
    }
    return isCopy ? createCopy(createDraft(format)) : createDraft(format);
  });

  const form = useFormik<FormatDraft>({
    initialValues,
    validate: draft => validateFormatDraft(draft, customFormats).errors,
    onSubmit: async draft => {
      Keyboard.dismiss();
      const {format} = validateFormatDraft(draft, customFormats);
      if (format && (await actions.saveFormat(format))) {
        showToast({tone: 'success', title: 'Format saved'});
        guard.leaveWithoutAsking();
      } else {
        setStorageError(`Not saved. ${STORAGE_ADVICE}`);
      }
    },
  });
  const keepDraft = useInterruptedDraft(`${formatId} ${isCopy}`, form);
  const guard = useLeaveGuard(form.dirty, keepDraft);

  const submitForm = () => {
    // Focus scrolls the field into view, so that its error is seen.
    const {errors} = validateFormatDraft(form.values, customFormats);
    const fields: TypedField[] = ['name', ...getNumberFields(form.values)];
    const invalidField = fields.find(field => errors[field]);
    if (invalidField) {
      inputs.current.get(invalidField)?.focus();
    }
    setStorageError(null);
    void form.submitForm();
  };

  const duplicateFormat = () => {
    void form.setValues(createCopy(form.values));
    showToast({
      tone: 'info',
      title: 'You are editing a copy',
      message: 'Save adds it beside the original.',
    });
  };

  const deleteFormat = async () => {
    setIsConfirmingDelete(false);
    if (await actions.deleteFormat(initialValues.id)) {
      showToast({tone: 'success', title: 'Format deleted'});
      guard.leaveWithoutAsking();
    } else {
      setStorageError(`Not deleted. ${STORAGE_ADVICE}`);
    }
  };

  return (
    <>
      <FormatEditorView
        form={form}
        getInputRef={field => input => {
          inputs.current.set(field, input);
        }}
        isStored={form.values.id === formatId}
        storageError={storageError}
        onBack={navigation.goBack}
        onSave={submitForm}
        onDuplicate={duplicateFormat}
        onDelete={() => setIsConfirmingDelete(true)}
      />
      <ConfirmDialog
        isVisible={isConfirmingDelete}
        title="Delete this format?"
        message={`“${initialValues.name}” will be removed from this device. This cannot be undone.`}
        confirmLabel="Delete"
        isDestructive
        onConfirm={deleteFormat}
        onCancel={() => setIsConfirmingDelete(false)}
      />
      <ConfirmDialog
        isVisible={guard.isAsking}
        title="Discard your changes?"
        message="They have not been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={guard.confirmLeaving}
        onCancel={guard.cancelLeaving}
      />
    </>
  );
}
