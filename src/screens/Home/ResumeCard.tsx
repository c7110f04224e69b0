import {useState} from 'react';
import {View} from 'react-native';
import {
  AppText,
  Button,
  ButtonRow,
  Card,
  ConfirmDialog,
  Notice,
  PlayIcon,
} from '../../components';
import {getSessionNoun, getTimerView, isDrill, type Session} from '../../timer';

/** For a dialog that would discard a saved session in an emergency. */
export const EMERGENCY_WARNING =
  'This also clears its emergency stop, so check that the range is safe.';

interface ResumeCardProps {
  session: Session;
  onResume(): void;
  onDiscard(): void;
}

export function ResumeCard({session, onResume, onDiscard}: ResumeCardProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  const noun = getSessionNoun(session.format);
  const isFinished = session.state === 'finished';
  const {progressLabel, detailLabel} = getTimerView(session);
  const discardWarning = session.isEmergency
    ? EMERGENCY_WARNING
    : 'You will not be able to resume it.';
  return (
    <Card>
      <View>
        <AppText variant="caption">
          {isFinished ? 'Finished' : 'Unfinished'} {noun}
        </AppText>
        <AppText variant="title">{session.format.name}</AppText>
        <AppText variant="caption">
          {[progressLabel, detailLabel].filter(Boolean).join(' · ')}
        </AppText>
      </View>
      {session.isEmergency ? (
        <Notice tone="error" message="The emergency stop is still on." />
      ) : (
        <Notice
          tone="info"
          message={
            isFinished && !isDrill(session.format)
              ? 'Resume to run a shoot-off or to start again.'
              : 'The clock waits until you press Start.'
          }
        />
      )}
      <ButtonRow>
        <Button label="Resume" icon={PlayIcon} onPress={onResume} />
        <Button
          label="Discard"
          variant="outline"
          onPress={
            isFinished && !session.isEmergency
              ? onDiscard
              : () => setIsConfirming(true)
          }
        />
      </ButtonRow>
      <ConfirmDialog
        isVisible={isConfirming}
        title={`Discard this ${noun}?`}
        message={`${session.format.name} stopped at ${progressLabel.toLowerCase()}. ${discardWarning}`}
        confirmLabel="Discard"
        cancelLabel="Keep it"
        isDestructive
        onConfirm={onDiscard}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}
