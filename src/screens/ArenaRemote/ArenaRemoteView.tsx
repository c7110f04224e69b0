import type {ReactNode} from 'react';
import {Pressable, ScrollView} from 'react-native';
import {AppText, StatusPill} from '../../components';
import {
  EmergencyButton,
  LINK_STATUSES,
  MirrorCard,
  RemoteScreen,
  useRemoteLayout,
} from '../../components/timer';
import {colors, pressedStyle} from '../../theme';
import type {Side, TimerView} from '../../timer';
import {styles} from './styles';

interface ArenaRemoteViewProps {
  side: Side;
  linkStatus: keyof typeof LINK_STATUSES;
  /** Null once the link is lost, which leaves no clock and no Done. */
  view: TimerView | null;
  isOwnTurn: boolean;
  onDone(): void;
  onEmergency(): void;
  onLeave(): void;
  /** What is happening, in words. */
  children: ReactNode;
}

export function ArenaRemoteView({
  side,
  linkStatus,
  view,
  isOwnTurn,
  onDone,
  onEmergency,
  onLeave,
  children,
}: ArenaRemoteViewProps) {
  const {isLandscape, statusWidth, bodyHeight, isTall} = useRemoteLayout();
  const buttons = (
    <>
      {view && (
        <Pressable
          role="button"
          aria-label="Done"
          accessibilityHint="Passes the turn"
          onPress={onDone}
          style={({pressed}) => [
            styles.done,
            isLandscape
              ? styles.fill
              : {height: Math.round(bodyHeight * (isTall ? 0.44 : 0.36))},
            isOwnTurn && styles.activeDone,
            pressed && pressedStyle,
          ]}>
          <AppText
            variant="action"
            color={isOwnTurn ? colors.textOnDark : colors.textSecondary}
            maxFontSizeMultiplier={1.3}
            style={styles.doneLabel}>
            Done
          </AppText>
        </Pressable>
      )}
      <EmergencyButton onPress={onEmergency} style={styles.emergency} />
    </>
  );
  return (
    <RemoteScreen
      title={`Archer ${side}`}
      testID="arena-remote-screen"
      onBack={onLeave}
      action={
        <StatusPill {...LINK_STATUSES[linkStatus]} testID="connection-badge" />
      }
      buttons={buttons}>
      {view && (
        <MirrorCard
          view={view}
          width={statusWidth}
          height={Math.round(bodyHeight * (isLandscape ? 0.62 : 0.28))}
        />
      )}
      <ScrollView
        contentContainerStyle={[styles.status, view && styles.belowClock]}>
        {children}
      </ScrollView>
    </RemoteScreen>
  );
}
