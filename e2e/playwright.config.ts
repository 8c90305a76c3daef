import { defineConfig } from '@playwright/test'
import which from 'which'

export default defineConfig({
  fullyParallel: true,
  // One more than CI has cores, since a test often waits.
  workers: 3,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'line',
  use: {
    actionTimeout: 20_000,
    // Requests that pass through a worker cannot be cut or delayed by a test.
    serviceWorkers: 'block',
    launchOptions: {
      // The whole browser draws a window for each phone, which nearly doubles a test's cost.
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium-headless-shell'),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-gpu',
        // A page lives for seconds, too short to repay the optimising compilers.
        '--js-flags=--no-opt --no-maglev',
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
      ],
    },
  },
})
