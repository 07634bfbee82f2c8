/** @import * as Schema from './schema' */
import { httpClient } from './httpClient';

/** @returns {Promise<Schema.PageHolidaySummary>} */
export function listHolidays(params) {
  return httpClient.get('/holidays', params);
}

/** @returns {Promise<Schema.PageNamedCode>} */
export function listHolidayCountries(params) {
  return httpClient.get('/holidays/countries', params);
}

/** @returns {Promise<Schema.HolidaySummary>} */
export function saveHoliday(holiday) {
  return httpClient.save('/holidays', holiday);
}

/**
 * @param {Schema.HolidayImportBody} body
 * @returns {Promise<Schema.HolidayImportResult>}
 */
export function importHolidays(body) {
  return httpClient.post('/holidays/import', body);
}

export function deleteHoliday({ id, version }) {
  return httpClient.delete(`/holidays/${id}`, { version });
}
