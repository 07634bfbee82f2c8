/** @import * as Schema from './schema' */
import { httpClient } from './httpClient';

/** @returns {Promise<Schema.RosterSummary>} */
export function getRosterSummary() {
  return httpClient.get('/roster/summary');
}

/** @returns {Promise<Schema.PageRosterEntry>} */
export function listRosterEntries(params) {
  return httpClient.get('/roster', params);
}
