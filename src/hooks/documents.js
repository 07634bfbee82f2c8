import { useQuery } from '@tanstack/react-query';

import { useDevice } from './useDevice';
import { usePagedQuery } from './usePagedQuery';
import { useResourceMutation } from './useResourceMutation';
import * as documentsApi from '../services/api/documents';

export function useDocumentsQuery(userId) {
  return usePagedQuery(['documents', 'list'], documentsApi.listDocuments, { userId });
}

export function useExpiringDocumentsQuery() {
  return usePagedQuery(['documents', 'expiring'], documentsApi.listExpiringDocuments);
}

/** Downloads a document into the file cache. `data` is the local file. */
export function useDocumentFileQuery(id) {
  const { files } = useDevice();
  return useQuery({
    queryKey: ['files', id],
    queryFn: async () => {
      const [{ fileName, mimeType }, bytes] = await Promise.all([
        documentsApi.getDocument(id),
        documentsApi.downloadDocument(id),
      ]);
      return files.saveToCache({ name: fileName, mimeType, bytes });
    },
    staleTime: 'static',
    meta: { isTemporary: true },
  });
}

export function useUploadDocumentMutation() {
  const { files } = useDevice();
  return useResourceMutation('document', ({ file, fields, signal, onProgress }) => {
    const formData = new FormData();
    for (const [name, value] of Object.entries(fields)) {
      if (value) formData.append(name, String(value));
    }
    files.appendUploadPart(formData, file);
    return documentsApi.uploadDocument(formData, { signal, onProgress });
  });
}

export function useDeleteDocumentMutation() {
  return useResourceMutation('document', documentsApi.deleteDocument);
}
