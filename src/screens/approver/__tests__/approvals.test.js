import { screen } from '@testing-library/react-native';

import {
  enterText,
  pickDate,
  pressButtons,
  pressControl,
  renderSignedInApp,
  renderTab,
} from '../../../../dev/testing/testApp';
import {
  clients,
  listItems,
  logins,
  postAction,
  submitVacation,
  submitWeek,
} from '../../../../dev/testing/testServer';
import { addDays } from '../../../utils/calendar';

async function submitPastWeeks(weekCount) {
  for (let weekIndex = 0; weekIndex < weekCount; weekIndex += 1) {
    await submitWeek(clients.employee, addDays('2027-01-03', -7 * weekIndex));
  }
}

test('a vacation shows the balance and who else is away', async () => {
  await submitVacation(clients.colleague, '2027-02-10', '2027-02-14');
  await submitVacation(clients.employee, '2027-02-07', '2027-02-11');
  await renderTab(logins.approver, 'Inbox');

  await pressButtons(/Imran Khan/);

  expect(await screen.findByText('25 days left after this')).toBeOnTheScreen();
  expect(screen.getByText('Ramon Cruz · 10–14 Feb')).toBeOnTheScreen();
});

test('approving a timesheet leads back to the Inbox', async () => {
  await submitWeek(clients.employee);
  await renderTab(logins.approver, 'Inbox');

  await pressButtons(/Imran Khan/, 'Approve');

  expect(await screen.findByText('No pending approvals')).toBeOnTheScreen();
  expect(await listItems(clients.employee, '/timesheets')).toMatchObject([{ status: 'approved' }]);
});

test('60 ordinary timesheets are approved in four taps', async () => {
  await submitPastWeeks(60);

  await renderTab(logins.approver, 'Inbox');
  await pressButtons('Select', 'Select all', 'Approve');

  expect(await screen.findByText('60 approved')).toBeOnTheScreen();
});

test('Select all leaves out a flagged timesheet', async () => {
  await submitWeek(clients.employee);
  await submitWeek(clients.colleague, '2027-01-03', { overtimeReferenceHours: 3 });
  await renderTab(logins.approver, 'Inbox');

  await pressButtons('Select', 'Select all');

  expect(
    await screen.findByRole('checkbox', { name: /Imran Khan/, checked: true }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: /Overtime differs/ })).not.toBeChecked();
});

test('a bulk approval names the item that changed after it was selected', async () => {
  await submitVacation(clients.employee);
  const request = await submitVacation(clients.colleague);
  await renderTab(logins.approver, 'Inbox');
  await pressButtons('Select', 'Select all');
  await screen.findByText(/^2 selected/);
  await postAction(clients.colleague, request, 'withdraw');

  await pressButtons('Approve');

  expect(await screen.findByText('1 approved · 1 skipped')).toBeOnTheScreen();
  expect(screen.getByText(/^Ramon Cruz.*changed in the meantime$/)).toBeOnTheScreen();
});

test("a team member's page is read-only", async () => {
  await renderTab(logins.approver, 'Team');

  await pressButtons(/Imran Khan/);

  expect(await screen.findByLabelText('Days available 30')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Edit|Deactivate/ })).not.toBeOnTheScreen();
});

test('the calendar lists who is away on the chosen day', async () => {
  await submitVacation(clients.employee, '2027-01-17', '2027-01-19');
  await renderSignedInApp(logins.approver);

  await pressButtons('Calendar', 'Mon, 18 Jan · 1 away');

  expect(await screen.findByText('Vacation · 17–19 Jan')).toBeOnTheScreen();
});

test("a delegate gets the approver's items", async () => {
  await submitVacation(clients.employee);
  await renderSignedInApp(logins.approver);
  await pressButtons('Delegation', 'Name a delegate', 'Delegate');
  await pressControl('radio', /Dana Yousef/);
  await pickDate('First day', '2027-01-10');

  await pressButtons('Save');

  await screen.findByText('10 Jan · for Omar Said');
  expect(await listItems(clients.admin, '/approvals')).toHaveLength(1);
});

test("an approver's own request goes to HR and cannot be decided by them", async () => {
  await renderSignedInApp(logins.approver);
  await pressButtons('My vacation', 'Request vacation');
  await pickDate('First day', '2027-02-07');

  await pressButtons('Submit');

  expect(await screen.findByRole('button', { name: 'Withdraw' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Approve' })).not.toBeOnTheScreen();
  expect(await listItems(clients.admin, '/approvals')).toHaveLength(1);
});

test('closing a sheet with a typed comment asks first', async () => {
  await submitVacation(clients.employee);
  await renderTab(logins.approver, 'Inbox');
  await pressButtons(/Imran Khan/, 'Reject');
  await enterText('Comment', 'Shutdown week');

  await pressButtons('Close', 'Keep editing');

  expect(screen.getByDisplayValue('Shutdown week')).toBeOnTheScreen();
});
