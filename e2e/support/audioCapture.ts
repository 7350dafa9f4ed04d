import type { Page } from '@playwright/test';
import type { Signal } from '../../__tests__/support/signalAnalysis';

/** Runs in the page. Copies all that is connected to the speaker into a buffer. */
function installAudioTap() {
  const processorSource = `registerProcessor('tap', class extends AudioWorkletProcessor {
    process([input]) {
      this.port.postMessage(input[0] ?? new Float32Array(128));
      return true;
    }
  });`;
  const processorUrl = URL.createObjectURL(
    new Blob([processorSource], { type: 'text/javascript' }),
  );
  const connect = AudioNode.prototype.connect;

  AudioNode.prototype.connect = function (destination) {
    if (destination instanceof AudioDestinationNode) {
      const { context } = this;
      context.audioWorklet.addModule(processorUrl).then(() => {
        const tap = new AudioWorkletNode(context, 'tap', {
          numberOfOutputs: 0,
        });
        const samples = [];
        tap.port.onmessage = ({ data }) => samples.push(...data);
        connect.call(this, tap);
        window.audioTap = { samples, sampleRateHz: context.sampleRate };
      });
    }
    return connect.call(this, destination);
  };
}

/** Call it before the page loads. */
export async function enableAudioCapture(page: Page) {
  await page.addInitScript(installAudioTap);
}

async function getFrameCount(page: Page) {
  await page.waitForFunction(() => window.audioTap?.samples.length > 0);
  return page.evaluate(() => window.audioTap.samples.length);
}

/** Returns the output from now until `action` has finished. */
export async function captureAudioDuring(
  page: Page,
  action: () => Promise<unknown>,
): Promise<Signal> {
  const startFrame = await getFrameCount(page);
  await action();
  const { samples, sampleRateHz } = await page.evaluate(start => {
    const { audioTap } = window;
    return {
      ...audioTap,
      samples: new Float32Array(audioTap.samples.slice(start)),
    };
  }, startFrame);
  return { samples, sampleRateHz };
}

/** Waits by the audio clock, so that a slow machine does not shorten a capture. */
export async function waitForAudio(page: Page, durationMs: number) {
  await page.waitForFunction(
    ([startFrame, ms]) => {
      const { samples, sampleRateHz } = window.audioTap;
      return samples.length - startFrame >= (ms / 1000) * sampleRateHz;
    },
    [await getFrameCount(page), durationMs],
  );
}

/** Returns at least `durationMs` of output, after earlier input has taken effect. */
export async function captureAudio(page: Page, durationMs: number) {
  await waitForAudio(page, 150);
  return captureAudioDuring(page, () => waitForAudio(page, durationMs));
}
