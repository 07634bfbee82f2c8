import { fireEvent, screen } from '@testing-library/react-native';

import {
  enterText,
  pickDate,
  pressButtons,
  pressControl,
  renderSignedInApp,
  renderTab,
  renderVacationForm,
} from '../../../../dev/testing/testApp';
import {
  clients,
  createDraft,
  logins,
  postAction,
  submitOvertime,
  submitRequest,
  submitVacation,
} from '../../../../dev/testing/testServer';

test('the vacation form leaves holidays out of its live count', async () => {
  await clients.admin.post('/holidays', { date: '2027-02-22', name: 'Founding Day' });

  await renderVacationForm('2027-02-21', '2027-02-28');

  expect(await screen.findByText('5 working days')).toBeOnTheScreen();
  expect(screen.getByText('Friday, Saturday and Founding Day not counted')).toBeOnTheScreen();
  expect(screen.getByText('25')).toBeOnTheScreen();
});

test('half a day of sick leave is submitted as 0.5 days', async () => {
  await renderVacationForm('2027-02-07', '2027-02-07');
  await pressControl('radio', 'Sick');
  fireEvent(screen.getByRole('switch', { name: 'Half day' }), 'valueChange', true);

  await pressButtons('Submit');

  expect(await screen.findByText('7 Feb · 0.5 days')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Sick leave' })).toBeOnTheScreen();
});

test('a business trip is submitted with its advance', async () => {
  await renderSignedInApp();
  await pressButtons('Travel');
  await enterText('From', 'Jubail');
  await enterText('To', 'Yanbu');
  await pickDate('Departure', '2027-01-18');
  await enterText('Cash advance in SAR', '١٥٠٠٫٥');

  await pressButtons('Submit');

  expect(await screen.findByText('1,500.50 SAR')).toBeOnTheScreen();
});

test('Save Draft refuses an ambiguous number instead of dropping it', async () => {
  await renderSignedInApp();
  await pressButtons('Travel');
  await enterText('Cash advance in SAR', '1,500');

  await pressButtons('Save Draft');

  expect(await screen.findByText('Enter a number such as 1500 or 7.5.')).toBeOnTheScreen();
});

test('the overtime form shows the hours used that week', async () => {
  await submitOvertime(clients.employee, '2027-01-11', 6);
  await renderSignedInApp();

  await pressButtons('Overtime');

  expect(await screen.findByText('6 of 20 h used')).toBeOnTheScreen();
});

test('a mobilization takes its site from the site list', async () => {
  await clients.admin.post('/sites', { code: 'YNB-01', name: 'Yanbu refinery' });
  await renderSignedInApp();
  await pressButtons('Mobilization', 'Site');
  await pressControl('radio', /YNB-01/);
  await pickDate('Effective date', '2027-02-01');

  await pressButtons('Submit');

  expect(await screen.findByText('YNB-01 · from 1 Feb')).toBeOnTheScreen();
});

test('the demobilization form links to the open mobilization that blocks it', async () => {
  await submitRequest(clients.employee, 'mobilization', {
    effectiveDate: '2027-02-01',
    siteCode: 'JUB-02',
  });
  await renderSignedInApp();

  await pressButtons('Demobilization', /Mobilization request 1001 is still open/);

  expect(await screen.findByText('Request 1001')).toBeOnTheScreen();
});

test('adding a dependent from the insurance form keeps the form and selects them', async () => {
  await renderSignedInApp();
  await pressButtons('Insurance');
  await enterText('Note', 'Born in May');

  await pressButtons('Add dependent');
  await enterText('Full name', 'Sana Khan');
  await pressControl('radio', 'Child');
  await pickDate('Date of birth', '2018-05-14');
  await pressButtons('Save');

  expect(
    await screen.findByRole('checkbox', { name: /Sana Khan/, checked: true }),
  ).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Born in May')).toBeOnTheScreen();
});

test('Withdraw asks first and then withdraws', async () => {
  await submitVacation(clients.employee);
  await renderSignedInApp();

  await pressButtons(/7–11 Feb/, 'Withdraw', 'Withdraw');

  expect(await screen.findByText('Withdrawn by you')).toBeOnTheScreen();
});

test('a draft can be deleted', async () => {
  await createDraft(clients.employee, 'travel', {});
  await renderTab(logins.employee, 'Requests');

  await pressButtons(/Business Travel/, 'Delete draft', 'Delete');

  expect(await screen.findByText('No requests yet — tap New Request')).toBeOnTheScreen();
});

test('a notification opens its request and is then read', async () => {
  await postAction(clients.approver, await submitVacation(clients.employee), 'approve');
  await renderSignedInApp();

  await pressButtons('Notifications, 1 unread', /Approved by Omar Said/);
  await screen.findByText('Request 1001');
  await pressButtons('Back', 'Back');

  expect(await screen.findByRole('button', { name: 'Notifications' })).toBeOnTheScreen();
});
