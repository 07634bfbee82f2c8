import * as DocumentPicker from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

/** @typedef {import('../../hooks/useDevice').PickResult} PickResult */

const PHOTO_OPTIONS = { mediaTypes: ['images'], quality: 1 };
const PERMISSION_ERROR_CODE = 'ERR_USER_REJECTED_PERMISSIONS';
const IOS_DISMISSAL_MS = 600;

/** iOS returns the result while its picker is still closing, and presents no sheet until then. */
async function waitForDismissal(launchResult) {
  const result = await launchResult;
  if (Platform.OS === 'ios') await new Promise((resolve) => setTimeout(resolve, IOS_DISMISSAL_MS));
  return result;
}

function convertPhotoResult(result) {
  const asset = result?.assets?.[0];
  if (!asset) return { status: 'cancelled' };
  const file = { uri: asset.uri, name: asset.fileName ?? 'photo', mimeType: asset.mimeType };
  return { status: 'picked', file };
}

/** @returns {Promise<PickResult>} */
export async function pickFromCamera() {
  const permission = await ImagePicker.requestCameraPermissionsAsync();
  if (!permission.granted) return { status: 'denied' };
  try {
    return convertPhotoResult(await waitForDismissal(ImagePicker.launchCameraAsync(PHOTO_OPTIONS)));
  } catch (error) {
    // Android 9 and older also ask for storage access when the camera opens.
    if (error.code === PERMISSION_ERROR_CODE) return { status: 'denied' };
    throw error;
  }
}

/**
 * Opens the system photo picker, which needs no permission.
 * @returns {Promise<PickResult>}
 */
export async function pickFromGallery() {
  return convertPhotoResult(
    await waitForDismissal(ImagePicker.launchImageLibraryAsync(PHOTO_OPTIONS)),
  );
}

/**
 * Returns the photo that was taken while Android had destroyed the app's activity.
 * @returns {Promise<PickResult>}
 */
export async function recoverPhoto() {
  return convertPhotoResult(await ImagePicker.getPendingResultAsync());
}

/** @returns {Promise<PickResult>} */
export async function pickFile(mimeTypes) {
  const result = await waitForDismissal(DocumentPicker.getDocumentAsync({ type: mimeTypes }));
  if (result.canceled) return { status: 'cancelled' };
  const { uri, name, mimeType, size } = result.assets[0];
  return {
    status: 'picked',
    file: { uri, name, mimeType: mimeType ?? 'application/octet-stream', sizeBytes: size },
  };
}
