import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/common/IconButton';
import { QueryScreen } from '../../components/common/Screen';
import { StateView } from '../../components/common/StateView';
import { ImageViewer } from '../../components/documents/ImageViewer';
import { useDocumentFileQuery } from '../../hooks/documents';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDevice } from '../../hooks/useDevice';
import { CircleAlertIcon, ShareIcon } from '../../theme/icons';

function FileView({ file }) {
  const { t } = useTranslation();
  const { PdfViewer } = useDevice();
  const [hasFailed, setHasFailed] = useState(false);
  const Viewer = file.mimeType === 'application/pdf' ? PdfViewer : ImageViewer;

  if (!hasFailed)
    return <Viewer uri={file.uri} name={file.name} onError={() => setHasFailed(true)} />;
  return (
    <StateView
      icon={CircleAlertIcon}
      tone="neutral"
      title={t('documents.viewerErrorTitle')}
      message={t('documents.viewerErrorMessage')}
      action={{
        label: t('common.retry'),
        variant: 'secondary',
        onPress: () => setHasFailed(false),
      }}
    />
  );
}

export function DocumentViewerScreen({ route }) {
  const { documentId, fileName } = route.params;
  const { t } = useTranslation();
  const query = useDocumentFileQuery(documentId);
  const [shareFile] = useAsyncAction(useDevice().files.shareFile);

  return (
    <QueryScreen
      title={query.data?.name ?? fileName ?? t('documents.viewerTitle')}
      query={query}
      headerAction={
        query.data && (
          <IconButton
            icon={ShareIcon}
            label={t('common.share')}
            onPress={() => shareFile(query.data)}
          />
        )
      }
    >
      {(file) => <FileView file={file} />}
    </QueryScreen>
  );
}
