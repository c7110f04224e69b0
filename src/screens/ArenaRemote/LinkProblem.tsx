import {Button, Card, EmptyState, WifiOffIcon} from '../../components';
import {LINK_FAILURE_MESSAGES, type LinkFailure} from '../../network';
import type {Side} from '../../timer';

const FAILURE_MESSAGES: Record<LinkFailure, string> = {
  ...LINK_FAILURE_MESSAGES,
  // The display has accepted this code before, so it has restarted since.
  'Wrong code':
    'The display has a new code. Ask the director to tap Pairing on it.',
};

interface LinkProblemProps {
  side: Side;
  failure: LinkFailure;
  onReconnect(): void;
}

/** Shown instead of the clock once the remote has stopped retrying. */
export function LinkProblem({side, failure, onReconnect}: LinkProblemProps) {
  return (
    <Card>
      <EmptyState
        icon={WifiOffIcon}
        tone="error"
        title={
          failure === 'side taken' ? `Side ${side} is taken` : 'Connection lost'
        }
        message={FAILURE_MESSAGES[failure]}>
        <Button label="Reconnect" onPress={onReconnect} />
      </EmptyState>
    </Card>
  );
}
