import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { QueryScreen } from '../../components/common/Screen';
import { ChipField } from '../../components/forms/ChipField';
import { CodePickerField } from '../../components/forms/CodePickerField';
import { FormLayout } from '../../components/forms/FormLayout';
import { SelectField } from '../../components/forms/SelectField';
import { DecimalField, TextField } from '../../components/forms/TextField';
import {
  useContractorOptionsQuery,
  useContractorQuery,
  useUpdateContractorMutation,
} from '../../hooks/contractor';
import { useRecordForm } from '../../hooks/useRecordForm';
import { DAYS_PER_WEEK, WEEKDAY_INDEXES } from '../../utils/calendar';
import { getWeekdayName } from '../../utils/dateFormat';
import { buildDecimalSchema, requiredTextSchema } from '../../utils/fieldSchemas';
import { MAX_HOURS_PER_DAY } from '../../utils/limits';

const schema = object({
  name: requiredTextSchema,
  maxOvertimeHoursPerWeek: buildDecimalSchema({ min: 0, max: MAX_HOURS_PER_DAY * DAYS_PER_WEEK }),
});

function SettingsForm({ contractor: { id, version, isWeekStartLocked, ...settings } }) {
  const { t } = useTranslation();
  const optionsQuery = useContractorOptionsQuery();
  const weekdayOptions = WEEKDAY_INDEXES.map((value) => ({ value, label: getWeekdayName(value) }));
  const layoutProps = useRecordForm({
    schema,
    version,
    defaultValues: {
      ...settings,
      maxOvertimeHoursPerWeek: String(settings.maxOvertimeHoursPerWeek),
    },
    saveRecord: useUpdateContractorMutation(),
  });

  return (
    <FormLayout {...layoutProps}>
      <TextField name="name" label={t('fields.name')} autoCapitalize="words" />
      <SelectField
        name="weekStartDay"
        label={t('fields.weekStartDay')}
        hint={t('settings.weekStartHint')}
        options={weekdayOptions}
        disabled={isWeekStartLocked}
      />
      <ChipField
        name="weekendDays"
        label={t('fields.weekendDays')}
        hint={t('settings.recountHint')}
        options={weekdayOptions}
      />
      <DecimalField name="maxOvertimeHoursPerWeek" label={t('fields.maxOvertimeHoursPerWeek')} />
      <CodePickerField
        name="timeZone"
        label={t('fields.timeZone')}
        query={optionsQuery}
        selectCodes={(options) => options.timeZones}
      />
      <CodePickerField
        name="currency"
        label={t('fields.currency')}
        query={optionsQuery}
        selectCodes={(options) => options.currencies}
      />
    </FormLayout>
  );
}

export function SettingsFormScreen() {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('settings.editTitle')} query={useContractorQuery()}>
      {(contractor) => <SettingsForm contractor={contractor} />}
    </QueryScreen>
  );
}
