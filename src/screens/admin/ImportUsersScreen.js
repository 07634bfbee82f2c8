import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '../../components/common/ActionBar';
import { Button } from '../../components/common/Button';
import { RowGroup } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { ScrollBody } from '../../components/common/ScrollBody';
import { ImportPreview } from '../../components/people/ImportPreview';
import { useShareImportTemplate } from '../../hooks/imports';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDevice } from '../../hooks/useDevice';
import { showErrorToast } from '../../store/toastStore';
import { DownloadIcon, EyeIcon, FileSpreadsheetIcon, MailIcon } from '../../theme/icons';
import { MAX_FILE_BYTES } from '../../utils/limits';

// Android gives a CSV file one of many types, depending on the app that saved it.
const ANY_MIME_TYPE = ['*/*'];
const STEP_ICONS = { fill: FileSpreadsheetIcon, preview: EyeIcon, invite: MailIcon };

export function ImportUsersScreen() {
  const { t } = useTranslation();
  const { pickers } = useDevice();
  const [file, setFile] = useState(null);
  const [shareTemplate, isSharing] = useShareImportTemplate();

  const [pickFile] = useAsyncAction(async () => {
    const result = await pickers.pickFile(ANY_MIME_TYPE);
    if (result.status !== 'picked') return;
    if (result.file.sizeBytes > MAX_FILE_BYTES) showErrorToast({ code: 'file_too_large' });
    else setFile(result.file);
  });

  return (
    <Screen title={t('imports.title')}>
      {file ? (
        <ImportPreview file={file} onPickAnother={pickFile} />
      ) : (
        <>
          <ScrollBody>
            <RowGroup>
              {Object.entries(STEP_ICONS).map(([step, icon]) => (
                <ListRow
                  key={step}
                  icon={icon}
                  title={t(`imports.steps.${step}.title`)}
                  subtitle={t(`imports.steps.${step}.text`)}
                />
              ))}
            </RowGroup>
          </ScrollBody>
          <ActionBar>
            <Button
              label={t('imports.template')}
              variant="secondary"
              icon={DownloadIcon}
              requiresConnection
              isLoading={isSharing}
              onPress={shareTemplate}
            />
            <Button label={t('imports.chooseFile')} requiresConnection onPress={pickFile} />
          </ActionBar>
        </>
      )}
    </Screen>
  );
}
