/** @import * as Schema from './schema' */
import { httpClient } from './httpClient';

/** @returns {Promise<Schema.PersonalDashboard>} */
export function getPersonalDashboard() {
  return httpClient.get('/dashboard');
}

/** @returns {Promise<Schema.ApproverDashboard>} */
export function getApproverDashboard() {
  return httpClient.get('/dashboard/approver');
}

/** @returns {Promise<Schema.AdminDashboard>} */
export function getAdminDashboard() {
  return httpClient.get('/dashboard/admin');
}
