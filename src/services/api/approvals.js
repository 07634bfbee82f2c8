/** @import * as Schema from './schema' */
import { httpClient } from './httpClient';

/** @returns {Promise<Schema.PageApprovalItem>} */
export function listApprovals(params) {
  return httpClient.get('/approvals', params);
}

/** @returns {Promise<Schema.ApprovalCounts>} */
export function getApprovalCounts() {
  return httpClient.get('/approvals/counts');
}

/**
 * @param {Schema.BulkApproveBody} body
 * @returns {Promise<Schema.BulkResult>}
 */
export function approveItems(body) {
  return httpClient.post('/approvals/bulk-approve', body);
}
