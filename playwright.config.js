const fs = require('node:fs');
const path = require('node:path');

const { defineConfig } = require('@playwright/test');

const PORT = process.env.E2E_PORT ?? '8090';
const BASE_URL = `http://127.0.0.1:${PORT}`;
// The headless shell has no browser interface to draw, so it opens each page faster.
const CHROMIUM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser'];

function findChromium() {
  const directories = process.env.PATH.split(path.delimiter);
  const executablePath = CHROMIUM_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  ).find((candidate) => fs.existsSync(candidate));
  if (!executablePath) {
    throw new Error('chromium is not on PATH, and CHROMIUM_PATH is not set');
  }
  return executablePath;
}

module.exports = defineConfig({
  fullyParallel: true,
  // A test waits between presses, so three workers are needed to keep two cores busy.
  workers: 3,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  use: {
    baseURL: BASE_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    launchOptions: {
      args: ['--disable-gpu'],
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.js' },
    { name: 'screenshots', testDir: 'e2e', testMatch: 'captureScreenshots.js' },
    { name: 'bench', testDir: 'bench', testMatch: '*.bench.js', timeout: 0 },
  ],
  webServer: {
    command: `serve dev/dist --single --no-clipboard --no-compression --listen tcp://127.0.0.1:${PORT}`,
    env: { NO_UPDATE_CHECK: '1' },
    url: BASE_URL,
  },
});
