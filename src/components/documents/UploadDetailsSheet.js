import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { useValidatedForm } from '../../hooks/useValidatedForm';
import { UploadIcon } from '../../theme/icons';
import { requiredChoiceSchema } from '../../utils/fieldSchemas';
import { buildOptions } from '../../utils/options';
import { ChipField } from '../forms/ChipField';
import { DateField } from '../forms/DateField';
import { FormSheet } from '../forms/FormSheet';

const DOCUMENT_TYPES = ['passport', 'visa', 'id', 'certificate', 'medical', 'cv', 'other'];
const schema = object({ docType: requiredChoiceSchema });

export function UploadDetailsSheet({ file, defaultDocType = 'other', onSubmit, onClose }) {
  const { t } = useTranslation();
  const form = useValidatedForm(schema, { docType: defaultDocType, expiryDate: null });

  return (
    <FormSheet
      form={form}
      title={t('documents.detailsTitle')}
      message={file.name}
      submitButton={{ label: t('documents.upload'), icon: UploadIcon }}
      onSubmit={onSubmit}
      onClose={onClose}
    >
      <ChipField
        name="docType"
        label={t('fields.docType')}
        options={buildOptions(DOCUMENT_TYPES, 'documentTypes')}
      />
      <DateField
        name="expiryDate"
        label={t('fields.expiryDate')}
        hint={t('documents.expiryHint')}
        startsWithYear
        isOptional
      />
    </FormSheet>
  );
}
