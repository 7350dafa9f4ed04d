import { defineConfig } from '@playwright/test';
import which from 'which';

const PREVIEW_URL = 'http://localhost:4173';
const VITE_CONFIG = '--config dev/preview/vite.config.mts';

function createLaunchOptions(...extraArguments: string[]) {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    args: ['--autoplay-policy=no-user-gesture-required', ...extraArguments],
  };
}

export default defineConfig({
  timeout: 90_000,
  // Parallel browsers would compete for the CPU with the real-time audio.
  workers: 1,
  // A busy build machine can starve the audio thread.
  retries: process.env.CI ? 1 : 0,
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 15_000,
    launchOptions: createLaunchOptions(),
  },
  webServer: {
    command: `vite build ${VITE_CONFIG} --logLevel error && vite preview ${VITE_CONFIG}`,
    url: PREVIEW_URL,
    timeout: 180_000,
  },
  projects: [
    { name: 'e2e', testDir: 'e2e/acceptance' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      fullyParallel: true,
      use: { deviceScaleFactor: 2 },
    },
    {
      name: 'benchmarks',
      testDir: 'e2e/benchmarks',
      use: {
        launchOptions: createLaunchOptions(
          '--js-flags=--no-opt --no-maglev --no-sparkplug',
        ),
      },
    },
  ],
});
