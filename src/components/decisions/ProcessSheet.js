import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { useValidatedForm } from '../../hooks/useValidatedForm';
import { normalizeDigits } from '../../utils/numbers';
import { FormSheet } from '../forms/FormSheet';
import { TextField } from '../forms/TextField';

const schema = object({ processedRef: string().trim().transform(normalizeDigits) });

export function ProcessSheet({ message, onSubmit, onClose }) {
  const { t } = useTranslation();
  const form = useValidatedForm(schema, { processedRef: '' });

  return (
    <FormSheet
      form={form}
      title={t('decisions.process.title')}
      message={message}
      submitButton={{ label: t('actions.process') }}
      onSubmit={onSubmit}
      onClose={onClose}
    >
      <TextField
        name="processedRef"
        label={t('fields.processedRef')}
        hint={t('decisions.process.referenceHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        isOptional
      />
    </FormSheet>
  );
}
