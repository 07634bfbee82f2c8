import { fireEvent, screen } from '@testing-library/react-native';

import { openTab, renderSignedInApp, restartApp } from '../../dev/testing/testApp';
import { advanceClocks, logins, postUserAction, standIn } from '../../dev/testing/testServer';
import { getAccount } from '../services/api/account';
import { transport } from '../services/api/transport';

const EXPIRY_MESSAGE = 'You were signed out after 60 minutes without activity.';

function touchScreen() {
  fireEvent(screen.getByText('Latest updates'), 'startShouldSetResponderCapture');
}

test('the session survives a restart after 59 minutes', async () => {
  const { device } = await renderSignedInApp();
  await advanceClocks({ minutes: 59 });

  restartApp(device);
  await openTab('Timesheets');

  expect(await screen.findByText('10–16 Jan')).toBeOnTheScreen();
});

test('the session ends when the app was closed for 60 minutes', async () => {
  const { device } = await renderSignedInApp();
  await advanceClocks({ minutes: 60 });

  restartApp(device);

  expect(await screen.findByText(EXPIRY_MESSAGE)).toBeOnTheScreen();
  expect(device.tokenStorage.values.size).toBe(0);
});

test('a touch after 60 idle minutes ends the session instead of extending it', async () => {
  await renderSignedInApp();
  jest.setSystemTime(Date.now() + 60 * 60_000);

  touchScreen();

  expect(await screen.findByText(EXPIRY_MESSAGE)).toBeOnTheScreen();
});

test('the session ends by itself while the app stays open and idle', async () => {
  await renderSignedInApp();

  jest.setSystemTime(Date.now() + 60 * 60_000);

  expect(await screen.findByText(EXPIRY_MESSAGE)).toBeOnTheScreen();
});

test('a touch extends the session', async () => {
  const { device } = await renderSignedInApp();
  jest.setSystemTime(Date.now() + 40 * 60_000);

  touchScreen();
  jest.setSystemTime(Date.now() + 40 * 60_000);
  restartApp(device);

  expect(await screen.findByText('Latest updates')).toBeOnTheScreen();
});

test('a lost response to a refresh does not sign the user out', async () => {
  await renderSignedInApp();
  screen.unmount();
  await standIn.addFault({ mode: 'lose_response', pathPattern: '/auth/refresh' });
  await advanceClocks({ minutes: 20 });
  await expect(getAccount()).rejects.toMatchObject({ code: 'network_unreachable' });

  await standIn.clearFaults();

  await expect(getAccount()).resolves.toMatchObject({ fullName: 'Imran Khan' });
});

test('parallel calls with an expired access token share one refresh', async () => {
  await renderSignedInApp();
  screen.unmount();
  const sendRequest = jest.spyOn(transport, 'request');
  await advanceClocks({ minutes: 20 });

  await Promise.all([getAccount(), getAccount(), getAccount()]);

  expect(sendRequest.mock.calls.filter(([{ url }]) => url === '/auth/refresh')).toHaveLength(1);
});

test('a user who is disabled while the app is open returns to Sign-in', async () => {
  await renderSignedInApp();

  await postUserAction(logins.employee, 'deactivate');

  expect(await screen.findByText('Account disabled')).toBeOnTheScreen();
});
