import { screen, waitFor } from '@testing-library/react-native';

import {
  enterText,
  openTab,
  pressButtons,
  pressControl,
  renderApp,
  renderProfileLink,
  renderTab,
  restartApp,
  submitCredentials,
} from '../../../../dev/testing/testApp';
import { createTestDevice } from '../../../../dev/testing/testDevice';
import {
  clients,
  logins,
  readMailedCode,
  standIn,
  editUser,
} from '../../../../dev/testing/testServer';
import { transport } from '../../../services/api/transport';

async function openCodeScreen() {
  await editUser(logins.employee, { requiresOneTimeCode: true });
  renderApp();
  await submitCredentials(logins.employee);
  await screen.findByText('Enter Code');
}

test('a wrong password shows a message and keeps the e-mail address', async () => {
  renderApp();

  await submitCredentials({ email: logins.employee.email, password: 'wrong-password' });

  expect(await screen.findByText('Wrong e-mail or password')).toBeOnTheScreen();
  expect(screen.getByDisplayValue(logins.employee.email)).toBeOnTheScreen();
});

test('without a network, Retry signs in once the server answers', async () => {
  await standIn.addFault({ mode: 'refuse' });
  renderApp();
  await submitCredentials(logins.employee);
  await screen.findByText('No connection. Check your signal and try again.');
  await standIn.clearFaults();

  await pressButtons('Retry');

  expect(await screen.findByText('Latest updates')).toBeOnTheScreen();
});

test('a code typed in Arabic-Indic digits signs in', async () => {
  await openCodeScreen();
  const code = await readMailedCode(logins.employee.email);

  await enterText(
    'One-time code',
    code.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]),
  );

  expect(await screen.findByText('Latest updates')).toBeOnTheScreen();
});

test('a resent code replaces the first', async () => {
  await openCodeScreen();
  const firstCode = await readMailedCode(logins.employee.email);
  await pressButtons('Send a new code');
  await screen.findByText('A new code is on its way');

  await enterText('One-time code', firstCode);

  expect(await screen.findByText('Wrong code. Tries left: 4.')).toBeOnTheScreen();
});

test('Forgot password leads through a code to a new password', async () => {
  const { email } = logins.employee;
  renderApp();
  await enterText('E-mail', email);
  await pressButtons('Forgot password?', 'Send code');
  await screen.findByText('Enter Code');

  await enterText('One-time code', await readMailedCode(email));
  await enterText('New password', 'a brand new password');
  await pressButtons('Save password');

  expect(await screen.findByText('Latest updates')).toBeOnTheScreen();
});

test('Change Password shows a wrong current password on its field', async () => {
  await renderProfileLink('Change Password');
  await enterText('Current password', 'wrong-password');
  await enterText('New password', 'a brand new password');

  await pressButtons('Save password');

  expect(await screen.findByText('This is not your current password.')).toBeOnTheScreen();
});

test('the language follows the phone at first', async () => {
  const { device } = renderApp(createTestDevice({ language: 'ar' }));

  expect(await screen.findByRole('button', { name: 'تسجيل الدخول' })).toBeOnTheScreen();
  expect(device.locale.applyLayoutDirection).toHaveBeenLastCalledWith('rtl');
});

test('a language chosen on Sign-in survives a restart', async () => {
  const { device } = renderApp();
  await pressButtons('العربية');
  await pressControl('radio', /العربية/);
  await waitFor(() => expect(device.locale.applyLayoutDirection).toHaveBeenLastCalledWith('rtl'));

  restartApp(device);

  expect(await screen.findByRole('button', { name: 'تسجيل الدخول' })).toBeOnTheScreen();
});

test("a language chosen in Profile becomes the language of the user's mail", async () => {
  await renderProfileLink(/^Language/);

  await pressControl('radio', /العربية/);

  await waitFor(async () =>
    expect(await clients.employee.get('/account')).toMatchObject({ language: 'ar' }),
  );
});

test('a language chosen on another phone is not written back', async () => {
  await renderTab(logins.employee, 'Profile');
  const sendRequest = jest.spyOn(transport, 'request');

  await editUser(logins.employee, { fullName: 'Imran Ali', language: 'ar' });
  await screen.findByText('Imran Ali');
  await openTab('Requests');
  await screen.findByRole('radio', { name: 'All 0' });

  expect(sendRequest).not.toHaveBeenCalledWith(expect.objectContaining({ method: 'put' }));
});
