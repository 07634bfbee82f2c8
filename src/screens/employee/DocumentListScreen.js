import { useTranslation } from 'react-i18next';

import { RowDeleteButton } from '../../components/common/DeleteButton';
import { Screen } from '../../components/common/Screen';
import { DocumentList } from '../../components/documents/DocumentList';
import { DocumentRow } from '../../components/documents/DocumentRow';
import { StandaloneUploader } from '../../components/documents/FileUploader';
import { useDeleteDocumentMutation, useDocumentsQuery } from '../../hooks/documents';
import { useOwner } from '../../hooks/useOwner';

export function DocumentListScreen() {
  const { t } = useTranslation();
  const { userId, isOwn, buildTitle } = useOwner();
  const query = useDocumentsQuery(userId);
  const deleteDocument = useDeleteDocumentMutation();

  return (
    <Screen
      title={buildTitle(t('documents.title', { context: isOwn ? 'own' : undefined }))}
      query={query}
    >
      <DocumentList
        query={query}
        header={isOwn && <StandaloneUploader defaultDocType={null} />}
        renderRow={(document) => (
          <DocumentRow
            document={document}
            action={
              (isOwn || document.allowedActions.includes('delete')) && (
                <RowDeleteButton
                  name={document.fileName}
                  onDelete={() => deleteDocument(document.id)}
                />
              )
            }
          />
        )}
        emptyMessage={isOwn && t('documents.emptyMessage')}
      />
    </Screen>
  );
}
