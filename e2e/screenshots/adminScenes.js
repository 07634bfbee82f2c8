const { chooseFile, FETCH_STATES, fillField, LIST_STATES, scrollToText } = require('./steps');

const IMPORT_ROWS = [
  'Email;Full name;Role;Employee number;Approver email;Yearly entitlement;Opening balance',
  'sunil@example.com;Sunil Gurung;Employee;02001;omar@example.com;30;12,5',
  'pedro.example.com;Pedro Reyes;Employee;02002;omar@example.com;30;',
  'arif@example.com;Arif Hossain;Foreman;02003;omar@example.com;21;',
];

const findUser = (name) => ['tabs.Users', fillField('users.searchPlaceholder', name), name];
const chooseImportFile = (text) => [
  'tabs.Users',
  'imports.action',
  chooseFile('imports.chooseFile', {
    name: 'workforce.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(text),
  }),
];
const INVITE = ['tabs.Users', 'users.invite'];
const SETTINGS = 'home.shortcuts.Settings';

async function importWorker(app) {
  const id = crypto.randomUUID().slice(0, 8);
  const buffer = Buffer.from(
    `${IMPORT_ROWS[0]}\n${id}@example.com;Zubair Malik;Employee;${id};;30;`,
  );
  await app.chooseFile('imports.chooseFile', { name: 'worker.csv', mimeType: 'text/csv', buffer });
}

module.exports = {
  home: { steps: ['tabs.Home'], states: ['offline', 'empty'] },
  inbox: { steps: ['processing.toDecide'] },
  processing: { steps: ['tabs.Processing'], states: LIST_STATES },
  processingSearch: {
    steps: [
      'tabs.Processing',
      fillField('processing.searchPlaceholder', 'Imran'),
      scrollToText('requests.number'),
    ],
  },
  processSheet: {
    steps: ['tabs.Processing', 'selection.select', 'selection.selectAll', 'actions.process'],
  },
  users: { steps: ['tabs.Users'], states: FETCH_STATES },
  userWithLongName: { steps: findUser('Venkata') },
  userForm: { steps: [...findUser('Omar Said'), 'common.edit'] },
  deactivate: { steps: [...findUser('Omar Said'), 'users.deactivate'] },
  invite: { steps: INVITE, states: ['offline'] },
  approverPicker: {
    steps: [
      ...INVITE,
      (app) => app.getControls(['button'], app.buildPattern('fields.approver')).click(),
    ],
  },
  import: { steps: ['tabs.Users', 'imports.action'] },
  importPreview: {
    steps: [...chooseImportFile(IMPORT_ROWS.join('\n')), scrollToText('imports.groups.errors')],
  },
  importUnreadable: {
    steps: [
      ...chooseImportFile('Shopping list\nrice\ntea'),
      scrollToText('imports.unreadableTitle'),
    ],
  },
  passwordSheet: { steps: ['tabs.Users', 'invitations.sheetTitle', 'Faisal Noor'] },
  candidates: { steps: ['tabs.Recruitment'], states: LIST_STATES },
  candidate: { steps: ['tabs.Recruitment', 'candidates.fileCount'], states: FETCH_STATES },
  candidateForm: { steps: ['tabs.Recruitment', 'candidates.add'] },
  roster: { steps: ['home.shortcuts.Roster'], states: LIST_STATES },
  rosterPeople: { steps: ['home.shortcuts.Roster', 'JUB-02'], states: FETCH_STATES },
  sites: { steps: ['home.shortcuts.SiteList'], states: ['offline', 'empty'] },
  siteForm: { steps: ['home.shortcuts.SiteList', 'JUB-02'] },
  payroll: { steps: ['home.shortcuts.Reports'], states: LIST_STATES },
  clientStatement: {
    steps: ['home.shortcuts.Reports', 'reports.names.clientStatement'],
    states: LIST_STATES,
  },
  expiringDocuments: { steps: ['home.expiringDocuments'], states: FETCH_STATES },
  settings: { steps: [SETTINGS], states: FETCH_STATES },
  settingsForm: { steps: [SETTINGS, 'common.edit'] },
  holidays: { steps: [SETTINGS, 'holidays.title'], states: ['offline', 'empty'] },
  holidayCountry: { steps: [SETTINGS, 'holidays.title', 'holidays.fill'] },
  audit: { steps: [SETTINGS, 'audit.title'], states: LIST_STATES },
  adjustment: { steps: [...findUser('Bilal Ahmed'), 'vacation.balanceTitle', 'vacation.adjust'] },
  // These two change the sample data, so they come last.
  temporaryPassword: {
    steps: [
      ...findUser('Faisal Noor'),
      'users.resetPassword',
      'users.resetPassword',
      scrollToText('users.temporaryPasswordValidity'),
    ],
  },
  invitations: {
    steps: [
      'tabs.Users',
      'imports.action',
      importWorker,
      'imports.action',
      scrollToText('invitations.send'),
    ],
  },
};
