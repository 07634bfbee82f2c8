/** @import * as Schema from './schema' */
import { httpClient } from './httpClient';

/** @returns {Promise<Schema.PageDependentDetail>} */
export function listDependents(params) {
  return httpClient.get('/dependents', params);
}

/** @returns {Promise<Schema.DependentDetail>} */
export function saveDependent(dependent) {
  return httpClient.save('/dependents', dependent);
}

export function deleteDependent({ id, version }) {
  return httpClient.delete(`/dependents/${id}`, { version });
}
