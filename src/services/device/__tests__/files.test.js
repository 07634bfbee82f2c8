import { File } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

import { appendUploadPart, clearFileCache, printToFile, saveToCache, shareFile } from '../files';

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const DOWNLOAD = { name: 'permit.pdf', mimeType: 'application/pdf', bytes: new Uint8Array([1, 2]) };
const LOCAL_FILE = { uri: 'file:///a.pdf', name: 'a.pdf', mimeType: 'application/pdf' };

test('a file name cannot leave the download directory', async () => {
  const { uri } = await saveToCache({ ...DOWNLOAD, name: '../../a#1.pdf' });

  expect(uri).toMatch(/\/Downloads\/[\w-]+\/\.\._\.\._a_1\.pdf$/);
});

test('clearFileCache deletes the downloads', async () => {
  const { uri } = await saveToCache(DOWNLOAD);

  await clearFileCache();

  expect(new File(uri).exists).toBe(false);
});

test('printToFile gives the printed PDF its name', async () => {
  Print.printToFileAsync.mockResolvedValue(await saveToCache(DOWNLOAD));

  const { uri } = await printToFile('<p>Slip</p>', 'passwords');

  expect(uri).toMatch(/\/passwords\.pdf$/);
  expect([...(await new File(uri).bytes())]).toEqual([1, 2]);
});

test("an upload part has the shape that React Native's FormData streams", () => {
  const formData = { append: jest.fn() };

  appendUploadPart(formData, LOCAL_FILE);

  expect(formData.append).toHaveBeenCalledWith('file', {
    uri: 'file:///a.pdf',
    name: 'a.pdf',
    type: 'application/pdf',
  });
});

test('shareFile passes the type to the share sheet', async () => {
  await shareFile(LOCAL_FILE);

  expect(Sharing.shareAsync).toHaveBeenCalledWith('file:///a.pdf', {
    mimeType: 'application/pdf',
    dialogTitle: 'a.pdf',
  });
});
