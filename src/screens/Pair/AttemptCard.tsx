import {
  Button,
  Card,
  CircleAlertIcon,
  EmptyState,
  useAnnouncement,
  WifiOffIcon,
} from '../../components';
import {
  PAIR_FAILURE_MESSAGES,
  selectLanAddresses,
  type PairRole,
} from '../../core';
import {useAppSelector} from '../../hooks';
import {formatAddress} from '../../network';
import {getOpponent} from '../../timer';
import {NO_NETWORK_STATE} from './SearchState';
import {styles} from './styles';
import {
  useReturnToController,
  type PairingAttempt,
  type PairingRequest,
  type ReportedFailure,
} from './usePairing';

const FAILURE_TITLES: Record<ReportedFailure, string> = {
  'Wrong code': 'That code did not work',
  'already controlled': 'Another remote is in charge',
  'side taken': 'That side is taken',
  'not an arena': 'No arena on this display',
  'too many attempts': 'Pairing is locked for a minute',
  'too many pages': 'The display is full',
  'too many displays': 'No room for another display',
  removed: 'Removed from this display',
  'protocol version': 'The versions differ',
  'invalid hello': 'Could not pair',
  unreachable: 'Could not reach the display',
  'not local': 'Not on your network',
};

interface AttemptCardProps {
  attempt: PairingAttempt;
  /** Names what the screen shows after `onDismiss`. */
  dismissLabel: string;
  onConnect(request: PairingRequest): void;
  onDismiss(): void;
}

/** The buttons that can resolve the attempt's failure. */
function RecoveryButtons({attempt, onConnect}: AttemptCardProps) {
  const returnToController = useReturnToController();
  const {failure, pairRole} = attempt;
  function retryAs(role: PairRole) {
    onConnect({...attempt, pairRole: role});
  }
  const retryButton = (
    <Button label="Try again" onPress={() => retryAs(pairRole)} />
  );

  if (failure === 'side taken' && pairRole !== 'director') {
    const side = getOpponent(pairRole);
    return (
      <Button label={`Join as archer ${side}`} onPress={() => retryAs(side)} />
    );
  }
  switch (failure) {
    case 'Wrong code':
    case 'not local':
      return null;
    case 'too many displays':
      return (
        <Button label="Back to the controller" onPress={returnToController} />
      );
    case 'not an arena':
      return (
        <>
          {retryButton}
          <Button
            label="Join as director"
            variant="outline"
            onPress={() => retryAs('director')}
          />
        </>
      );
    default:
      return retryButton;
  }
}

function useAttemptState({failure, name, target}: PairingAttempt) {
  const isOffline = useAppSelector(selectLanAddresses)?.length === 0;
  if (failure === null) {
    const message = name ?? formatAddress(target);
    return {title: 'Connecting', message, isBusy: true};
  }
  if (failure === 'unreachable' && isOffline) {
    return NO_NETWORK_STATE;
  }
  return {
    title: FAILURE_TITLES[failure],
    message: PAIR_FAILURE_MESSAGES[failure],
    icon: failure === 'unreachable' ? WifiOffIcon : CircleAlertIcon,
    tone: 'error',
  } as const;
}

/** A pairing attempt in progress, or its failure with the ways forward. */
export function AttemptCard(props: AttemptCardProps) {
  const {attempt, dismissLabel, onDismiss} = props;
  const state = useAttemptState(attempt);
  useAnnouncement(state.title);
  return (
    <Card style={styles.attempt}>
      <EmptyState {...state}>
        {attempt.failure && <RecoveryButtons {...props} />}
        <Button
          label={attempt.failure ? dismissLabel : 'Cancel'}
          variant="outline"
          onPress={onDismiss}
        />
      </EmptyState>
    </Card>
  );
}
