import { createContext, useContext } from 'react';

/**
 * @typedef {object} KeyValueStorage
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 *
 * @typedef {{ uri: string, name: string, mimeType: string, sizeBytes?: number }} LocalFile
 * @typedef {{ status: 'picked', file: LocalFile } | { status: 'cancelled' | 'denied' }} PickResult
 *
 * @typedef {object} Device The native services, which the entry point supplies.
 * @property {KeyValueStorage} tokenStorage
 * @property {KeyValueStorage} keyValueStorage
 * @property {{ subscribe: (listener: (isConnected: boolean) => void) => () => void }} network
 * @property {typeof import('../services/device/pickers')} pickers
 * @property {typeof import('../services/device/images')} images
 * @property {typeof import('../services/device/files')} files
 * @property {typeof import('../services/device/locale')} locale
 * @property {typeof import('../services/device/system')} system
 * @property {typeof import('../services/device/DatePicker').DatePicker} DatePicker
 * @property {typeof import('../services/device/PdfViewer').PdfViewer} PdfViewer
 */

export const DeviceContext = createContext(null);

/** @returns {Device} */
export function useDevice() {
  return useContext(DeviceContext);
}
