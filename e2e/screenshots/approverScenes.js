const { FETCH_STATES, fillField, LIST_STATES, scrollToText } = require('./steps');

const VACATION = ['tabs.Inbox', 'Ramon Cruz'];
const DELEGATIONS = ['home.shortcuts.DelegationList'];

module.exports = {
  home: { steps: ['tabs.Home'], states: ['offline', 'empty'] },
  inbox: { steps: ['tabs.Inbox'], states: LIST_STATES },
  inboxSelection: { steps: ['tabs.Inbox', 'selection.select', 'selection.selectAll'] },
  vacation: { steps: VACATION, states: FETCH_STATES },
  reject: { steps: [...VACATION, 'actions.reject'] },
  overtime: { steps: ['tabs.Inbox', 'Bilal Ahmed'] },
  timesheet: { steps: ['tabs.Inbox', 'Hassan Ali'], states: FETCH_STATES },
  team: { steps: ['tabs.Team'], states: FETCH_STATES },
  teamNoResults: {
    steps: [
      'tabs.Team',
      fillField('users.searchPlaceholder', 'Zorro'),
      scrollToText('states.noResultsTitle'),
    ],
  },
  person: { steps: ['tabs.Team', 'Bilal Ahmed'], states: FETCH_STATES },
  calendar: { steps: ['home.shortcuts.TeamCalendar'], states: LIST_STATES },
  missingTimesheets: { steps: ['team.missingCount'], states: LIST_STATES },
  delegations: { steps: DELEGATIONS, states: LIST_STATES },
  delegationForm: { steps: [...DELEGATIONS, 'delegations.add'] },
  profile: { steps: ['tabs.Profile'] },
};
