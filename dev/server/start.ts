import {LOOPBACK_HOST} from '../relayProtocol';
import {attachRelay} from './relay';
import {createViteConfig, loadVite} from './viteConfig';

const DEFAULT_PORT = 5173;

async function startDevServer(): Promise<void> {
  const {createServer} = await loadVite();
  const server = await createServer({
    ...createViteConfig('development'),
    server: {
      host: LOOPBACK_HOST,
      port: Number(process.env.PORT || DEFAULT_PORT),
      strictPort: true,
    },
  });
  if (server.httpServer) {
    attachRelay(server.httpServer, true);
  }
  await server.listen();
  console.log('Linelight preview');
  server.printUrls();
}

startDevServer().catch((error: Error) => {
  console.error(`The preview did not start: ${error.message}`);
  process.exit(1);
});
