/** @import * as Schema from './schema' */
import { downloadBytes, SPREADSHEET_TIMEOUT_MS, uploadFormData } from './fileTransfer';

/** @returns {Promise<Schema.ImportResult>} */
export function importUsers(formData, { dryRun }) {
  return uploadFormData('/users/import', formData, {
    params: { dryRun },
    timeoutMs: SPREADSHEET_TIMEOUT_MS,
  });
}

/** @returns {Promise<Uint8Array>} */
export function downloadImportTemplate() {
  return downloadBytes('/users/import/template');
}
