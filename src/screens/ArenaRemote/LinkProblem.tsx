import {Button, Card, EmptyState, WifiOffIcon} from '../../components';
import {LINK_FAILURE_MESSAGES, type LinkFailure} from '../../network';
import type {Side} from '../../timer';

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
        message={LINK_FAILURE_MESSAGES[failure]}>
        <Button label="Reconnect" onPress={onReconnect} />
      </EmptyState>
    </Card>
  );
}
