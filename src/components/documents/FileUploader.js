import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FileSourceButtons } from './FileSourceButtons';
import { UploadDetailsSheet } from './UploadDetailsSheet';
import { UploadRow } from './UploadRow';
import { useDevice } from '../../hooks/useDevice';
import { showSuccessToast } from '../../store/toastStore';
import { spacing } from '../../theme/tokens';
import { RowGroup } from '../common/Card';
import { LeaveConfirmation } from '../common/LeaveConfirmation';

/**
 * Picks files, asks for their type, and uploads them. The parent holds the running `uploads`.
 * @param {object} props
 * @param {(update: (uploads: object[]) => object[]) => void} props.updateUploads
 * @param {object} [props.fields] Further multipart fields.
 * @param {import('react').ReactNode} [props.children] The rows of the finished uploads.
 */
export function FileUploader({
  uploads,
  updateUploads,
  fields,
  defaultDocType,
  isFull,
  onUploaded,
  children,
}) {
  const { system } = useDevice();
  const [pickedFile, setPickedFile] = useState(null);

  function startUpload(details) {
    const upload = { id: system.createUuid(), file: pickedFile, fields: { ...fields, ...details } };
    updateUploads((currentUploads) => [...currentUploads, upload]);
  }

  function removeUpload({ id }) {
    updateUploads((currentUploads) => currentUploads.filter((upload) => upload.id !== id));
  }

  function finishUpload(upload, document) {
    onUploaded(document);
    removeUpload(upload);
  }

  return (
    <View style={styles.uploader}>
      <RowGroup>
        {children}
        {uploads.map((upload) => (
          <UploadRow
            key={upload.id}
            upload={upload}
            onUploaded={(document) => finishUpload(upload, document)}
            onRemove={() => removeUpload(upload)}
          />
        ))}
      </RowGroup>
      {!isFull && <FileSourceButtons onPick={setPickedFile} />}
      {pickedFile && (
        <UploadDetailsSheet
          file={pickedFile}
          defaultDocType={defaultDocType}
          onSubmit={startUpload}
          onClose={() => setPickedFile(null)}
        />
      )}
    </View>
  );
}

/** A FileUploader outside a form. */
export function StandaloneUploader(props) {
  const { t } = useTranslation();
  const [uploads, setUploads] = useState([]);
  return (
    <>
      <FileUploader
        {...props}
        uploads={uploads}
        updateUploads={setUploads}
        onUploaded={() => showSuccessToast(t('documents.uploaded'))}
      />
      <LeaveConfirmation isGuarding={uploads.length > 0} message={t('documents.leaveMessage')} />
    </>
  );
}

const styles = StyleSheet.create({ uploader: { gap: spacing.sm } });
