import {selectLastFormat, selectSavedTimer, type SavedTimer} from '../../core';
import {useActions, useAppSelector} from '../../hooks';
import {BUILT_IN_FORMATS, isDrill} from '../../timer';
import {Routes, type ScreenProps} from '../routes';
import {FormatCard} from './FormatCard';
import {HomeView} from './HomeView';
import {ResumeCard} from './ResumeCard';

/** After its last end a session can have a shoot-off, or links to restore. */
function isResumable({role, session}: SavedTimer): boolean {
  const isFinishedDrill =
    session.state === 'finished' && isDrill(session.format);
  return !isFinishedDrill || session.isEmergency || role !== 'simple';
}

export function HomeContainer({navigation}: ScreenProps<'Home'>) {
  const actions = useActions();
  const savedTimer = useAppSelector(selectSavedTimer);
  const lastFormat = useAppSelector(selectLastFormat);
  const format = lastFormat ?? BUILT_IN_FORMATS.individual_indoor;

  return (
    <HomeView
      mainCard={
        savedTimer && isResumable(savedTimer) ? (
          <ResumeCard
            session={savedTimer.session}
            onResume={actions.resumeSavedTimer}
            onDiscard={actions.discardSavedTimer}
          />
        ) : (
          <FormatCard
            format={format}
            isLastUsed={lastFormat !== undefined}
            onOpen={() => actions.openTimer('simple', format)}
          />
        )
      }
      onSimpleMode={() =>
        navigation.navigate(Routes.FORMAT_PICKER, {purpose: 'simple'})
      }
      onBeDisplay={() =>
        navigation.navigate(Routes.FORMAT_PICKER, {purpose: 'display'})
      }
      onRemoteControl={() => navigation.navigate(Routes.PAIR)}
      onSettings={() => navigation.navigate(Routes.SETTINGS)}
    />
  );
}
