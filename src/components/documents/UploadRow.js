import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FileIcon } from './DocumentRow';
import { useUploadDocumentMutation } from '../../hooks/documents';
import { describeError } from '../../i18n/errorMessages';
import { XIcon } from '../../theme/icons';
import { colors, spacing } from '../../theme/tokens';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { ProgressBar } from '../common/ProgressBar';
import { InlineError } from '../forms/FieldFrame';

/** Uploads one file while it is mounted, with its progress, Retry and a button that cancels. */
export function UploadRow({ upload: { id, file, fields }, onUploaded, onRemove }) {
  const { t } = useTranslation();
  const uploadDocument = useUploadDocumentMutation();
  const [attemptCount, setAttemptCount] = useState(1);
  const [ratio, setRatio] = useState(0);
  const [error, setError] = useState(null);

  const finishUpload = useEffectEvent((document) => onUploaded(document));
  const sendFile = useEffectEvent((signal) =>
    uploadDocument({ file, fields: { id, ...fields }, signal, onProgress: setRatio }),
  );
  useEffect(() => {
    const controller = new AbortController();
    sendFile(controller.signal).then((document) => finishUpload(document), setError);
    return () => controller.abort();
  }, [attemptCount]);

  function retryUpload() {
    setError(null);
    setRatio(0);
    setAttemptCount(attemptCount + 1);
  }

  return (
    <ListRow
      leading={<FileIcon mimeType={file.mimeType} />}
      title={file.name}
      action={
        <IconButton
          icon={XIcon}
          label={t('documents.cancelUpload', { name: file.name })}
          color={colors.textMuted}
          onPress={onRemove}
        />
      }
    >
      {error ? (
        <InlineError message={describeError(error)} />
      ) : (
        <ProgressBar ratio={ratio} label={t('documents.uploading')} />
      )}
      {error?.isTransient && (
        <Button
          label={t('common.retry')}
          variant="secondary"
          isCompact
          requiresConnection
          onPress={retryUpload}
          style={styles.retry}
        />
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({ retry: { alignSelf: 'flex-start', marginTop: spacing.sm } });
