/** @import * as Schema from './schema' */
import { httpClient } from './httpClient';

/** @returns {Promise<Schema.PageDelegationSummary>} */
export function listDelegations(params) {
  return httpClient.get('/delegations', params);
}

/** @returns {Promise<Schema.PageUserReference>} */
export function listDelegateOptions(params) {
  return httpClient.get('/delegations/candidates', params);
}

/**
 * @param {Schema.DelegationCreateBody} body
 * @returns {Promise<Schema.DelegationSummary>}
 */
export function createDelegation(body) {
  return httpClient.post('/delegations', body);
}

export function deleteDelegation({ id, version }) {
  return httpClient.delete(`/delegations/${id}`, { version });
}
