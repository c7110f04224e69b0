import {Fragment, useMemo, useState} from 'react';
import {View} from 'react-native';
import {
  AppText,
  Button,
  ButtonRow,
  Card,
  CopyIcon,
  ListScreen,
  PlusIcon,
  SectionTitle,
  Sheet,
  TextField,
} from '../../components';
import {BUILT_IN_FORMATS, getNameKey, isDrill, isHeadToHead} from '../../timer';
import type {Format} from '../../timer';
import {FormatRow} from './FormatRow';

const MIN_COUNT_FOR_SEARCH = 10;

const BUILT_INS = Object.values(BUILT_IN_FORMATS);

const SECTIONS = [
  {formats: BUILT_INS.filter(item => !isHeadToHead(item) && !isDrill(item))},
  {title: 'Head to head', formats: BUILT_INS.filter(isHeadToHead)},
  {title: 'Training', formats: BUILT_INS.filter(isDrill)},
];

interface FormatPickerViewProps {
  customFormats: readonly Format[];
  onBack(): void;
  onChoose(format: Format): void;
  onAdd(): void;
  onEdit(format: Format): void;
  onDuplicate(format: Format): void;
}

export function FormatPickerView({
  customFormats,
  onBack,
  onChoose,
  onAdd,
  onEdit,
  onDuplicate,
}: FormatPickerViewProps) {
  const [searchText, setSearchText] = useState('');
  const [isDuplicating, setIsDuplicating] = useState(false);

  const isSearchable = customFormats.length >= MIN_COUNT_FOR_SEARCH;
  const searchKey = isSearchable ? getNameKey(searchText) : '';
  // Newest first, so that a format that was just added is next to the button.
  const matchingFormats = useMemo(
    () =>
      customFormats
        .filter(({name}) => !searchKey || getNameKey(name).includes(searchKey))
        .reverse(),
    [customFormats, searchKey],
  );

  const openEditor = (open: () => void) => {
    setIsDuplicating(false);
    setSearchText('');
    open();
  };

  return (
    <ListScreen
      title="Choose a format"
      onBack={onBack}
      items={matchingFormats}
      renderItem={format => (
        <Card isList>
          <FormatRow format={format} onPress={onChoose} onEdit={onEdit} />
        </Card>
      )}>
      {SECTIONS.map(({title, formats}, index) => (
        <Fragment key={index}>
          {title && <SectionTitle>{title}</SectionTitle>}
          <Card isList>
            {formats.map(format => (
              <FormatRow key={format.id} format={format} onPress={onChoose} />
            ))}
          </Card>
        </Fragment>
      ))}

      <SectionTitle>My formats</SectionTitle>
      <Card>
        {customFormats.length === 0 && (
          <AppText variant="caption" isCentered>
            No custom formats yet
          </AppText>
        )}
        <ButtonRow>
          <Button
            label="Add custom"
            icon={PlusIcon}
            variant="outline"
            onPress={() => openEditor(onAdd)}
          />
          <Button
            label="Duplicate"
            icon={CopyIcon}
            variant="outline"
            onPress={() => setIsDuplicating(true)}
          />
        </ButtonRow>
        {isSearchable && (
          <TextField
            label="Search my formats"
            value={searchText}
            onChangeText={setSearchText}
            returnKeyType="search"
            placeholder="Name"
            hint={
              matchingFormats.length === 0
                ? 'No format has this name. Try fewer letters.'
                : undefined
            }
          />
        )}
      </Card>

      <Sheet
        isVisible={isDuplicating}
        title="Duplicate a format"
        onClose={() => setIsDuplicating(false)}>
        <AppText variant="caption">
          Start from a ready-made format and change its times. To copy one of
          your own, open it with its pencil.
        </AppText>
        <View>
          {BUILT_INS.map(format => (
            <FormatRow
              key={format.id}
              format={format}
              onPress={() => openEditor(() => onDuplicate(format))}
            />
          ))}
        </View>
      </Sheet>
    </ListScreen>
  );
}
