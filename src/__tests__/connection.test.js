import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createStandInClient } from '../../dev/testing/standInClient';
import { startStandInServer } from '../../dev/testing/standInServer';
import {
  enterText,
  openTab,
  pressButtons,
  renderSignedInApp,
  renderTab,
  renderVacationForm,
  restartApp,
  setOnline,
} from '../../dev/testing/testApp';
import {
  clients,
  logins,
  postAction,
  standIn,
  submitVacation,
  editUser,
  workerServer,
} from '../../dev/testing/testServer';

test('a cold start offline shows the cached dashboard under the Offline banner', async () => {
  await submitVacation(clients.employee);
  const { device } = await renderSignedInApp();
  const cacheKey = `crewdesk:${logins.employee.id}:queries`;
  await waitFor(() =>
    expect(device.keyValueStorage.values.get(cacheKey)).toContain('statusCounts'),
  );
  await setOnline(device, false);
  await standIn.addFault({ mode: 'refuse' });

  restartApp(device);

  expect(await screen.findByRole('button', { name: 'Submitted 1' })).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(/^OfflineLast updated \d+:\d\d$/);
});

test('a screen with nothing cached says so offline', async () => {
  const { device } = await renderSignedInApp();
  await setOnline(device, false);

  await openTab('Timesheets');

  expect(await screen.findByText('Not saved on this phone')).toBeOnTheScreen();
});

test('an unreachable server counts as offline until it answers again', async () => {
  await renderSignedInApp();
  await standIn.addFault({ mode: 'refuse' });
  await openTab('Requests');
  await screen.findByText('Offline');

  await standIn.clearFaults();

  expect(await screen.findByText('No requests yet — tap New Request')).toBeOnTheScreen();
  expect(screen.queryByText('Offline')).not.toBeOnTheScreen();
});

test('Approve is disabled offline, with the reason', async () => {
  await submitVacation(clients.employee);
  const { device } = await renderTab(logins.approver, 'Inbox');
  await pressButtons(/Imran Khan/);
  await screen.findByText('Before you decide');

  await setOnline(device, false);

  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
  expect(screen.getByText('This needs a connection.')).toBeOnTheScreen();
});

test('a call that exceeds the timeout offers Retry', async () => {
  await renderSignedInApp();
  await standIn.addFault({ mode: 'delay', pathPattern: '/requests' });
  await openTab('Requests');
  await screen.findByText('This is taking too long');
  await standIn.clearFaults();

  await pressButtons('Retry');

  expect(await screen.findByText('No requests yet — tap New Request')).toBeOnTheScreen();
});

test('a failed submit keeps what was typed', async () => {
  await renderVacationForm();
  await enterText('Reason', 'Family visit');
  await standIn.addFault({ mode: 'fail', method: 'POST' });

  await pressButtons('Submit');

  expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Family visit')).toBeOnTheScreen();
});

describe('without live updates', () => {
  const { WebSocket } = globalThis;

  beforeEach(() => {
    globalThis.WebSocket = class extends EventTarget {
      close() {}
    };
  });
  afterEach(() => {
    globalThis.WebSocket = WebSocket;
  });

  test('pull to refresh shows a change', async () => {
    await renderSignedInApp();
    await submitVacation(clients.employee);

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(await screen.findByRole('button', { name: 'Submitted 1' })).toBeOnTheScreen();
  });

  test('a decision on a changed item says so and reloads it', async () => {
    const request = await submitVacation(clients.employee);
    await renderTab(logins.approver, 'Inbox');
    await pressButtons(/Imran Khan/);
    await screen.findByText('Before you decide');
    await postAction(clients.employee, request, 'withdraw');

    await pressButtons('Approve');

    expect(await screen.findByText('This item changed, reloading')).toBeOnTheScreen();
    expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
  });

  test('after a conflict, a form keeps the typed field and reloads the others', async () => {
    await renderTab(logins.admin, 'Users');
    await pressButtons(/Imran Khan/, 'Edit');
    await enterText('Full name', 'Imran Ali Khan');
    await editUser(logins.employee, { employeeNumber: '09999' });

    await pressButtons('Save');

    expect(await screen.findByDisplayValue('09999')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Imran Ali Khan')).toBeOnTheScreen();
  });
});

describe('with a second server process', () => {
  let secondServer;

  beforeAll(async () => {
    secondServer = await startStandInServer({ databaseUrl: workerServer.databaseUrl });
  });
  afterAll(() => secondServer.stop());

  test("an approval there appears on the employee's open screen", async () => {
    const request = await submitVacation(clients.employee);
    const approverClient = await createStandInClient(secondServer.url).createUserClient(
      logins.approver,
    );
    await renderSignedInApp();
    await pressButtons(/7–11 Feb/);
    await screen.findByText('Submitted by you');

    await postAction(approverClient, request, 'approve');

    expect(await screen.findByText('Approved by Omar Said')).toBeOnTheScreen();
  });
});

test('the Inbox tab carries a live count', async () => {
  await renderSignedInApp(logins.approver);

  await submitVacation(clients.employee);

  expect(await screen.findByRole('tab', { name: 'Inbox, 1 waiting' })).toBeOnTheScreen();
});
