/** @import * as Schema from './schema' */
import { httpClient } from './httpClient';

/** @returns {Promise<Schema.PageAuditEntrySummary>} */
export function listAuditEntries(params) {
  return httpClient.get('/audit-entries', params);
}
