import {useWindowDimensions} from 'react-native';
import {
  Button,
  ButtonRow,
  Columns,
  CopyIcon,
  Notice,
  Screen,
  TrashIcon,
  useColumnLayout,
} from '../../components';
import {isDrill} from '../../timer';
import {getPreviewFormat} from './draft';
import {DrillPreview} from './DrillPreview';
import {
  NameAndTypeCard,
  TimingCard,
  type FormatFieldsProps,
} from './FormatFields';
import {getTypeLabel} from './labels';

const MIN_HEIGHT_FOR_PREVIEW_FIRST = 740;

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
  isStored,
  storageError,
  onBack,
  onSave,
  onDuplicate,
  onDelete,
  ...fieldProps
}: FormatEditorViewProps) {
  const {values, isSubmitting} = fieldProps.form;
  const {height} = useWindowDimensions();
  const {isWide, maxWidth} = useColumnLayout();
  // On a small phone the preview is next to the numbers, so that both are in view.
  const isPreviewLast = !isWide && height < MIN_HEIGHT_FOR_PREVIEW_FIRST;
  const preview = isDrill(values) && (
    <DrillPreview format={getPreviewFormat(values)} />
  );
  const formatTitle = isStored ? 'Edit format' : 'New format';
  return (
    <Screen
      title={isDrill(values) ? getTypeLabel(values.kind) : formatTitle}
      onBack={onBack}
      maxWidth={maxWidth}
      footer={
        <>
          {storageError && <Notice tone="error" message={storageError} />}
          <Button label="Save" isBusy={isSubmitting} onPress={onSave} />
        </>
      }>
      <Columns
        first={
          <>
            {!isPreviewLast && preview}
            <NameAndTypeCard {...fieldProps} />
            {isPreviewLast && preview}
          </>
        }
        second={
          <>
            <TimingCard {...fieldProps} />
            {isStored && (
              <ButtonRow>
                <Button
                  label="Duplicate"
                  icon={CopyIcon}
                  variant="outline"
                  onPress={onDuplicate}
                />
                <Button
                  label="Delete"
                  icon={TrashIcon}
                  variant="outline"
                  onPress={onDelete}
                />
              </ButtonRow>
            )}
          </>
        }
      />
    </Screen>
  );
}
