/** @import * as Schema from './schema' */
import { httpClient } from './httpClient';

/** @returns {Promise<Schema.PageSiteDetail>} */
export function listSites(params) {
  return httpClient.get('/sites', params);
}

/** @returns {Promise<Schema.SiteDetail>} */
export function saveSite(site) {
  return httpClient.save('/sites', site);
}

export function deleteSite({ id, version }) {
  return httpClient.delete(`/sites/${id}`, { version });
}
