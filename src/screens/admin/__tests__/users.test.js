import { screen } from '@testing-library/react-native';

import {
  enterText,
  openTab,
  PDF_FILE,
  prepareFile,
  pressButtons,
  pressControl,
  renderApp,
  renderTab,
  restartApp,
  submitCredentials,
} from '../../../../dev/testing/testApp';
import { createTestDevice } from '../../../../dev/testing/testDevice';
import {
  clients,
  listItems,
  logins,
  standIn,
  submitVacation,
  submitWeek,
  editUser,
} from '../../../../dev/testing/testServer';

async function previewImport(rows) {
  const { device } = await renderTab(logins.admin, 'Users');
  const bytes = ['Email;Full name;Employee number;Yearly entitlement', ...rows].join('\n');
  prepareFile(device, { name: 'crew.csv', mimeType: 'text/csv', bytes });
  await pressButtons('Import', 'Choose file');
}

test('a hired candidate signs in with the temporary password and finds the CV', async () => {
  const email = `hired.${logins.admin.email}`;
  const { device } = await renderTab(logins.admin, 'Recruitment');
  await pressButtons('Add candidate');
  await enterText('Full name', 'Faisal Noor');
  await enterText('E-mail', email);
  prepareFile(device, { ...PDF_FILE, name: 'faisal-cv.pdf' });
  await pressButtons('Save', 'File', 'Upload');
  await screen.findByText('PDF · 1 KB');

  await pressButtons('Hire');
  await enterText('Employee number', '01188');
  await pressButtons('Send invitation');
  const password = (await screen.findByText(/^\w{4}-\w{4}-\w{4}$/)).props.children;
  restartApp(createTestDevice());
  await submitCredentials({ email, password });
  await enterText('New password', 'a password of my own');
  await pressButtons('Save password');
  await openTab('Profile');
  await pressButtons('My Documents');

  expect(await screen.findByText('faisal-cv.pdf')).toBeOnTheScreen();
});

test("changing a candidate's stage updates the counts", async () => {
  await clients.admin.post('/candidates', { fullName: 'Faisal Noor' });
  await renderTab(logins.admin, 'Recruitment');

  await pressButtons(/Faisal Noor/, 'Change stage');
  await pressControl('radio', 'Offered');
  await pressButtons('Back');

  expect(await screen.findByRole('radio', { name: 'Offered 1' })).toBeOnTheScreen();
});

test('Invite shows a duplicate employee number on its field', async () => {
  await renderTab(logins.admin, 'Users');
  await pressButtons('Invite');
  await enterText('Full name', 'Faisal Noor');
  await enterText('E-mail', `new.${logins.admin.email}`);
  await enterText('Employee number', '٠١٠٤٢');

  await pressButtons('Send invitation');

  expect(await screen.findByText('Another person has this employee number.')).toBeOnTheScreen();
});

test("the replacement gets a deactivated approver's pending items", async () => {
  await submitVacation(clients.employee);
  await submitWeek(clients.employee);
  await editUser(logins.colleague, { role: 'approver' });
  await renderTab(logins.admin, 'Users');

  await pressButtons(/Omar Said/, 'Deactivate', 'Who takes over Omar’s people?');
  await pressControl('radio', /Ramon Cruz/);
  await pressButtons('Deactivate');

  await screen.findByRole('button', { name: 'Reactivate' });
  expect(await listItems(clients.colleague, '/approvals')).toMatchObject([
    { type: 'vacation' },
    { type: 'timesheet' },
  ]);
});

test('the last administrator cannot be demoted', async () => {
  await renderTab(logins.admin, 'Users');
  await pressButtons(/Dana Yousef/, 'Edit');
  await pressControl('radio', 'Approver');

  await pressButtons('Save');

  expect(await screen.findByText(/This is the last administrator/)).toBeOnTheScreen();
});

test('search finds a user by employee number', async () => {
  await renderTab(logins.admin, 'Users');

  await enterText('Name, e-mail or number', '00877');

  await screen.findByRole('radio', { name: 'All 1' });
  expect(await screen.findByText('Ramon Cruz')).toBeOnTheScreen();
  expect(screen.queryByText('Imran Khan')).not.toBeOnTheScreen();
});

test('the import preview names the row and column of an error, and blocks the import', async () => {
  await previewImport(['not-an-address;Anil Thapa;01107;21']);

  expect(await screen.findByText('Row 2 · Email')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
});

test('imported users are invited in a separate step that shows its progress', async () => {
  await previewImport([`anil.${logins.admin.email};Anil Thapa;01107;21`]);
  await screen.findByText('Anil Thapa');
  await pressButtons('Import');
  await screen.findByLabelText('Not sent 1');

  await pressButtons('Send invitations');
  await screen.findByText('Sending has started');
  await standIn.runJobs();

  expect(await screen.findByLabelText('Sent 1')).toBeOnTheScreen();
});

test("a restored form keeps another administrator's changes to other fields", async () => {
  const { device } = await renderTab(logins.admin, 'Users');
  await pressButtons(/Imran Khan/, 'Edit');
  await enterText('Full name', 'Imran Ali Khan');
  screen.unmount();
  await editUser(logins.employee, { employeeNumber: '09999' });

  renderApp(device);

  expect(await screen.findByDisplayValue('09999')).toBeOnTheScreen();
  expect(await screen.findByDisplayValue('Imran Ali Khan')).toBeOnTheScreen();
});

test('Reset password shows the temporary password that is mailed', async () => {
  await renderTab(logins.admin, 'Users');

  await pressButtons(/Imran Khan/, 'Reset password', 'Reset password');

  const password = (await screen.findByText(/^\w{4}-\w{4}-\w{4}$/)).props.children;
  expect((await standIn.listMails(logins.employee.email)).at(-1).body).toContain(password);
});
