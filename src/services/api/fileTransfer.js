import { httpClient } from './httpClient';
import { HttpError } from './HttpError';
import { REQUEST_TIMEOUT_MS } from './transport';

/** The server sends nothing while it reads or builds a large spreadsheet. */
export const SPREADSHEET_TIMEOUT_MS = 120_000;

/** Runs a transfer whose timeout restarts at every progress event. */
async function transferFile({ signal, onProgress, timeoutMs = REQUEST_TIMEOUT_MS, ...config }) {
  const controller = new AbortController();
  const abortTransfer = () => controller.abort();
  let timeoutId;

  function restartTimeout() {
    clearTimeout(timeoutId);
    if (!controller.signal.aborted) timeoutId = setTimeout(abortTransfer, timeoutMs);
  }

  signal?.addEventListener('abort', abortTransfer);
  restartTimeout();
  try {
    return await httpClient.request({
      ...config,
      timeout: 0,
      signal: controller.signal,
      onDownloadProgress: restartTimeout,
      onUploadProgress: (event) => {
        restartTimeout();
        onProgress?.(event.progress ?? 0);
      },
    });
  } catch (error) {
    if (!controller.signal.aborted || signal?.aborted) throw error;
    const message = `transfer made no progress for ${timeoutMs} ms`;
    throw new HttpError({ code: 'timeout', message });
  } finally {
    // axios throttles progress events, so one can still arrive and must not restart the timeout.
    abortTransfer();
    clearTimeout(timeoutId);
  }
}

export function uploadFormData(url, formData, options) {
  const headers = { 'Content-Type': 'multipart/form-data' };
  return transferFile({ method: 'post', url, data: formData, headers, ...options });
}

export async function downloadBytes(url, options) {
  return new Uint8Array(await transferFile({ url, responseType: 'arraybuffer', ...options }));
}
