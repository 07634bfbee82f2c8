import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { useNewRecordId } from '../../hooks/useNewRecordId';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { useCreateAdjustmentMutation } from '../../hooks/vacation';
import { showSuccessToast } from '../../store/toastStore';
import { buildDecimalSchema, requiredTextSchema } from '../../utils/fieldSchemas';
import { DAY_STEP } from '../../utils/limits';
import { buildOptions } from '../../utils/options';
import { getFirstName } from '../../utils/text';
import { ChoiceField } from '../forms/ChoiceField';
import { FormSheet } from '../forms/FormSheet';
import { DecimalField, TextField } from '../forms/TextField';

const MAX_ADJUSTMENT_DAYS = 1000;

// The sign is a choice of its own, because a phone's decimal keypad may have no minus key.
const schema = object({
  days: buildDecimalSchema({ min: DAY_STEP, max: MAX_ADJUSTMENT_DAYS, step: DAY_STEP }),
  reason: requiredTextSchema,
});

export function AdjustmentSheet({ user, onClose }) {
  const { t } = useTranslation();
  const createAdjustment = useCreateAdjustmentMutation();
  const id = useNewRecordId();
  const form = useValidatedForm(schema, { direction: 'add', days: '', reason: '' });

  async function saveAdjustment({ direction, days, reason }) {
    await createAdjustment({
      id,
      userId: user.id,
      days: direction === 'add' ? days : -days,
      reason,
    });
    showSuccessToast(t('vacation.adjusted'));
  }

  return (
    <FormSheet
      form={form}
      title={t('vacation.adjust')}
      message={t('vacation.adjustMessage', { name: getFirstName(user.fullName) })}
      submitButton={{ label: t('common.save') }}
      onSubmit={saveAdjustment}
      onClose={onClose}
    >
      <ChoiceField
        name="direction"
        options={buildOptions(['add', 'deduct'], 'vacation.directions')}
      />
      <DecimalField name="days" label={t('fields.days')} />
      <TextField name="reason" label={t('fields.reason')} enterKeyHint="done" />
    </FormSheet>
  );
}
