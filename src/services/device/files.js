import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

const DOWNLOAD_DIRECTORY = 'Downloads';
// The cache subdirectories in which this module and Expo's modules leave a user's files.
const USER_FILE_DIRECTORIES = [
  DOWNLOAD_DIRECTORY,
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  'Print',
];
// A file name is limited to 255 bytes, and a character takes up to 4.
const MAX_FILE_NAME_LENGTH = 60;

function sanitizeFileName(fileName) {
  const characters = [...fileName.replace(/[\s/\\:*?"<>|#%[\]{}^`]/g, '_')];
  return characters.slice(-MAX_FILE_NAME_LENGTH).join('');
}

/** Appends `file` as the multipart field `file`, which React Native streams from its URI. */
export function appendUploadPart(formData, file) {
  formData.append('file', { uri: file.uri, name: file.name, type: file.mimeType });
}

/** @returns {Promise<import('../../hooks/useDevice').LocalFile>} */
export async function saveToCache({ name, mimeType, bytes }) {
  const file = new File(Paths.cache, DOWNLOAD_DIRECTORY, randomUUID(), sanitizeFileName(name));
  file.create({ intermediates: true });
  await file.write(bytes);
  return { uri: file.uri, name, mimeType };
}

export function shareFile({ uri, name, mimeType }) {
  return Sharing.shareAsync(uri, { mimeType, dialogTitle: name });
}

/** @returns {Promise<import('../../hooks/useDevice').LocalFile>} */
export async function printToFile(html, name) {
  const { uri } = await Print.printToFileAsync({ html });
  const bytes = await new File(uri).bytes();
  return saveToCache({ name: `${name}.pdf`, mimeType: 'application/pdf', bytes });
}

export async function clearFileCache() {
  for (const directoryName of USER_FILE_DIRECTORIES) {
    const directory = new Directory(Paths.cache, directoryName);
    if (directory.exists) directory.delete();
  }
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
