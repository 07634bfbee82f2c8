const { readFileSync } = require('node:fs');

const { expect, test } = require('../support/fixtures');

test('a vacation goes from the employee through approval to Processed', async ({
  app,
  standIn,
}) => {
  const { employee, approver, admin } = await standIn.createContractor();

  await app.signIn(employee);
  await app.tapControls('tabs.Requests', 'requests.new', 'requestTypes.vacation');
  await app.pickDate('fields.startDate', '2027-02-07');
  await app.pickDate('fields.endDate', '2027-02-11');
  await app.tapControls('actions.submit');
  await app.getText('history.submit_own').waitFor();
  await app.signOut();

  await app.signIn(approver);
  await app.tapControls('tabs.Inbox', 'Imran Khan', 'actions.approve');
  await app.getText('inbox.emptyTitle').waitFor();
  await app.signOut();

  await app.signIn(admin);
  await app.tapControls('tabs.Processing', 'Imran Khan', 'actions.process');
  await app.fillField('fields.processedRef', 'PAY-2027-02');
  await app.tapControls('actions.process');
  await app.getText('processing.emptyTitle').waitFor();
  await app.signOut();

  await app.signIn(employee);
  await app.tapControls('tabs.Requests', '7–11 Feb');
  await expect(app.getText('PAY-2027-02')).toBeVisible();
});

test('a draft that was saved offline reaches the server when the connection returns', async ({
  app,
  context,
  standIn,
}) => {
  const { employee } = await standIn.createContractor();
  const employeeClient = await standIn.createUserClient(employee);
  await app.signIn(employee);
  await app.tapControls('itemTypeGroups.travel');

  await context.setOffline(true);
  await app.fillField('fields.purpose', 'Crane inspection');
  await app.tapControls('actions.saveDraft');
  await app.getText('offline.draftCount').waitFor();
  await context.setOffline(false);

  await expect
    .poll(() => employeeClient.get('/requests'))
    .toMatchObject({ items: [{ status: 'draft', payload: { purpose: 'Crane inspection' } }] });
});

test('an uploaded photo opens in the viewer', async ({ app, page, standIn }) => {
  const { employee } = await standIn.createContractor();
  await app.signIn(employee);
  await app.tapControls('tabs.Profile', 'documents.title_own');

  await app.chooseFile('documents.sources.gallery', 'assets/icon.png');
  await app.tapControls('documentTypes.passport', 'documents.upload', 'Photo 10 Jan.jpg JPEG');

  await expect(page.locator('img[src^="blob:"]')).toHaveJSProperty('naturalWidth', 1024);
});

test('an imported worker signs in with a password from the printed sheet', async ({
  app,
  page,
  standIn,
}) => {
  const { admin } = await standIn.createContractor();
  const buffer = Buffer.from(
    'Email;Full name;Employee number;Yearly entitlement\nanil@example.com;Anil Thapa;01107;21',
  );
  await app.signIn(admin);
  await app.tapControls('tabs.Users', 'imports.action');
  await app.chooseFile('imports.chooseFile', { name: 'crew.csv', mimeType: 'text/csv', buffer });

  await app.tapControls('imports.action', 'invitations.sheetTitle', 'Anil Thapa');
  await app.tapControls('invitations.createSheet', 'invitations.createSheet');
  const download = page.waitForEvent('download');
  await app.tapControls('invitations.shareSheet');
  const [, password] = readFileSync(await (await download).path(), 'utf8').match(
    />([^<]+)<\/code>/,
  );
  await app.signOut();
  await app.submitCredentials({ email: 'anil@example.com', password });

  await expect(app.getText('auth.setPasswordTitle')).toBeVisible();
});
