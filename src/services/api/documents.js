/** @import * as Schema from './schema' */
import { downloadBytes, uploadFormData } from './fileTransfer';
import { httpClient } from './httpClient';

/** @returns {Promise<Schema.PageDocumentDetail>} */
export function listDocuments(params) {
  return httpClient.get('/documents', params);
}

/** @returns {Promise<Schema.PageExpiringDocument>} */
export function listExpiringDocuments(params) {
  return httpClient.get('/documents/expiring', params);
}

/** @returns {Promise<Schema.DocumentDetail>} */
export function getDocument(id) {
  return httpClient.get(`/documents/${id}`);
}

/** @returns {Promise<Schema.DocumentDetail>} */
export function uploadDocument(formData, options) {
  return uploadFormData('/documents', formData, options);
}

/** @returns {Promise<Uint8Array>} */
export function downloadDocument(id) {
  return downloadBytes(`/documents/${id}/file`);
}

export function deleteDocument(id) {
  return httpClient.delete(`/documents/${id}`);
}
