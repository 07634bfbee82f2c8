/** @import * as Schema from './schema' */
import { httpClient } from './httpClient';

/** @returns {Promise<Schema.Account>} */
export function getAccount() {
  return httpClient.get('/account');
}

/**
 * @param {Schema.PreferencesBody} body
 * @returns {Promise<Schema.Account>}
 */
export function updatePreferences(body) {
  return httpClient.put('/account/preferences', body);
}
