import { useController, useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DayRow } from './DayRow';
import { HoursStepper } from './HoursStepper';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { getWeekdayIndex } from '../../utils/calendar';
import { formatCalendarDate, getWeekdayName } from '../../utils/dateFormat';
import { formatHours } from '../../utils/numbers';
import { buildWeekContent, daySchema } from '../../utils/weekForm';
import { FieldFrame } from '../forms/FieldFrame';
import { FieldPair } from '../forms/FieldPair';
import { FormSheet } from '../forms/FormSheet';
import { SiteField } from '../forms/SiteField';
import { DecimalField, TextField } from '../forms/TextField';

function DaySheet({ day, entry, onSubmit, onClose }) {
  const { t } = useTranslation();
  const form = useValidatedForm(daySchema.omit(['siteCode']), entry);

  return (
    <FormSheet
      form={form}
      title={formatCalendarDate(day.date)}
      submitButton={{ label: t('common.done'), requiresConnection: false }}
      onSubmit={() => onSubmit(form.getValues())}
      onClose={onClose}
    >
      <SiteField name="siteCode" />
      <FieldPair names={['regularHours', 'overtimeReferenceHours']}>
        <DecimalField name="regularHours" label={t('fields.regularHours')} />
        <DecimalField
          name="overtimeReferenceHours"
          label={t('fields.overtimeHours')}
          hint={t('timesheets.approvedHours', { hours: formatHours(day.approvedOvertimeHours) })}
        />
      </FieldPair>
      <TextField name="note" label={t('fields.note')} multiline isOptional />
    </FormSheet>
  );
}

export function EditableDay({ day, index }) {
  const name = `entries.${index}`;
  const { getValues, setValue, clearErrors } = useFormContext();
  const { ref, value: hoursText, onChange } = useController({ name: `${name}.regularHours` }).field;
  const { ref: siteRef } = useController({ name: `${name}.siteCode` }).field;
  const entry = useWatch({ name });
  const errors = useFormState({ name }).errors.entries?.[index] ?? {};
  const daySheet = useDisclosure();

  function applyDetails(editedEntry) {
    setValue(name, editedEntry, { shouldDirty: true });
    clearErrors(name);
    // Most weeks are spent on one site, so the first choice also fills the days that have none.
    getValues('entries').forEach(({ siteCode }, otherIndex) => {
      if (siteCode) return;
      setValue(`entries.${otherIndex}.siteCode`, editedEntry.siteCode, { shouldDirty: true });
      clearErrors(`entries.${otherIndex}.siteCode`);
    });
  }

  function changeHours(text) {
    if (Object.keys(errors).length > 0) clearErrors(name);
    onChange(text);
  }

  return (
    <FieldFrame focusRef={siteRef}>
      <DayRow
        day={day}
        entry={buildWeekContent({ entries: [entry] }).entries[0]}
        error={errors.regularHours ?? errors.overtimeReferenceHours ?? errors.siteCode}
        onPress={daySheet.open}
      >
        <HoursStepper
          dayName={getWeekdayName(getWeekdayIndex(day.date))}
          value={hoursText}
          isInvalid={Boolean(errors.regularHours)}
          inputRef={ref}
          onChange={changeHours}
        />
      </DayRow>
      {daySheet.isOpen && (
        <DaySheet day={day} entry={entry} onSubmit={applyDetails} onClose={daySheet.close} />
      )}
    </FieldFrame>
  );
}
