/** @import * as Schema from './schema' */
import { downloadBytes, SPREADSHEET_TIMEOUT_MS } from './fileTransfer';
import { httpClient } from './httpClient';

/** @returns {Promise<Schema.PayrollSummary>} */
export function getPayrollSummary(params) {
  return httpClient.get('/reports/payroll/summary', params);
}

/** @returns {Promise<Uint8Array>} */
export function downloadPayrollReport(params) {
  return downloadBytes('/reports/payroll', { params, timeoutMs: SPREADSHEET_TIMEOUT_MS });
}

/** @returns {Promise<Schema.ClientStatementSummary>} */
export function getClientStatementSummary(params) {
  return httpClient.get('/reports/client-statement/summary', params);
}

/** @returns {Promise<Uint8Array>} */
export function downloadClientStatement(params) {
  return downloadBytes('/reports/client-statement', { params, timeoutMs: SPREADSHEET_TIMEOUT_MS });
}
