import { useAsyncAction } from './useAsyncAction';
import { useDevice } from './useDevice';

const WORKBOOK_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** An async action that downloads a workbook, names it after its params and opens the share sheet. */
export function useShareWorkbook(baseName, downloadWorkbook) {
  const { files } = useDevice();
  return useAsyncAction(async (params = {}) => {
    const name = `${[baseName, ...Object.values(params)].join('-')}.xlsx`;
    const bytes = await downloadWorkbook(params);
    await files.shareFile(await files.saveToCache({ name, mimeType: WORKBOOK_MIME_TYPE, bytes }));
  });
}
