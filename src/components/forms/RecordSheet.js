import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from './FormSheet';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { showSuccessToast } from '../../store/toastStore';

/** Adds a small record, or edits `record` if it has an id. `children` are its fields. */
export function RecordSheet({ schema, record, saveRecord, ...sheetProps }) {
  const { t } = useTranslation();
  const form = useValidatedForm(schema, record);

  async function saveValues(values) {
    await saveRecord({ ...values, version: record.version });
    showSuccessToast(t('common.saved'));
  }

  return (
    <FormSheet
      {...sheetProps}
      form={form}
      submitButton={{ label: t('common.save') }}
      onSubmit={saveValues}
    />
  );
}

/** The record that a RecordSheet edits, kept at its current version in `records`. */
export function useEditedRecord(records) {
  const [openedRecord, setOpenedRecord] = useState(null);
  return [records?.find(({ id }) => id === openedRecord?.id) ?? openedRecord, setOpenedRecord];
}
