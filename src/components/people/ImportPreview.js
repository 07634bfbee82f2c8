import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ChangeList } from './ChangeList';
import { PersonRow } from './PersonRow';
import { useApplyImportMutation, useImportPreviewQuery } from '../../hooks/imports';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { describeError } from '../../i18n/errorMessages';
import { showSuccessToast } from '../../store/toastStore';
import { CircleCheckIcon, FileSpreadsheetIcon, TriangleAlertIcon } from '../../theme/icons';
import { joinNames, joinParts } from '../../utils/text';
import { ActionBar } from '../common/ActionBar';
import { Caption } from '../common/AppText';
import { Button } from '../common/Button';
import { RowGroup } from '../common/Card';
import { Figure, FigureGrid } from '../common/Figure';
import { ListRow } from '../common/ListRow';
import { PagedList } from '../common/PagedList';
import { QueryFallback } from '../common/QueryView';
import { StateView } from '../common/StateView';

const ACTION_TONES = { create: 'success', update: 'info', unchanged: 'neutral' };

function CellErrorRow({ error }) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={TriangleAlertIcon}
      tone={error.group === 'errors' ? 'danger' : 'warning'}
      title={joinParts(
        t('imports.row', { row: error.row }),
        error.column && t(`imports.columns.${error.column}`),
      )}
      subtitle={describeError(error)}
    />
  );
}

function ImportedUserRow({ row }) {
  const { t } = useTranslation();
  return (
    <PersonRow
      user={row}
      subtitle={joinParts(t(`roles.${row.role}`), row.employeeNumber, row.email)}
      onPress={undefined}
    >
      {row.action === 'create' && (
        <Caption>
          {joinParts(
            t('vacation.daysAvailable', { count: row.openingBalance ?? row.yearlyEntitlement }),
            row.approverName,
          )}
        </Caption>
      )}
      <ChangeList changes={row.changes} />
    </PersonRow>
  );
}

function listPreviewItems({ errors, warnings, rows }) {
  const groups = {
    errors,
    warnings,
    update: rows.filter((row) => row.action === 'update'),
    create: rows.filter((row) => row.action === 'create'),
  };
  return Object.entries(groups).flatMap(([group, items]) =>
    items.map((item, index) => ({ ...item, group, id: `${group}-${index}` })),
  );
}

function PreviewSummary({ file, preview }) {
  const { t } = useTranslation();
  const counts = {
    create: preview.createdCount,
    update: preview.updatedCount,
    unchanged: preview.unchangedCount,
  };
  return (
    <RowGroup>
      <ListRow
        icon={FileSpreadsheetIcon}
        title={file.name}
        subtitle={
          preview.ignoredColumns.length > 0 &&
          t('imports.ignoredColumns', { names: joinNames(preview.ignoredColumns) })
        }
      />
      <FigureGrid>
        {Object.entries(counts).map(([action, count]) => (
          <Figure
            key={action}
            value={count}
            label={t(`imports.groups.${action}`)}
            tone={ACTION_TONES[action]}
          />
        ))}
      </FigureGrid>
    </RowGroup>
  );
}

/** What importing `file` would change, and the button that applies it. */
export function ImportPreview({ file, onPickAnother }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useImportPreviewQuery(file);
  const applyImport = useApplyImportMutation();
  const preview = query.data;
  const pickAnotherButton = {
    label: t('imports.chooseAnother'),
    variant: 'secondary',
    onPress: onPickAnother,
  };

  const [importFile, isImporting] = useAsyncAction(async () => {
    const { createdCount } = await applyImport(file);
    showSuccessToast(t('imports.imported'));
    if (createdCount > 0) navigation.replace('Invitations');
    else navigation.goBack();
  });

  if (query.error?.isClientError) {
    return (
      <StateView
        icon={FileSpreadsheetIcon}
        tone="danger"
        title={t('imports.unreadableTitle')}
        message={describeError(query.error)}
        action={pickAnotherButton}
      />
    );
  }
  if (!preview) return <QueryFallback query={query} />;

  const hasErrors = preview.errors.length > 0;
  const hasChanges = preview.createdCount + preview.updatedCount > 0;
  return (
    <>
      <PagedList
        query={query}
        items={listPreviewItems(preview)}
        header={<PreviewSummary file={file} preview={preview} />}
        getGroupTitle={({ group }) => t(`imports.groups.${group}`)}
        renderRow={(item) =>
          item.code ? <CellErrorRow error={item} /> : <ImportedUserRow row={item} />
        }
        empty={{
          icon: CircleCheckIcon,
          tone: 'success',
          title: t('imports.noChangesTitle'),
          message: t('imports.noChangesMessage'),
        }}
      />
      <ActionBar hint={hasErrors && t('errors.import_has_errors')}>
        <Button {...pickAnotherButton} />
        {(hasChanges || hasErrors) && (
          <Button
            label={t('imports.action')}
            requiresConnection
            disabled={hasErrors}
            isLoading={isImporting}
            onPress={importFile}
          />
        )}
      </ActionBar>
    </>
  );
}
