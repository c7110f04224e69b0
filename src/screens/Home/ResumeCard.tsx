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
import {getSessionNoun, getTimerView, type Session} from '../../timer';

interface ResumeCardProps {
  session: Session;
  onResume(): void;
  onDiscard(): void;
}

export function ResumeCard({session, onResume, onDiscard}: ResumeCardProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  const noun = getSessionNoun(session.format);
  const {progressLabel, detailLabel} = getTimerView(session);
  return (
    <Card>
      <View>
        <AppText variant="caption">
          {session.state === 'finished' ? 'Finished' : 'Unfinished'} {noun}
        </AppText>
        <AppText variant="title">{session.format.name}</AppText>
        <AppText variant="caption">
          {[progressLabel, detailLabel].filter(Boolean).join(' · ')}
        </AppText>
      </View>
      {session.isEmergency ? (
        <Notice tone="error" message="The emergency stop is still on." />
      ) : (
        <Notice tone="info" message="The clock waits until you press Start." />
      )}
      <ButtonRow>
        <Button label="Resume" icon={PlayIcon} onPress={onResume} />
        <Button
          label="Discard"
          variant="outline"
          onPress={() => setIsConfirming(true)}
        />
      </ButtonRow>
      <ConfirmDialog
        isVisible={isConfirming}
        title={`Discard this ${noun}?`}
        message={`${session.format.name} stopped at ${progressLabel.toLowerCase()}. You will not be able to resume it.`}
        confirmLabel="Discard"
        cancelLabel="Keep it"
        isDestructive
        onConfirm={onDiscard}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}
