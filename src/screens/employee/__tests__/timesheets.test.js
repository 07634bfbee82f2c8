import { screen, waitFor } from '@testing-library/react-native';

import { enterText, pressButtons, renderSignedInApp } from '../../../../dev/testing/testApp';
import {
  advanceClocks,
  clients,
  listItems,
  postAction,
  submitOvertime,
  submitVacation,
  submitWeek,
} from '../../../../dev/testing/testServer';

async function renderCurrentWeek() {
  await renderSignedInApp();
  await pressButtons(/This week/);
}

test('a normal week is submitted in three taps from Home', async () => {
  await submitWeek(clients.employee, '2027-01-03');
  await advanceClocks({ minutes: 6 * 24 * 60 });
  await renderSignedInApp();

  await pressButtons(/This week/, 'Copy last week', 'Submit');

  expect(await screen.findByRole('button', { name: /40 h entered/ })).toBeOnTheScreen();
  await waitFor(() =>
    expect(screen.getByRole('button', { name: /This week/ })).toHaveTextContent(/Submitted$/),
  );
});

test('Copy last week skips a day of approved leave', async () => {
  await submitWeek(clients.employee, '2027-01-03');
  await postAction(
    clients.approver,
    await submitVacation(clients.employee, '2027-01-12', '2027-01-12'),
    'approve',
  );
  await renderCurrentWeek();

  await pressButtons('Copy last week');

  expect(await screen.findByText('32 h')).toBeOnTheScreen();
  expect(screen.getByLabelText('Hours on Tuesday')).toHaveDisplayValue('0');
});

test('the total adds decimals exactly', async () => {
  await renderCurrentWeek();

  await enterText('Hours on Sunday', '7.1');
  await enterText('Hours on Monday', '7,1');
  await enterText('Hours on Tuesday', '٦٫١');
  await pressButtons('One hour more on Tuesday');

  expect(screen.getByText('21.3 h')).toBeOnTheScreen();
});

test('approved overtime is prefilled and is not part of the total', async () => {
  await postAction(
    clients.approver,
    await submitOvertime(clients.employee, '2027-01-11', 2),
    'approve',
  );

  await renderCurrentWeek();

  expect(await screen.findByText('plus 2 h overtime')).toBeOnTheScreen();
  expect(screen.getByText('0 h')).toBeOnTheScreen();
});

test('the first site fills the other days, and a weekend day shows it once it has hours', async () => {
  await renderCurrentWeek();
  await pressButtons(/Choose a site/);
  await enterText('Site', 'JUB-05');
  await pressButtons('Done');
  await waitFor(() => expect(screen.getAllByText('JUB-05')).toHaveLength(5));

  await pressButtons('One hour more on Friday');

  expect(screen.getAllByText('JUB-05')).toHaveLength(6);
});

test('Submit is disabled before the last day, with the reason', async () => {
  await renderCurrentWeek();

  expect(await screen.findByRole('button', { name: 'Submit' })).toBeDisabled();
  expect(screen.getByText('You can submit this week from Sat, 16 Jan.')).toBeOnTheScreen();
});

test('a day with hours and no site is an inline error', async () => {
  await advanceClocks({ minutes: 6 * 24 * 60 });
  await renderCurrentWeek();

  await pressButtons('One hour more on Sunday', 'Submit');

  expect(await screen.findByText('A day with hours needs a site.')).toBeOnTheScreen();
});

test('a returned week shows the comment and can be resubmitted', async () => {
  const { id, version } = await submitWeek(clients.employee);
  await clients.approver.post(`/timesheets/${id}/return`, {
    version,
    comment: 'Thursday was 7 hours',
  });
  await renderSignedInApp();
  await pressButtons('1 timesheet needs your changes');
  await screen.findByText('Thursday was 7 hours');

  await pressButtons('One hour less on Thursday', 'Resubmit');

  await screen.findByText('Timesheet submitted');
  expect(await listItems(clients.employee, '/timesheets')).toMatchObject([
    { status: 'submitted', totalHours: 39 },
  ]);
});

test('submitting a week without hours asks first', async () => {
  await advanceClocks({ minutes: 6 * 24 * 60 });
  await renderCurrentWeek();

  await pressButtons('Submit');

  expect(await screen.findByText('Submit a week with no hours?')).toBeOnTheScreen();
});
