/** @import * as Schema from './schema' */
import { httpClient } from './httpClient';

/** @returns {Promise<Schema.PageCandidateDetail>} */
export function listCandidates(params) {
  return httpClient.get('/candidates', params);
}

/** @returns {Promise<Schema.CandidateCounts>} */
export function getCandidateCounts(params) {
  return httpClient.get('/candidates/counts', params);
}

/** @returns {Promise<Schema.CandidateDetail>} */
export function getCandidate(id) {
  return httpClient.get(`/candidates/${id}`);
}

/** @returns {Promise<Schema.CandidateDetail>} */
export function saveCandidate(candidate) {
  return httpClient.save('/candidates', candidate);
}

export function deleteCandidate({ id, version }) {
  return httpClient.delete(`/candidates/${id}`, { version });
}

export function deleteCandidateDocument({ candidateId, documentId }) {
  return httpClient.delete(`/candidates/${candidateId}/documents/${documentId}`);
}
