import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DocumentList } from './DocumentList';
import { DocumentRow } from './DocumentRow';
import { FileUploader } from './FileUploader';
import { useDocumentsQuery } from '../../hooks/documents';
import { useDisclosure } from '../../hooks/useDisclosure';
import { FolderOpenIcon, PlusIcon, XIcon } from '../../theme/icons';
import { colors, spacing } from '../../theme/tokens';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Sheet } from '../common/Sheet';
import { TextButton } from '../common/TextButton';
import { FieldFrame } from '../forms/FieldFrame';

function StoredDocumentSheet({ excludedIds, onPick, onClose }) {
  const { t } = useTranslation();
  const query = useDocumentsQuery();

  function pickDocument(document) {
    onPick(document);
    onClose();
  }

  return (
    <Sheet title={t('documents.title', { context: 'own' })} hasList onClose={onClose}>
      <DocumentList
        query={query}
        items={query.data?.filter(({ id }) => !excludedIds.includes(id))}
        renderRow={(document) => (
          <DocumentRow
            document={document}
            trailing={<Icon icon={PlusIcon} color={colors.primary} />}
            onPress={() => pickDocument(document)}
          />
        )}
        emptyMessage={t('documents.nothingToAttach')}
      />
    </Sheet>
  );
}

/** Edits two values of the form: the attached `documents` and the running `uploads`. */
export function AttachmentField({ label, maxCount, ...uploaderProps }) {
  const { t } = useTranslation();
  const { getValues, clearErrors } = useFormContext();
  const { value: documents, onChange: setDocuments } = useController({ name: 'documents' }).field;
  const {
    field: { ref, value: uploads, onChange: setUploads },
    fieldState: { error },
  } = useController({ name: 'uploads' });
  const documentSheet = useDisclosure();
  const count = documents.length + uploads.length;
  const isFull = count >= maxCount;

  const attachDocument = (document) => setDocuments([...getValues('documents'), document]);
  const detachDocument = ({ id }) =>
    setDocuments(documents.filter((document) => document.id !== id));

  function updateUploads(update) {
    setUploads(update(getValues('uploads')));
    clearErrors('uploads');
  }

  return (
    <FieldFrame
      label={label}
      labelDetail={
        count > 0 ? t('common.countOfMax', { value: count, max: maxCount }) : t('common.optional')
      }
      error={error}
      focusRef={ref}
    >
      <FileUploader
        {...uploaderProps}
        uploads={uploads}
        updateUploads={updateUploads}
        isFull={isFull}
        onUploaded={attachDocument}
      >
        {documents.map((document) => (
          <DocumentRow
            key={document.id}
            document={document}
            action={
              <IconButton
                icon={XIcon}
                label={t('documents.detach', { name: document.fileName })}
                color={colors.textMuted}
                onPress={() => detachDocument(document)}
              />
            }
          />
        ))}
      </FileUploader>
      {!isFull && (
        <View style={styles.link}>
          <TextButton
            label={t('documents.chooseStored')}
            icon={FolderOpenIcon}
            onPress={documentSheet.open}
          />
        </View>
      )}
      {documentSheet.isOpen && (
        <StoredDocumentSheet
          excludedIds={documents.map(({ id }) => id)}
          onPick={attachDocument}
          onClose={documentSheet.close}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  link: { alignItems: 'flex-start', marginVertical: -spacing.xs },
});
