/** @import * as Schema from './schema' */
import { httpClient } from './httpClient';

/** @returns {Promise<Schema.PageUserSummary>} */
export function listUsers(params) {
  return httpClient.get('/users', params);
}

/** @returns {Promise<Schema.UserCounts>} */
export function getUserCounts(params) {
  return httpClient.get('/users/counts', params);
}

/** @returns {Promise<Schema.UserDetail>} */
export function getUser(id) {
  return httpClient.get(`/users/${id}`);
}

/** @returns {Promise<Schema.UserOpenItems>} */
export function getUserOpenItems(id) {
  return httpClient.get(`/users/${id}/open-items`);
}

/**
 * @param {Schema.UserInviteBody} body
 * @returns {Promise<Schema.TemporaryPasswordResult>}
 */
export function inviteUser(body) {
  return httpClient.post('/users', body);
}

/** @returns {Promise<Schema.UserDetail>} */
export function editUser({ id, ...body }) {
  return httpClient.put(`/users/${id}`, body);
}

/** @returns {Promise<Schema.UserDetail>} */
export function deactivateUser({ id, ...body }) {
  return httpClient.post(`/users/${id}/deactivate`, body);
}

/** @returns {Promise<Schema.UserDetail>} */
export function reactivateUser({ id, version }) {
  return httpClient.post(`/users/${id}/reactivate`, { version });
}

/** @returns {Promise<Schema.TemporaryPasswordResult>} */
export function resetUserPassword({ id, version }) {
  return httpClient.post(`/users/${id}/reset-password`, { version });
}
