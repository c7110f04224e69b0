import {useCallback, useState} from 'react';
import {ConfirmDialog} from '../../components';
import {
  selectCustomFormats,
  selectSavedTimer,
  selectSession,
  type RootState,
} from '../../core';
import {useActions, useAppSelector} from '../../hooks';
import {
  describePosition,
  getSessionNoun,
  type Format,
  type Session,
} from '../../timer';
import {EMERGENCY_WARNING} from '../Home/ResumeCard';
import {Routes, type ScreenProps} from '../routes';
import {FormatPickerView} from './FormatPickerView';

/** The open or resumable session whose progress a new format would discard. */
function selectSessionInProgress(state: RootState) {
  const openSession = selectSession(state);
  const session = openSession ?? selectSavedTimer(state)?.session;
  // An open timer keeps its emergency through the change, but a saved one cannot.
  if (!openSession && session?.isEmergency) {
    return session;
  }
  return session?.hasStarted && session.state !== 'finished' ? session : null;
}

function describeReplacement(
  session: Session,
  format: Format,
  isEmergencyCleared: boolean,
): string {
  const position = describePosition(session).toLowerCase();
  const message = `${session.format.name} is at ${position}. ${format.name} will replace it and start from the beginning.`;
  return isEmergencyCleared ? `${message} ${EMERGENCY_WARNING}` : message;
}

export function FormatPickerContainer({
  navigation,
  route,
}: ScreenProps<'FormatPicker'>) {
  const {purpose} = route.params;
  const actions = useActions();
  const customFormats = useAppSelector(selectCustomFormats);
  const session = useAppSelector(selectSessionInProgress);
  const [pendingFormat, setPendingFormat] = useState<Format | null>(null);

  const openFormat = useCallback(
    (format: Format) => {
      setPendingFormat(null);
      if (purpose === 'change') {
        actions.changeFormat(format);
        navigation.goBack();
      } else {
        actions.openTimer(purpose, format);
      }
    },
    [actions, navigation, purpose],
  );
  const editFormat = useCallback(
    ({id}: Format) => navigation.navigate(Routes.FORMAT_EDITOR, {formatId: id}),
    [navigation],
  );

  return (
    <>
      <FormatPickerView
        customFormats={customFormats}
        onBack={navigation.goBack}
        onChoose={session ? setPendingFormat : openFormat}
        onAdd={() => navigation.navigate(Routes.FORMAT_EDITOR, {})}
        onEdit={editFormat}
        onDuplicate={({id}) =>
          navigation.navigate(Routes.FORMAT_EDITOR, {
            formatId: id,
            isCopy: true,
          })
        }
      />
      {session && pendingFormat && (
        <ConfirmDialog
          isVisible
          title={`Leave the current ${getSessionNoun(session.format)}?`}
          message={describeReplacement(
            session,
            pendingFormat,
            session.isEmergency && purpose !== 'change',
          )}
          confirmLabel="Change format"
          isDestructive
          onConfirm={() => openFormat(pendingFormat)}
          onCancel={() => setPendingFormat(null)}
        />
      )}
    </>
  );
}
