const adminScenes = require('./adminScenes');
const approverScenes = require('./approverScenes');
const employeeScenes = require('./employeeScenes');
const signedOutScenes = require('./signedOutScenes');
const { SEEDED_LOGINS } = require('./steps');
const { expect, test } = require('../support/fixtures');

/**
 * A scene is `{ name: { steps, states } }`. A step is a label to tap or a function of the app.
 * `states` names the further states in which the last step's screen is captured.
 */
const SCENES_BY_ROLE = {
  signedOut: signedOutScenes,
  employee: employeeScenes,
  approver: approverScenes,
  admin: adminScenes,
};

const isApiCall = (url) => !url.pathname.startsWith('/preview');
const STATE_SETUPS = {
  loading: (page) => page.route(isApiCall, () => {}),
  error: (page) =>
    page.route(
      (url) => isApiCall(url) && url.pathname !== '/health',
      (route) => route.fulfill({ status: 504 }),
    ),
  offline: (page) => page.context().setOffline(true),
};

test.use({ isSeeded: true });

async function playSteps(app, steps) {
  for (const step of steps) await (typeof step === 'string' ? app.tapControls(step) : step(app));
}

function trackPendingCalls(page) {
  const pendingCalls = new Set();
  page.on('request', (request) => pendingCalls.add(request));
  page.on('requestfinished', (request) => pendingCalls.delete(request));
  page.on('requestfailed', (request) => pendingCalls.delete(request));
  return pendingCalls;
}

function defineScreenshot(role, sceneName, steps, state) {
  const name = [role, sceneName, state].filter(Boolean).join('-');

  test(name, async ({ app, page, standIn, locale, viewport }) => {
    const pendingCalls = trackPendingCalls(page);
    const logins = state === 'empty' ? await standIn.createContractor() : SEEDED_LOGINS;
    if (logins[role]) await app.signIn(logins[role]);

    await playSteps(app, steps.slice(0, -1));
    await expect(page.getByLabel(app.buildPattern('common.loading'))).toHaveCount(0);
    await STATE_SETUPS[state]?.(page);
    await playSteps(app, steps.slice(-1));

    if (state !== 'loading') {
      await expect(page.getByLabel(app.buildPattern('common.loading'))).toHaveCount(0);
      await expect.poll(() => pendingCalls.size).toBe(0);
    }
    await page.screenshot({
      path: `screenshots/${locale}-${viewport.width}/${name}.png`,
      animations: 'disabled',
    });
  });
}

for (const [role, scenes] of Object.entries(SCENES_BY_ROLE)) {
  for (const [sceneName, { steps, states = [] }] of Object.entries(scenes)) {
    for (const state of [undefined, ...states]) defineScreenshot(role, sceneName, steps, state);
  }
}
