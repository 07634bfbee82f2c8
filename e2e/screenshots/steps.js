const PASSWORD = 'crewdesk-demo';

const SEEDED_LOGINS = {
  employee: { email: 'imran@example.com', password: PASSWORD },
  approver: { email: 'omar@example.com', password: PASSWORD, requiresCode: true },
  admin: { email: 'dana@example.com', password: PASSWORD, requiresCode: true },
};

const FETCH_STATES = ['loading', 'error', 'offline'];
const LIST_STATES = [...FETCH_STATES, 'empty'];

const fillField = (label, text) => (app) => app.fillField(label, text);
const pickDate = (label, date) => (app) => app.pickDate(label, date);
const chooseFile = (label, file) => (app) => app.chooseFile(label, file);
const scrollToText = (label) => (app) => app.getText(label).scrollIntoViewIfNeeded();
const disconnectNetwork = (app) => app.page.context().setOffline(true);

module.exports = {
  chooseFile,
  disconnectNetwork,
  FETCH_STATES,
  fillField,
  LIST_STATES,
  pickDate,
  scrollToText,
  SEEDED_LOGINS,
};
