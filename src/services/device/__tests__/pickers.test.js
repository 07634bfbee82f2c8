import * as DocumentPicker from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';

import { pickFromCamera, pickFile, pickFromGallery, recoverPhoto } from '../pickers';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');

const CANCELED_RESULT = { canceled: true, assets: null };
const PHOTO_RESULT = {
  canceled: false,
  assets: [{ uri: 'file:///a.heic', fileName: null, mimeType: 'image/heic' }],
};
const PICKED_PHOTO = {
  status: 'picked',
  file: { uri: 'file:///a.heic', name: 'photo', mimeType: 'image/heic' },
};

test.each([
  [true, PHOTO_RESULT, PICKED_PHOTO],
  [true, CANCELED_RESULT, { status: 'cancelled' }],
  [false, PHOTO_RESULT, { status: 'denied' }],
])('pickFromCamera with granted=%s converts %j', async (granted, result, expectedResult) => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted });
  ImagePicker.launchCameraAsync.mockResolvedValue(result);

  expect(await pickFromCamera()).toEqual(expectedResult);
});

test('pickFromCamera reports refused storage access as denied', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  expect(await pickFromCamera()).toEqual({ status: 'denied' });
});

test('pickFromGallery returns the chosen photo without asking for a permission', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(PHOTO_RESULT);

  expect(await pickFromGallery()).toEqual(PICKED_PHOTO);
  expect(ImagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

test.each([
  [PHOTO_RESULT, PICKED_PHOTO],
  [null, { status: 'cancelled' }],
  [{ code: 'ERR_CAMERA', message: 'failed' }, { status: 'cancelled' }],
])('recoverPhoto converts %j', async (result, expectedResult) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(result);

  expect(await recoverPhoto()).toEqual(expectedResult);
});

test.each([
  [CANCELED_RESULT, { status: 'cancelled' }],
  [
    { canceled: false, assets: [{ uri: 'file:///b', name: 'b.csv', size: 12 }] },
    {
      status: 'picked',
      file: {
        uri: 'file:///b',
        name: 'b.csv',
        mimeType: 'application/octet-stream',
        sizeBytes: 12,
      },
    },
  ],
])('pickFile converts %j', async (result, expectedResult) => {
  DocumentPicker.getDocumentAsync.mockResolvedValue(result);

  expect(await pickFile(['*/*'])).toEqual(expectedResult);
});
