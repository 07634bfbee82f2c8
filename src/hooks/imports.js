import { useQuery } from '@tanstack/react-query';

import { useDevice } from './useDevice';
import { useResourceMutation } from './useResourceMutation';
import { useShareWorkbook } from './useShareWorkbook';
import { downloadImportTemplate, importUsers } from '../services/api/imports';

function useUploadImportFile({ dryRun }) {
  const { files } = useDevice();
  return function uploadImportFile(file) {
    const formData = new FormData();
    files.appendUploadPart(formData, file);
    return importUsers(formData, { dryRun });
  };
}

export function useImportPreviewQuery(file) {
  const uploadImportFile = useUploadImportFile({ dryRun: true });
  return useQuery({
    queryKey: ['importPreview', file.uri],
    queryFn: () => uploadImportFile(file),
    staleTime: 'static',
    gcTime: 0,
    meta: { isTemporary: true },
  });
}

export function useApplyImportMutation() {
  return useResourceMutation('user', useUploadImportFile({ dryRun: false }));
}

export function useShareImportTemplate() {
  return useShareWorkbook('crewdesk-users', downloadImportTemplate);
}
