const {
  chooseFile,
  disconnectNetwork,
  FETCH_STATES,
  fillField,
  LIST_STATES,
  pickDate,
  scrollToText,
} = require('./steps');

const openForm = (type) => ['tabs.Requests', 'requests.new', `requestTypes.${type}`];
const FILLED_VACATION = [
  ...openForm('vacation'),
  pickDate('fields.startDate', '2027-02-07'),
  pickDate('fields.endDate', '2027-02-15'),
  fillField('fields.reason', 'Visiting my family in Lahore'),
];
const CHOSEN_FILE = [
  ...FILLED_VACATION,
  chooseFile('documents.sources.file', {
    name: 'flight-booking.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF-1.4'),
  }),
];
const DOCUMENTS = ['tabs.Profile', 'documents.title_own'];
const DEPENDENTS = ['tabs.Profile', 'dependents.title'];

const failUploads = (app) => app.page.route('**/documents', (route) => route.abort());

module.exports = {
  home: { steps: ['tabs.Home'], states: ['offline', 'empty'] },
  homeUpdates: {
    steps: [
      scrollToText('home.latestUpdates'),
      (app) => app.page.getByRole('button').last().scrollIntoViewIfNeeded(),
    ],
  },
  notifications: { steps: ['notifications.bellLabel'], states: LIST_STATES },
  balance: { steps: ['home.vacationAvailable'], states: LIST_STATES },
  requests: { steps: ['tabs.Requests'], states: LIST_STATES },
  requestsWithLocalDraft: { steps: [...FILLED_VACATION, disconnectNetwork, 'actions.saveDraft'] },
  requestTypes: { steps: ['tabs.Requests', 'requests.new'] },
  vacationForm: { steps: FILLED_VACATION, states: ['offline'] },
  vacationFormLeaving: { steps: [...FILLED_VACATION, 'common.back'] },
  uploadDetails: { steps: CHOSEN_FILE },
  uploadFailed: {
    steps: [...CHOSEN_FILE, failUploads, 'documents.upload', scrollToText('common.retry')],
  },
  storedDocumentPicker: { steps: [...openForm('vacation'), 'documents.chooseStored'] },
  overtimeForm: { steps: [...openForm('overtime'), fillField('fields.hours', '2,5')] },
  sitePicker: { steps: [...openForm('overtime'), 'fields.siteCode'] },
  travelFormErrors: { steps: [...openForm('travel'), 'actions.submit'] },
  mobilizationForm: { steps: openForm('mobilization') },
  demobilizationForm: { steps: openForm('demobilization') },
  insuranceForm: {
    steps: [...openForm('insurance'), 'insurance.actions.claim', 'relations.spouse'],
  },
  requestReturned: { steps: ['home.returnedRequests'], states: FETCH_STATES },
  requestResubmit: { steps: ['home.returnedRequests', 'actions.editAndResubmit'] },
  requestWithdraw: { steps: ['tabs.Requests', '24–28', 'actions.withdraw'] },
  timesheets: { steps: ['tabs.Timesheets'], states: LIST_STATES },
  week: { steps: ['timesheets.thisWeek'], states: ['offline', 'empty'] },
  weekCopied: { steps: ['timesheets.thisWeek', 'timesheets.copyLastWeek'] },
  weekDay: { steps: ['timesheets.thisWeek', 'timesheets.addDetails'] },
  weekSubmitted: { steps: ['tabs.Timesheets', '3–9'] },
  profile: { steps: ['tabs.Profile'], states: ['offline'] },
  language: { steps: ['tabs.Profile', 'account.language'] },
  password: { steps: ['tabs.Profile', 'auth.changePasswordTitle'] },
  documents: { steps: DOCUMENTS, states: LIST_STATES },
  documentViewer: { steps: [...DOCUMENTS, 'PNG'], states: FETCH_STATES },
  dependents: { steps: DEPENDENTS, states: ['offline', 'empty'] },
  dependentForm: { steps: [...DEPENDENTS, 'relations.spouse'] },
  dependentBlocked: {
    steps: [...DEPENDENTS, 'relations.child', 'dependents.delete', 'common.delete'],
  },
};
