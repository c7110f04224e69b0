/**
 * Serves a production build of the preview on a free port, and sends its URL
 * to the parent process. Tests fork this file because Jest cannot load Vite.
 */
import {LOOPBACK_HOST} from '../relayProtocol';
import {ensureProductionBuild} from './productionBuild';
import {attachRelay} from './relay';
import {createViteConfig, loadVite} from './viteConfig';

async function serveBuild(): Promise<void> {
  const {preview} = await loadVite();
  const server = await preview({
    ...createViteConfig('production'),
    build: {outDir: await ensureProductionBuild()},
    preview: {host: LOOPBACK_HOST, port: 0},
  });
  attachRelay(server.httpServer, false);
  process.send?.(server.resolvedUrls?.local[0]);
}

process.on('disconnect', () => process.exit());
void serveBuild();
