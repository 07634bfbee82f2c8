import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { ActionBar } from '../../components/common/ActionBar';
import { Button } from '../../components/common/Button';
import { RowDeleteButton } from '../../components/common/DeleteButton';
import { ListRow } from '../../components/common/ListRow';
import { PagedList } from '../../components/common/PagedList';
import { PeriodStepper } from '../../components/common/PeriodStepper';
import { Screen } from '../../components/common/Screen';
import { CodePickerField } from '../../components/forms/CodePickerField';
import { DateField } from '../../components/forms/DateField';
import { FormSheet } from '../../components/forms/FormSheet';
import { RecordSheet, useEditedRecord } from '../../components/forms/RecordSheet';
import { TextField } from '../../components/forms/TextField';
import { useToday } from '../../hooks/account';
import {
  useDeleteHolidayMutation,
  useHolidayCountriesQuery,
  useHolidaysQuery,
  useImportHolidaysMutation,
  useSaveHolidayMutation,
} from '../../hooks/holidays';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { showSuccessToast } from '../../store/toastStore';
import { CalendarDaysIcon, PlusIcon } from '../../theme/icons';
import { parseCalendarDate } from '../../utils/calendar';
import { formatCalendarDate } from '../../utils/dateFormat';
import { requiredTextSchema } from '../../utils/fieldSchemas';

const holidaySchema = object({ date: requiredTextSchema, name: requiredTextSchema });
const countrySchema = object({ countryCode: requiredTextSchema });

function CountrySheet({ year, onClose }) {
  const { t } = useTranslation();
  const importHolidays = useImportHolidaysMutation();
  const form = useValidatedForm(countrySchema, { countryCode: null });

  async function addPublicHolidays({ countryCode }) {
    const { createdCount } = await importHolidays({ countryCode, year });
    showSuccessToast(t('holidays.addedCount', { count: createdCount }));
  }

  return (
    <FormSheet
      form={form}
      title={t('holidays.fillTitle', { year })}
      message={t('holidays.fillMessage')}
      submitButton={{ label: t('holidays.fillConfirm') }}
      onSubmit={addPublicHolidays}
      onClose={onClose}
    >
      <CodePickerField
        name="countryCode"
        label={t('fields.country')}
        query={useHolidayCountriesQuery()}
      />
    </FormSheet>
  );
}

export function HolidayListScreen() {
  const { t } = useTranslation();
  const [year, setYear] = useState(parseCalendarDate(useToday()).year());
  const query = useHolidaysQuery();
  const saveHoliday = useSaveHolidayMutation();
  const deleteHoliday = useDeleteHolidayMutation();
  const [editedHoliday, setEditedHoliday] = useEditedRecord(query.data);
  const countrySheet = useDisclosure();

  return (
    <Screen title={t('holidays.title')} query={query}>
      <PeriodStepper label={String(year)} onStep={(step) => setYear(year + step)} />
      <PagedList
        query={query}
        items={query.data?.filter(({ date }) => parseCalendarDate(date).year() === year)}
        renderRow={(holiday) => (
          <ListRow
            icon={CalendarDaysIcon}
            title={holiday.name}
            subtitle={formatCalendarDate(holiday.date)}
            action={
              <RowDeleteButton
                name={holiday.name}
                message={t('settings.recountHint')}
                onDelete={() => deleteHoliday(holiday)}
              />
            }
            onPress={() => setEditedHoliday(holiday)}
          />
        )}
        empty={{
          icon: CalendarDaysIcon,
          title: t('holidays.emptyTitle', { year }),
          message: t('holidays.emptyMessage'),
        }}
      />
      <ActionBar>
        <Button
          label={t('holidays.fill')}
          variant="secondary"
          requiresConnection
          onPress={countrySheet.open}
        />
        <Button
          label={t('holidays.add')}
          icon={PlusIcon}
          requiresConnection
          onPress={() => setEditedHoliday({ name: '', date: null })}
        />
      </ActionBar>
      {countrySheet.isOpen && <CountrySheet year={year} onClose={countrySheet.close} />}
      {editedHoliday && (
        <RecordSheet
          title={t(editedHoliday.id ? 'holidays.edit' : 'holidays.add')}
          message={t('settings.recountHint')}
          schema={holidaySchema}
          record={editedHoliday}
          saveRecord={saveHoliday}
          onClose={() => setEditedHoliday(null)}
        >
          <TextField name="name" label={t('fields.name')} autoCapitalize="words" />
          <DateField name="date" label={t('fields.date')} />
        </RecordSheet>
      )}
    </Screen>
  );
}
