/** @import * as Schema from './schema' */
import { httpClient } from './httpClient';

/** @returns {Promise<Schema.ContractorDetail>} */
export function getContractor() {
  return httpClient.get('/contractor');
}

/** @returns {Promise<Schema.ContractorOptions>} */
export function getContractorOptions() {
  return httpClient.get('/contractor/options');
}

/**
 * @param {Schema.ContractorUpdateBody} body
 * @returns {Promise<Schema.ContractorDetail>}
 */
export function updateContractor(body) {
  return httpClient.put('/contractor', body);
}
