import type {Page} from 'playwright-core';
import {classifySamples} from '../../fakes/classifySamples';

declare global {
  interface Window {
    reportSound(base64Samples: string, sampleRate: number): void;
  }
}

/** Runs in the page. A source that ends before its start time was cancelled. */
function installSoundHook(): void {
  const {prototype} = AudioBufferSourceNode;
  const originalStart = prototype.start;
  prototype.start = function (whenSec = 0) {
    const {buffer, context} = this;
    this.addEventListener('ended', () => {
      if (buffer && context.currentTime > whenSec) {
        const reader = new FileReader();
        reader.addEventListener('load', () =>
          window.reportSound(
            String(reader.result).replace(/^.*?,/, ''),
            buffer.sampleRate,
          ),
        );
        reader.readAsDataURL(new Blob([buffer.getChannelData(0)]));
      }
    });
    originalStart.call(this, whenSec);
  };
}

/**
 * Call it before `page` navigates. The returned list gains each sound as it
 * ends: the number of its bursts, or "halt".
 */
export async function recordPageSounds(page: Page) {
  const sounds: (number | 'halt')[] = [];
  await page.exposeFunction('reportSound', (base64: string, rate: number) => {
    const {buffer} = new Uint8Array(Buffer.from(base64, 'base64'));
    const analysis = classifySamples(new Float32Array(buffer), rate);
    if (analysis) {
      sounds.push(analysis.kind === 'halt' ? 'halt' : analysis.burstCount);
    }
  });
  await page.addInitScript(installSoundHook);
  return sounds;
}
