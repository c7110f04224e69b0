import type {WatchLink, WatchStatus} from '../watchLink';
import type {Unsubscribe} from '../subscription';

/** Builds `subscribeToStatus` from a platform's query and its change event. */
export function createStatusSubscriber(
  getStatus: () => Promise<WatchStatus>,
  subscribeToChange: (listener: () => void) => Unsubscribe,
): WatchLink['subscribeToStatus'] {
  return listener => {
    let previousStatus: WatchStatus | null = null;
    let latestQueryId = 0;

    async function refreshStatus() {
      const queryId = ++latestQueryId;
      // The query rejects on an Android phone without Wear OS support.
      const status = await getStatus().catch(() => 'absent' as const);
      if (queryId === latestQueryId && status !== previousStatus) {
        previousStatus = status;
        listener(status);
      }
    }

    const unsubscribe = subscribeToChange(refreshStatus);
    void refreshStatus();
    return () => {
      // Discards the result of a query that is still pending.
      latestQueryId += 1;
      unsubscribe();
    };
  };
}
