/** @import * as Schema from './schema' */
import { httpClient } from './httpClient';

/** @returns {Promise<Schema.PageRequestSummary>} */
export function listProcessingQueue(params) {
  return httpClient.get('/processing', params);
}

/** @returns {Promise<Schema.PageRequestSummary>} */
export function searchRequests(params) {
  return httpClient.get('/processing/search', params);
}

/** @returns {Promise<Schema.ProcessingCounts>} */
export function getProcessingCounts() {
  return httpClient.get('/processing/counts');
}

/**
 * @param {Schema.BulkProcessBody} body
 * @returns {Promise<Schema.BulkResult>}
 */
export function processRequests(body) {
  return httpClient.post('/processing/bulk-process', body);
}
