import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from './account';
import { useAsyncAction } from './useAsyncAction';
import { useDevice } from './useDevice';
import { showErrorToast } from '../store/toastStore';
import { formatShortDate } from '../utils/dateFormat';
import { MAX_FILE_BYTES } from '../utils/limits';

const ACCEPTED_MIME_TYPES = ['application/pdf', 'image/jpeg', 'image/png'];

function findFileErrorCode({ sizeBytes }) {
  if (sizeBytes > MAX_FILE_BYTES) return 'file_too_large';
  if (sizeBytes === 0) return 'empty_file';
  return null;
}

/**
 * Gets a file from the camera, the gallery or the file picker, and passes it to `onPick` if it
 * can be uploaded. Otherwise `errorCode` or `deniedSource` says why not.
 */
export function useFilePicker(onPick) {
  const { t } = useTranslation();
  const { pickers, images } = useDevice();
  const navigation = useNavigation();
  const today = useToday();
  const [failure, setFailure] = useState({});

  const pickersBySource = {
    camera: pickers.pickFromCamera,
    gallery: pickers.pickFromGallery,
    file: () => pickers.pickFile(ACCEPTED_MIME_TYPES),
  };

  async function acceptResult(source, result) {
    if (result.status === 'denied') setFailure({ deniedSource: source });
    if (result.status !== 'picked') return;

    const photoName = `${t('documents.photo')} ${formatShortDate(today)}.jpg`;
    const file =
      source === 'file' ? result.file : await images.convertToJpeg(result.file, photoName);
    const errorCode = findFileErrorCode(file);
    setFailure({ errorCode });
    if (!errorCode) onPick(file);
  }

  const [pickFromSource] = useAsyncAction(async (source) =>
    acceptResult(source, await pickersBySource[source]()),
  );

  const acceptRecoveredPhoto = useEffectEvent((result) => acceptResult('camera', result));
  useEffect(() => {
    if (!navigation.isFocused()) return;
    pickers
      .recoverPhoto()
      .then((result) => acceptRecoveredPhoto(result))
      .catch(showErrorToast);
  }, [navigation, pickers]);

  return { pickFromSource, ...failure };
}
