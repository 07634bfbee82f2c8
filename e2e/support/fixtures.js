const { test: baseTest } = require('@playwright/test');

const { PreviewApp } = require('./PreviewApp');
const { createStandInClient } = require('../../dev/testing/standInClient');
const { START_TIME, startStandInServer } = require('../../dev/testing/standInServer');

const test = baseTest.extend({
  isSeeded: [false, { option: true, scope: 'worker' }],

  standIn: [
    async ({ isSeeded }, provideFixture) => {
      const server = await startStandInServer({ isSeeded });
      await provideFixture(createStandInClient(server.url));
      await server.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  app: async ({ page, standIn, locale }, provideFixture) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    await page.clock.setSystemTime(START_TIME);
    await page.goto(`${standIn.url}/preview/`);
    await provideFixture(new PreviewApp(page, standIn, locale));
    baseTest.expect(pageErrors).toEqual([]);
  },
});

module.exports = { test, expect: baseTest.expect };
