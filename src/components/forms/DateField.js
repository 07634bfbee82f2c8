import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldPair } from './FieldPair';
import { PickerField } from './PickerField';
import { useToday } from '../../hooks/account';
import { useDevice } from '../../hooks/useDevice';
import { CalendarIcon } from '../../theme/icons';
import { formatCalendarDate, formatShortDate } from '../../utils/dateFormat';

/** `startsWithYear` suits a date that is years away, such as a birth date. */
export function DateField({ minimumDate, maximumDate, startsWithYear = false, ...fieldProps }) {
  const { DatePicker } = useDevice();
  const today = useToday();

  return (
    <PickerField
      {...fieldProps}
      icon={CalendarIcon}
      formatValue={startsWithYear ? formatShortDate : formatCalendarDate}
      renderPicker={(picker) => (
        <DatePicker
          {...picker}
          value={picker.value ?? minimumDate ?? today}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          startsWithYear={startsWithYear}
        />
      )}
    />
  );
}

/** Two dates side by side. Picking a start after the end moves the end with it. */
export function DateRangeField({ startName, endName }) {
  const { t } = useTranslation();
  const { getValues, setValue, clearErrors } = useFormContext();
  const startDate = useWatch({ name: startName });

  function adjustEndDate(pickedStartDate) {
    const endDate = getValues(endName);
    if (!endDate || endDate < pickedStartDate)
      setValue(endName, pickedStartDate, { shouldDirty: true });
    clearErrors(endName);
  }

  return (
    <FieldPair names={[startName, endName]}>
      <DateField name={startName} label={t(`fields.${startName}`)} onPicked={adjustEndDate} />
      <DateField
        name={endName}
        label={t(`fields.${endName}`)}
        minimumDate={startDate}
        onPicked={() => clearErrors(startName)}
      />
    </FieldPair>
  );
}
