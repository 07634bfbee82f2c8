/** @import * as Schema from './schema' */
import { httpClient } from './httpClient';

/** @returns {Promise<Schema.PageWeekSummary>} */
export function listWeeks(params) {
  return httpClient.get('/timesheets/weeks', params);
}

/** @returns {Promise<Schema.WeekDetail>} */
export function getWeek(weekStart) {
  return httpClient.get(`/timesheets/weeks/${weekStart}`);
}

/** @returns {Promise<Schema.TimesheetDetail>} */
export function getTimesheet(id) {
  return httpClient.get(`/timesheets/${id}`);
}

/**
 * @param {Schema.TimesheetSaveBody} body
 * @returns {Promise<Schema.TimesheetDetail>}
 */
export function saveTimesheet(body) {
  return httpClient.put('/timesheets', body);
}

/** @returns {Promise<Schema.TimesheetDetail>} */
export function postTimesheetAction({ id, action, ...body }) {
  return httpClient.post(`/timesheets/${id}/${action}`, body);
}
