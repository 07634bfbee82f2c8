import { isStaleCode } from '../../utils/errorCodes';

const CODES_BY_STATUS = {
  413: 'file_too_large',
  502: 'service_unavailable',
  503: 'service_unavailable',
  504: 'timeout',
};
const TIMEOUT_ERROR_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

/** A failed call. `status` is null when no response arrived. */
export class HttpError extends Error {
  constructor({ code, message, status = null, params = {}, fields = {} }) {
    super(message);
    this.name = 'HttpError';
    Object.assign(this, { code, status, params, fields });
  }

  /** True when the same call can succeed later. */
  get isTransient() {
    return this.status === null || this.status >= 500;
  }

  /** True when the server responded with a 4xx status. */
  get isClientError() {
    return !this.isTransient;
  }

  get isStale() {
    return isStaleCode(this.code);
  }
}

/** @returns {Partial<import('./schema').ErrorResponse>} */
function readErrorBody({ data, headers, config }) {
  // A proxy responds with HTML or plain text.
  if (!headers['content-type']?.includes('json')) return {};
  return config.responseType === 'arraybuffer' ? JSON.parse(new TextDecoder().decode(data)) : data;
}

export function convertAxiosError({ response, code, message, config }, elapsedMs) {
  if (response?.status >= 400) {
    const { status } = response;
    const defaultCode = CODES_BY_STATUS[status] ?? 'internal_error';
    return new HttpError({ code: defaultCode, message, ...readErrorBody(response), status });
  }
  if (code === 'ERR_CANCELED') return new HttpError({ code: 'cancelled', message });
  // Android reports its own timeout as a plain network error.
  const isTimeout =
    TIMEOUT_ERROR_CODES.includes(code) || (config?.timeout > 0 && elapsedMs >= config.timeout);
  return new HttpError({ code: isTimeout ? 'timeout' : 'network_unreachable', message });
}
