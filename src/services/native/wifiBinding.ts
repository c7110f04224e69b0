import NativeLinelightAndroid from './specs/NativeLinelightAndroid';
import {createTaskQueue} from './taskQueue';

export type WifiBinding = ReturnType<typeof createWifiBinding>;

/** Android binds the whole process to a network. On iOS this has no effect. */
export function createWifiBinding() {
  const enqueueTask = createTaskQueue();
  let peerHost: string | null = null;

  async function applyBinding(host: string | null) {
    if (host === null) {
      NativeLinelightAndroid?.unbindFromWifi();
    } else {
      await NativeLinelightAndroid?.bindToWifi(host);
    }
  }

  return {
    /** Null unbinds. */
    setPeerHost: (host: string | null) =>
      enqueueTask(() => {
        peerHost = host;
        return applyBinding(host);
      }),

    /**
     * A socket keeps the network that it was created on, and Wi-Fi returns from
     * an outage as a new network. A listening socket therefore has to be
     * created unbound, or it would accept nothing after an outage.
     */
    runUnbound: <Result>(task: () => Promise<Result>) =>
      enqueueTask(async () => {
        await applyBinding(null);
        try {
          return await task();
        } finally {
          await applyBinding(peerHost);
        }
      }),
  };
}
