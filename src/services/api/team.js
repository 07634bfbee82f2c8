/** @import * as Schema from './schema' */
import { httpClient } from './httpClient';

/** @returns {Promise<Schema.PageAbsence>} */
export function listAbsences(params) {
  return httpClient.get('/team/absences', params);
}

/** @returns {Promise<Schema.PageMissingTimesheet>} */
export function listMissingTimesheets(params) {
  return httpClient.get('/team/missing-timesheets', params);
}
