/** @import * as Schema from './schema' */
import { httpClient } from './httpClient';

/** @returns {Promise<Schema.VacationBalance>} */
export function getVacationBalance(userId) {
  return httpClient.get('/vacation/balance', { userId });
}

/** @returns {Promise<Schema.PageLedgerEntrySummary>} */
export function listLedgerEntries(params) {
  return httpClient.get('/vacation/ledger', params);
}

/**
 * @param {Schema.AdjustmentBody} body
 * @returns {Promise<Schema.LedgerEntrySummary>}
 */
export function createAdjustment(body) {
  return httpClient.post('/vacation/adjustments', body);
}

/** @returns {Promise<Schema.GrantStatus>} */
export function getGrantStatus() {
  return httpClient.get('/vacation/grants');
}

/**
 * @param {Schema.GrantBody} body
 * @returns {Promise<Schema.GrantStatus>}
 */
export function grantEntitlements(body) {
  return httpClient.post('/vacation/grants', body);
}
