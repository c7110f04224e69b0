import {View} from 'react-native';
import {Button, CopyIcon, Notice, Screen, TrashIcon} from '../../components';
import {isDrill} from '../../timer';
import {getPreviewFormat} from './draft';
import {DrillPreview} from './DrillPreview';
import {FormatFields, type FormatFieldsProps} from './FormatFields';
import {getTypeLabel} from './labels';
import {styles} from './styles';

interface FormatEditorViewProps extends FormatFieldsProps {
  /** True if the form holds a format that has been saved before. */
  isStored: boolean;
  storageError: string | null;
  onBack(): void;
  onSave(): void;
  onDuplicate(): void;
  onDelete(): void;
}

export function FormatEditorView({
  form,
  getInputRef,
  isStored,
  storageError,
  onBack,
  onSave,
  onDuplicate,
  onDelete,
}: FormatEditorViewProps) {
  const {values} = form;
  const formatTitle = isStored ? 'Edit format' : 'New format';
  return (
    <Screen
      title={isDrill(values) ? getTypeLabel(values.kind) : formatTitle}
      onBack={onBack}
      footer={
        <>
          {storageError && <Notice tone="error" message={storageError} />}
          <Button label="Save" isBusy={form.isSubmitting} onPress={onSave} />
        </>
      }>
      {isDrill(values) && <DrillPreview format={getPreviewFormat(values)} />}
      <FormatFields form={form} getInputRef={getInputRef} />
      {isStored && (
        <View style={styles.actions}>
          <Button
            label="Duplicate"
            icon={CopyIcon}
            variant="outline"
            onPress={onDuplicate}
            style={styles.action}
          />
          <Button
            label="Delete"
            icon={TrashIcon}
            variant="outline"
            onPress={onDelete}
            style={styles.action}
          />
        </View>
      )}
    </Screen>
  );
}
