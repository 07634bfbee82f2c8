import { Blob } from 'node:buffer';
import { randomUUID } from 'node:crypto';

import { Text, TextInput } from 'react-native';

function createMemoryStorage() {
  const values = new Map();
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

function createNetwork() {
  const listeners = new Set();
  let isConnected = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isConnected);
      return () => listeners.delete(listener);
    },
    setOnline(isOnline) {
      isConnected = isOnline;
      listeners.forEach((listener) => listener(isConnected));
    },
  };
}

function TestDatePicker({ value, onPick, ...limits }) {
  return <TextInput aria-label="Date picker" value={value} onChangeText={onPick} {...limits} />;
}

/** An in-memory phone. A picker returns "cancelled" unless the test gives it a result. */
export function createTestDevice({ language = 'en' } = {}) {
  const fileContents = new Map();
  const createPicker = () => jest.fn(async () => ({ status: 'cancelled' }));

  function storeFile({ name, mimeType, bytes }) {
    const uri = `file:///cache/${randomUUID()}`;
    fileContents.set(uri, Buffer.from(bytes));
    return { uri, name, mimeType, sizeBytes: bytes.length };
  }

  return {
    storeFile,
    fileContents,
    tokenStorage: createMemoryStorage(),
    keyValueStorage: createMemoryStorage(),
    network: createNetwork(),
    pickers: {
      pickFromCamera: createPicker(),
      pickFromGallery: createPicker(),
      recoverPhoto: createPicker(),
      pickFile: createPicker(),
    },
    images: { convertToJpeg: async (photo, name) => ({ ...photo, name, mimeType: 'image/jpeg' }) },
    files: {
      appendUploadPart: (formData, { uri, name }) =>
        formData.append('file', new Blob([fileContents.get(uri)]), name),
      saveToCache: async (file) => storeFile(file),
      printToFile: async (html, name) => storeFile({ name, mimeType: 'text/html', bytes: html }),
      shareFile: jest.fn(),
      clearFileCache: async () => fileContents.clear(),
    },
    locale: { getPreferredLanguages: () => [language], applyLayoutDirection: jest.fn() },
    system: {
      createUuid: () => randomUUID(),
      playSuccessHaptic: jest.fn(),
      openSystemSettings: jest.fn(),
      shareText: jest.fn(),
    },
    DatePicker: TestDatePicker,
    PdfViewer: ({ uri }) => <Text>{fileContents.get(uri).toString()}</Text>,
  };
}
