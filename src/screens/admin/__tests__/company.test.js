import { screen, waitFor } from '@testing-library/react-native';

import {
  enterText,
  pickDate,
  pressButtons,
  pressControl,
  renderSignedInApp,
  renderTab,
} from '../../../../dev/testing/testApp';
import {
  advanceClocks,
  clients,
  logins,
  postAction,
  standIn,
  submitRequest,
  submitVacation,
  submitWeek,
} from '../../../../dev/testing/testServer';

async function approveVacation() {
  return postAction(clients.approver, await submitVacation(clients.employee), 'approve');
}

test('an adjustment appears in the ledger with its reason', async () => {
  await renderTab(logins.admin, 'Users');
  await pressButtons(/Imran Khan/, 'Vacation Balance', 'Adjust balance');
  await pressControl('radio', 'Deduct days');
  await enterText('Days', '2,5');
  await enterText('Reason', 'Proration');

  await pressButtons('Save');

  expect(await screen.findByText(/Proration$/)).toBeOnTheScreen();
  expect(await screen.findByText('27.5')).toBeOnTheScreen();
});

test('a vacation found by its number can be cancelled', async () => {
  await approveVacation();
  await renderTab(logins.admin, 'Processing');
  await enterText('Request number, reference or name', '1001');
  await pressButtons(/Request 1001/, 'Cancel vacation');
  await enterText('Comment', 'Project extended');

  await pressButtons('Cancel vacation');

  expect(await screen.findByText('Cancelled by HR')).toBeOnTheScreen();
});

test('an insurance request is decided from Processing', async () => {
  await submitRequest(clients.employee, 'insurance', { action: 'claim' });
  await renderTab(logins.admin, 'Processing');

  await pressButtons('1 item to decide', /Imran Khan/, 'Approve');

  expect(await screen.findByText('No pending approvals')).toBeOnTheScreen();
});

test('selected requests are marked processed together', async () => {
  await approveVacation();
  await postAction(clients.approver, await submitVacation(clients.colleague), 'approve');
  await renderTab(logins.admin, 'Processing');

  await pressButtons('Select', 'Select all', 'Mark Processed', 'Mark Processed');

  expect(await screen.findByText('2 processed')).toBeOnTheScreen();
});

test('a holiday added inside an approved vacation gives the day back', async () => {
  await approveVacation();
  await renderSignedInApp(logins.admin);
  await pressButtons('Settings', /^Holidays/, 'Add holiday');
  await enterText('Name', 'Company day');
  await pickDate('Date', '2027-02-08');

  await pressButtons('Save');

  await screen.findByRole('button', { name: 'Delete Company day' });
  expect(await clients.employee.get('/vacation/balance')).toMatchObject({ available: 26 });
});

test("the holiday calendar is filled from a country's public holidays", async () => {
  await renderSignedInApp(logins.admin);
  await pressButtons('Settings', /^Holidays/, 'From a country', 'Country');
  await enterText('Search', 'saudi');
  await pressControl('radio', 'Saudi Arabia');

  await pressButtons('Add holidays');

  expect(await screen.findByText(/Founding Day/)).toBeOnTheScreen();
});

test('a changed setting appears in the audit log with both values', async () => {
  await renderSignedInApp(logins.admin);
  await pressButtons('Settings', 'Edit');
  await pressControl('checkbox', 'Saturday');

  await pressButtons('Save', /^Audit Log/);

  expect(await screen.findByText('Weekend: from Friday and Saturday to Friday')).toBeOnTheScreen();
});

test("next year's days can be granted early", async () => {
  await renderSignedInApp(logins.admin);

  await pressButtons('Settings', /Grant vacation days for 2028/, 'Grant now');

  await screen.findByText('Everyone has them already');
  expect(await clients.employee.get('/vacation/balance')).toMatchObject({ available: 60 });
});

test('the roster shows a worker whose mobilization is processed', async () => {
  const request = await submitRequest(clients.employee, 'mobilization', {
    effectiveDate: '2027-01-10',
    siteCode: 'JUB-02',
  });
  await postAction(
    clients.admin,
    await postAction(clients.approver, request, 'approve'),
    'process',
  );
  await renderSignedInApp(logins.admin);

  await pressButtons('Roster', /JUB-02/);

  expect(await screen.findByText('Imran Khan')).toBeOnTheScreen();
});

test('the payroll workbook is shared after its summary', async () => {
  const { id, version } = await submitWeek(clients.employee, '2026-12-20');
  await clients.approver.post(`/timesheets/${id}/approve`, { version });
  const { device } = await renderSignedInApp(logins.admin);
  await pressButtons('Reports');
  await screen.findByLabelText('Regular hours 40');

  await pressButtons('Share payroll workbook');

  await waitFor(() =>
    expect(device.files.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'payroll-2026-12.xlsx' }),
    ),
  );
});

test('a lost response to an adjustment, then Retry, adjusts once', async () => {
  await renderTab(logins.admin, 'Users');
  await pressButtons(/Imran Khan/, 'Vacation Balance', 'Adjust balance');
  await enterText('Days', '5');
  await enterText('Reason', 'Worked on Eid');
  await standIn.addFault({ mode: 'lose_response', method: 'POST', callCount: 1 });

  await pressButtons('Save', 'Retry');

  await screen.findByText('Balance adjusted');
  expect(await clients.employee.get('/vacation/balance')).toMatchObject({ available: 35 });
});

test("payroll links to the month's first missing week", async () => {
  await advanceClocks({ minutes: 35 * 24 * 60 });
  await renderSignedInApp(logins.admin);

  await pressButtons('Reports', /timesheets are missing/);

  expect(await screen.findByText('10–16 Jan')).toBeOnTheScreen();
});

test('a site can be edited', async () => {
  await clients.admin.post('/sites', { code: 'JUB-02', name: 'Tank farm' });
  await renderSignedInApp(logins.admin);
  await pressButtons('Sites', /Tank farm/);
  await enterText('Client', 'Eastern Petrochemical');

  await pressButtons('Save');

  expect(await screen.findByText('JUB-02 · Eastern Petrochemical')).toBeOnTheScreen();
});

test("one site's client statement can be shared", async () => {
  const { id, version } = await submitWeek(clients.employee, '2026-12-20');
  await clients.approver.post(`/timesheets/${id}/approve`, { version });
  const { device } = await renderSignedInApp(logins.admin);
  await pressButtons('Reports');
  await pressControl('radio', 'Client statement');

  await pressButtons('Share the statement for JUB-02');

  await waitFor(() =>
    expect(device.files.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'client-statement-2026-12-JUB-02.xlsx' }),
    ),
  );
});
