/** The values of the Week editor. It holds hours as typed text; the API holds them as numbers. */
import { array, object, string } from 'yup';

import { getWeekdayIndex, getWeekEnd, listDates } from './calendar';
import { buildDecimalSchema, buildMessage } from './fieldSchemas';
import { MAX_HOURS_PER_DAY } from './limits';
import { normalizeDigits, parseDecimal, sumDecimals } from './numbers';

const HOURS_FIELDS = ['regularHours', 'overtimeReferenceHours'];
const hoursSchema = buildDecimalSchema({ min: 0, max: MAX_HOURS_PER_DAY, isRequired: false });

function sumDayHours(entry) {
  return sumDecimals(HOURS_FIELDS.map((name) => entry[name] || 0));
}

export const daySchema = object({
  regularHours: hoursSchema,
  overtimeReferenceHours: hoursSchema.test(
    'daily-total',
    buildMessage('daily_hours_exceeded', { max: MAX_HOURS_PER_DAY }),
    (_hours, { parent }) => sumDayHours(parent) <= MAX_HOURS_PER_DAY,
  ),
  siteCode: string()
    .trim()
    .test(
      'site',
      buildMessage('site_required'),
      (siteCode, { parent }) => siteCode !== '' || sumDayHours(parent) === 0,
    ),
});

export const weekSchema = object({ entries: array(daySchema) });

/** Returns the content exactly as the server stores it, so that sync can compare the two. */
export function buildWeekContent({ entries }) {
  return {
    entries: entries.map((entry) => ({
      date: entry.date,
      regularHours: parseDecimal(entry.regularHours) ?? 0,
      overtimeReferenceHours: parseDecimal(entry.overtimeReferenceHours) ?? 0,
      siteCode: normalizeDigits(entry.siteCode.trim()),
      note: entry.note.trim(),
    })),
  };
}

export function hasHours(values) {
  return buildWeekContent(values).entries.some((entry) => sumDayHours(entry) > 0);
}

function buildBlankEntry({ date }) {
  return {
    date,
    regularHours: 0,
    overtimeReferenceHours: 0,
    siteCode: '',
    note: '',
  };
}

/** Starts from the queued draft or the saved timesheet, and prefills sites and overtime. */
export function buildWeekFormValues({ timesheet, days }, draft) {
  const savedEntries = draft?.content.entries ?? timesheet?.entries ?? days.map(buildBlankEntry);
  // In a returned week, overtime of 0 may be the correction that the approver asked for.
  const isReturned = timesheet?.status === 'returned';
  const entries = savedEntries.map((entry, index) => ({
    ...entry,
    siteCode: entry.siteCode || (days[index].assignedSiteCode ?? ''),
    regularHours: String(entry.regularHours),
    overtimeReferenceHours: String(
      entry.overtimeReferenceHours || (isReturned ? 0 : days[index].approvedOvertimeHours),
    ),
  }));
  const version = draft ? draft.baseVersion : (timesheet?.version ?? null);
  return { entries, base: { version, content: { entries: savedEntries } } };
}

export function listWeekDraftFields({ entries }) {
  return entries.flatMap((_entry, index) => HOURS_FIELDS.map((name) => `entries.${index}.${name}`));
}

/**
 * Copies regular hours and sites only, and skips leave days and holidays. A day whose assignment
 * has changed since last week keeps its new site.
 */
export function copyPreviousEntries(entries, { days, previousDays, previousEntries }) {
  return entries.map((entry, index) => {
    const { leave, holidayName, assignedSiteCode } = days[index];
    if (leave || holidayName) return entry;
    const { regularHours, siteCode: previousSiteCode } = previousEntries[index];
    const isReassigned =
      assignedSiteCode && assignedSiteCode !== previousDays?.[index].assignedSiteCode;
    const siteCode = isReassigned ? assignedSiteCode : previousSiteCode || entry.siteCode;
    return { ...entry, regularHours: String(regularHours), siteCode };
  });
}

/** Stands in for a week that was never loaded, so that it can be started offline. */
export function buildBlankWeek(weekStart, { contractor, currentSiteCode }) {
  const weekEnd = getWeekEnd(weekStart);
  const days = listDates(weekStart, weekEnd).map((date) => ({
    date,
    isWeekend: contractor.weekendDays.includes(getWeekdayIndex(date)),
    holidayName: null,
    leave: null,
    approvedOvertimeHours: 0,
    assignedSiteCode: currentSiteCode,
  }));
  return { weekStart, submittableFrom: weekEnd, timesheet: null, days, previousEntries: [] };
}
