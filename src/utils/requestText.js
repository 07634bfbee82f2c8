/** Describes requests in the user's words. A draft's payload may lack any value. */
import { t } from '../i18n';
import { formatCalendarDate, formatDateRange, formatShortDate, formatWeek } from './dateFormat';
import { formatDays, formatHours, formatMoney } from './numbers';
import { joinNames, joinParts } from './text';

export const REQUEST_TYPE_NAMES = [
  'vacation',
  'overtime',
  'travel',
  'mobilization',
  'demobilization',
  'insurance',
];

/** The status that a request shows right after each action. */
export const STATUSES_BY_ACTION = {
  submit: 'submitted',
  resubmit: 'submitted',
  withdraw: 'withdrawn',
  approve: 'approved',
  reject: 'rejected',
  return: 'returned',
  process: 'processed',
  cancel: 'cancelled',
};

export function getDisplayStatus({ status, cancelledAt }) {
  return cancelledAt ? 'cancelled' : status;
}

/** "Sick leave" for a vacation that is not annual, and the name of the type otherwise. */
export function getItemTitle({ type, payload }) {
  const isSpecialLeave = payload?.leaveType && payload.leaveType !== 'annual';
  return t(isSpecialLeave ? `leaveNames.${payload.leaveType}` : `itemTypes.${type}`);
}

function describeRoute({ origin, destination }) {
  return origin && destination ? t('travel.route', { origin, destination }) : destination || origin;
}

function listSummaryParts({ type, payload }) {
  switch (type) {
    case 'vacation':
      return [
        payload.startDate && payload.endDate && formatDateRange(payload.startDate, payload.endDate),
        payload.days && formatDays(payload.days),
      ];
    case 'overtime':
      return [
        payload.date && formatShortDate(payload.date),
        payload.hours && formatHours(payload.hours),
      ];
    case 'travel':
      return [describeRoute(payload), payload.departDate && formatShortDate(payload.departDate)];
    case 'insurance':
      return [
        payload.action && t(`insurance.actions.${payload.action}`),
        t('insurance.dependentCount', { count: payload.dependentIds.length }),
      ];
    default:
      return [
        payload.siteCode,
        payload.effectiveDate &&
          t(`mobilization.dates.${type}`, { date: formatShortDate(payload.effectiveDate) }),
      ];
  }
}

/** "24–28 Jan · 5 days" */
export function summarizeRequest(request) {
  return joinParts(...listSummaryParts(request)) || t('requests.noDetails');
}

/** "Vacation · 24–28 Jan · 5 days" or "Timesheet · 3–9 Jan · 40 h" */
export function describeItem(item) {
  const parts =
    item.type === 'timesheet'
      ? [formatWeek(item.weekStart), formatHours(item.totalHours)]
      : listSummaryParts(item);
  return joinParts(getItemTitle(item), ...parts);
}

export function buildRequestHeadline(request) {
  const { date, hours } = request.payload;
  if (!date || !hours) return summarizeRequest(request);
  return t('overtime.headline', {
    hours: t('units.hours', { count: hours }),
    date: formatCalendarDate(date),
  });
}

/** The [label, value] pairs of a request's fields. */
export function listRequestFacts({ type, payload, dependents, owner }, currency) {
  const buildTextFact = (name) => [t(`fields.${name}`), payload[name]];
  const buildDateFact = (name) => [
    t(`fields.${name}`),
    payload[name] && formatCalendarDate(payload[name]),
  ];

  switch (type) {
    case 'vacation':
      return [
        buildDateFact('startDate'),
        buildDateFact('endDate'),
        [t('vacation.workingDays'), payload.days],
        buildTextFact('reason'),
      ];
    case 'overtime':
      return [
        buildDateFact('date'),
        buildTextFact('hours'),
        buildTextFact('siteCode'),
        buildTextFact('reason'),
      ];
    case 'travel':
      return [
        [t('travel.routeLabel'), describeRoute(payload)],
        buildDateFact('departDate'),
        buildDateFact('returnDate'),
        [
          t('fields.advanceAmount'),
          payload.advanceAmount > 0 && formatMoney(payload.advanceAmount, currency),
        ],
        buildTextFact('purpose'),
      ];
    case 'insurance':
      return [
        [t('fields.action'), payload.action && t(`insurance.actions.${payload.action}`)],
        [
          t('insurance.for'),
          joinNames(dependents.map(({ fullName }) => fullName)) || owner.fullName,
        ],
        buildTextFact('note'),
      ];
    default:
      return [buildTextFact('siteCode'), buildDateFact('effectiveDate'), buildTextFact('reason')];
  }
}
