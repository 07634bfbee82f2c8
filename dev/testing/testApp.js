/** Renders the whole app against the stand-in server, and operates it as a user does. */
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { createTestDevice } from './testDevice';
import { logins, standIn } from './testServer';
import { App } from '../../src/App';
import { useNetworkStore } from '../../src/store/networkStore';
import { dismissToast } from '../../src/store/toastStore';

export const PDF_FILE = {
  name: 'permit.pdf',
  mimeType: 'application/pdf',
  bytes: '%PDF-1.4 work permit',
};
export const JPEG_FILE = {
  name: 'IMG_1.heic',
  mimeType: 'image/heic',
  bytes: [0xff, 0xd8, 0xff, 0xe0, 0],
};

/** Starts the app on `device`. Only the device's storage survives from an earlier start. */
export function renderApp(device = createTestDevice()) {
  useNetworkStore.setState(useNetworkStore.getInitialState());
  dismissToast();
  render(<App device={device} apiBaseUrl={standIn.url} />);
  return { device };
}

export function restartApp(device) {
  screen.unmount();
  return renderApp(device);
}

/** Presses the last match, which is the one in an open sheet, as soon as it is enabled. */
export async function pressControl(role, name) {
  const control = await waitFor(() => {
    const matches = screen.getAllByRole(role, { name });
    // A row also matches a name that is only one of its lines.
    const lastMatch =
      matches.findLast((match) => match.props.accessibilityLabel === name) ?? matches.at(-1);
    expect(lastMatch).toBeEnabled();
    return lastMatch;
  });
  fireEvent.press(control);
}

export async function pressButtons(...names) {
  for (const name of names) await pressControl('button', name);
}

export function openTab(name) {
  return pressControl('tab', new RegExp(`^${name}`));
}

export async function enterText(label, text) {
  fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1), text);
}

export async function pickDate(label, date) {
  await pressButtons(label);
  await enterText('Date picker', date);
}

export function setOnline(device, isOnline) {
  return act(async () => device.network.setOnline(isOnline));
}

/** Makes `file` the result of the device's next use of the picker `pickerName`. */
export function prepareFile(device, file, pickerName = 'pickFile') {
  device.pickers[pickerName].mockResolvedValueOnce({
    status: 'picked',
    file: device.storeFile(file),
  });
}

export async function submitCredentials({ email, password }) {
  await enterText('E-mail', email);
  await enterText('Password', password);
  await pressButtons('Sign in');
}

export async function signIn(login) {
  await submitCredentials(login);
  await screen.findByRole('heading', { name: /Latest updates|For you/ });
}

export async function renderSignedInApp(login = logins.employee) {
  const { device } = renderApp();
  await signIn(login);
  return { device };
}

/** Opens the employee's vacation form, filled with five working days by default. */
export async function renderVacationForm(startDate = '2027-02-07', endDate = '2027-02-11') {
  const { device } = await renderSignedInApp();
  await pressButtons('Vacation');
  await pickDate('First day', startDate);
  await pickDate('Last day', endDate);
  return { device };
}

/** Opens a row of the Profile tab. */
export async function renderProfileLink(name, login) {
  const { device } = await renderSignedInApp(login);
  await openTab('Profile');
  await pressButtons(name);
  return { device };
}

export async function renderTab(login, name) {
  const { device } = await renderSignedInApp(login);
  await openTab(name);
  return { device };
}
