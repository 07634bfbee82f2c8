import { create } from 'axios';

export const REQUEST_TIMEOUT_MS = 15_000;

/** The axios instance under httpClient. It knows nothing about sessions. */
export const transport = create({ timeout: REQUEST_TIMEOUT_MS });

export function setApiBaseUrl(apiBaseUrl) {
  transport.defaults.baseURL = apiBaseUrl;
}
