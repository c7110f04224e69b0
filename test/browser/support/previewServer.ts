import {fork} from 'node:child_process';
import path from 'node:path';

const SERVER_PATH = path.resolve(
  __dirname,
  '../../../dev/server/serveBuild.ts',
);

export interface PreviewServer {
  url: string;
  close(): void;
}

/** Serves a production build, which is rebuilt only if a source changed. */
export function startPreviewServer(): Promise<PreviewServer> {
  const child = fork(SERVER_PATH, {
    execArgv: ['--import', 'tsx'],
    // Jest sets NODE_ENV to "test", which selects React's development build.
    env: {...process.env, NODE_ENV: 'production'},
    stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
  });
  let errorOutput = '';
  child.stderr?.on('data', chunk => (errorOutput += chunk));

  return new Promise((resolve, reject) => {
    child.once('message', (url: string) =>
      resolve({url, close: () => child.kill()}),
    );
    child.once('close', exitCode =>
      reject(
        new Error(
          `The preview server exited with code ${exitCode}:\n${errorOutput}`,
        ),
      ),
    );
  });
}
