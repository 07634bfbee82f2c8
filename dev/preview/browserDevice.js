import { BrowserDatePicker } from './BrowserDatePicker';
import { files, images, pickers } from './browserFiles';

const DIRECTION_KEY = 'preview:direction';

export const layoutDirection = localStorage.getItem(DIRECTION_KEY) ?? 'ltr';

const storage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

function subscribeToNetwork(listener) {
  const controller = new AbortController();
  const notifyListener = () => listener(navigator.onLine);
  window.addEventListener('online', notifyListener, { signal: controller.signal });
  window.addEventListener('offline', notifyListener, { signal: controller.signal });
  notifyListener();
  return () => controller.abort();
}

async function applyLayoutDirection(direction) {
  if (direction === layoutDirection) return;
  localStorage.setItem(DIRECTION_KEY, direction);
  window.location.reload();
}

function BrowserPdfViewer({ uri }) {
  return <iframe title="PDF" src={uri} style={{ flex: 1, border: 0 }} />;
}

/** @type {import('../../src/hooks/useDevice').Device} */
export const browserDevice = {
  tokenStorage: storage,
  keyValueStorage: storage,
  network: { subscribe: subscribeToNetwork },
  pickers,
  images,
  files,
  locale: {
    getPreferredLanguages: () => navigator.languages.map((tag) => tag.split('-')[0]),
    applyLayoutDirection,
  },
  system: {
    createUuid: () => crypto.randomUUID(),
    playSuccessHaptic: async () => navigator.vibrate?.(10),
    openSystemSettings: async () => window.alert('A phone opens its Settings here.'),
    shareText: (message) => navigator.clipboard.writeText(message),
  },
  DatePicker: BrowserDatePicker,
  PdfViewer: BrowserPdfViewer,
};
