/** @import * as Schema from './schema' */
import { httpClient } from './httpClient';

/** @returns {Promise<Schema.PageRequestSummary>} */
export function listRequests(params) {
  return httpClient.get('/requests', params);
}

/** @returns {Promise<Schema.RequestDetail>} */
export function getRequest(id) {
  return httpClient.get(`/requests/${id}`);
}

/** @returns {Promise<Schema.RequestFacts>} */
export function getRequestFacts(id) {
  return httpClient.get(`/requests/${id}/facts`);
}

/** @returns {Promise<Schema.RequestLimits>} */
export function getRequestLimits(date) {
  return httpClient.get('/request-limits', { date });
}

/**
 * @param {Schema.RequestCreateBody} body
 * @returns {Promise<Schema.RequestDetail>}
 */
export function createRequest(body) {
  return httpClient.post('/requests', body);
}

/** @returns {Promise<Schema.RequestDetail>} */
export function updateRequest({ id, ...body }) {
  return httpClient.put(`/requests/${id}`, body);
}

export function deleteRequest({ id, version }) {
  return httpClient.delete(`/requests/${id}`, { version });
}

/** @returns {Promise<Schema.RequestDetail>} */
export function postRequestAction({ id, action, ...body }) {
  return httpClient.post(`/requests/${id}/${action}`, body);
}
