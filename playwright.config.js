const { defineConfig } = require('@playwright/test');
const which = require('which');

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];

function findChromium() {
  const paths = CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true }));
  const executablePath = process.env.CHROMIUM_PATH || paths.find(Boolean);
  if (executablePath) return executablePath;
  console.error('Chromium is missing. Install it on PATH, or set CHROMIUM_PATH.');
  process.exit(1);
}

const screenshotProjects = ['en', 'ar'].flatMap((locale) =>
  VIEWPORTS.map((viewport) => ({
    name: `screenshots-${locale}-${viewport.width}`,
    testDir: 'e2e/screenshots',
    use: { locale, viewport, deviceScaleFactor: 2 },
  })),
);

module.exports = defineConfig({
  timeout: 60_000,
  expect: { timeout: 15_000 },
  workers: 2,
  reporter: 'dot',
  use: {
    actionTimeout: 15_000,
    locale: 'en',
    timezoneId: 'Asia/Riyadh',
    viewport: VIEWPORTS[0],
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'journeys', testDir: 'e2e/journeys' },
    { name: 'benchmark', testDir: 'e2e/benchmark' },
    ...screenshotProjects,
  ],
});
