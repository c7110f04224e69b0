/**
 * Writes screenshots/VARIANT/SCENE/STATE.SIZE.png for every screen and state.
 * Each argument is a regular expression that "VARIANT/SCENE" has to match:
 * `npm run screenshots -- standard display`.
 */
import fs from 'node:fs';
import {availableParallelism} from 'node:os';
import path from 'node:path';
import {startPreview, type Preview} from '../../test/browser/support/preview';
import {COMPANION_SCENES} from './scenes/companions';
import {DISPLAY_SCENES} from './scenes/display';
import {EVERYDAY_SCENES} from './scenes/everyday';
import {KEYBOARD_SCENES} from './scenes/keyboard';
import {PAIRING_SCENES} from './scenes/pairing';
import {REMOTE_SCENES} from './scenes/remotes';
import {createStage, type Scenes} from './stage';
import {VARIANTS, type Variant} from './variants';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const WORKER_COUNT = Math.ceil(availableParallelism() / 2);

const SCENES: Scenes = {
  ...DISPLAY_SCENES,
  ...REMOTE_SCENES,
  ...COMPANION_SCENES,
  ...PAIRING_SCENES,
  ...KEYBOARD_SCENES,
  ...EVERYDAY_SCENES,
};

async function runScene(
  preview: Preview,
  variant: Variant,
  [sceneName, playScene]: [string, Scenes[string]],
) {
  const directory = path.join(OUTPUT_DIRECTORY, variant.name, sceneName);
  fs.rmSync(directory, {recursive: true, force: true});
  const stage = createStage(preview, variant, directory);
  await playScene(stage).catch(stage.reportFailure);
  await stage.close();
  console.log(`${variant.name}/${sceneName}`);
  for (const fault of stage.faults) {
    console.error(`  ${fault}`);
    process.exitCode = 1;
  }
}

async function captureScreenshots(filters: RegExp[]) {
  const preview = await startPreview();
  // One variant at a time, so that no device discovers another variant's.
  for (const variant of VARIANTS) {
    const queue = Object.entries(SCENES).filter(([sceneName]) =>
      filters.every(filter => filter.test(`${variant.name}/${sceneName}`)),
    );
    const workers = Array.from({length: WORKER_COUNT}, async () => {
      for (let scene = queue.shift(); scene; scene = queue.shift()) {
        await runScene(preview, variant, scene);
      }
    });
    await Promise.all(workers);
  }
  await preview.close();
}

void captureScreenshots(process.argv.slice(2).map(text => new RegExp(text)));
