import {
  createDisplayHost,
  createSessionClock,
  createSessionRunner,
  PAGE_HTML,
  startSocketServer,
  type HostClient,
} from '../../../src/network';
import type {Clock} from '../../../src/services';
import {createSession, type Command, type Format} from '../../../src/timer';
import {nodeClock, nodeRandom, nodeTcp} from '../../fakes/nodeServices';

export const PAIR_CODE = '0427';

/** A phone's real server and session, in Node on a loopback port. */
export async function startHostPhone(format: Format, name = 'Left tablet') {
  // The browser's clock differs by an hour, so the page has to use the offset.
  const deviceClock: Clock = {
    ...nodeClock,
    getNowMs: () => nodeClock.getNowMs() + 3_600_000,
  };
  const clock = createSessionClock(deviceClock);
  const session = createSession(format, Math.floor(clock.getNowMs()));
  const runner = createSessionRunner(clock, session);
  let clients: HostClient[] = [];
  const host = createDisplayHost({
    runner,
    deviceClock,
    deviceId: 'host-phone',
    name,
    code: PAIR_CODE,
    onStatusChange: status => (clients = status.clients),
  });
  const startServer = (port: number) =>
    startSocketServer({
      tcp: nodeTcp,
      clock: deviceClock,
      random: nodeRandom,
      port,
      pageHtml: PAGE_HTML,
      onChannel: host.accept,
    });
  let server = await startServer(0);
  const {port} = server;

  return {
    url: `http://127.0.0.1:${port}/`,
    runner,
    getClients: () => clients,
    removeClient: host.removeClient,
    /** Throws if the timer refuses `command`. */
    applyCommand(command: Command): void {
      const refusal = runner.applyCommand(command);
      if (refusal) {
        throw new Error(`Command "${command.type}" was refused: ${refusal}`);
      }
    },
    stopListening: () => server.close(),
    async resumeListening() {
      server = await startServer(port);
    },
    async close() {
      await server.close();
      host.close();
      runner.close();
    },
  };
}

export type HostPhone = Awaited<ReturnType<typeof startHostPhone>>;
