import { useEffect } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../../hooks/account';
import { useDashboardQuery } from '../../../hooks/dashboard';
import { useHolidaysQuery } from '../../../hooks/holidays';
import { LEAVE_TYPE_ICONS } from '../../../theme/appearances';
import { countDaysBetween, countVacationDays } from '../../../utils/calendar';
import { getWeekdayName } from '../../../utils/dateFormat';
import { MAX_DATE_RANGE_DAYS } from '../../../utils/limits';
import { sumDecimals } from '../../../utils/numbers';
import { joinNames } from '../../../utils/text';
import { ChoiceField } from '../../forms/ChoiceField';
import { DateRangeField } from '../../forms/DateField';
import { SwitchField } from '../../forms/SwitchField';
import { TextField } from '../../forms/TextField';
import { LimitStrip } from '../LimitStrip';

function useDayCount() {
  const { t } = useTranslation();
  const { weekendDays } = useAccount().contractor;
  const [startDate, endDate, halfDay] = useWatch({ name: ['startDate', 'endDate', 'halfDay'] });
  const { data: allHolidays = [] } = useHolidaysQuery();

  const holidays = allHolidays.filter(({ date }) => date >= startDate && date <= endDate);
  const skippedNames = new Set([
    ...weekendDays.map(getWeekdayName),
    ...holidays.map(({ name }) => name),
  ]);
  const caption =
    skippedNames.size > 0 && t('vacation.notCounted', { names: joinNames([...skippedNames]) });

  if (!startDate || !endDate) return { days: null, caption };
  if (countDaysBetween(startDate, endDate) >= MAX_DATE_RANGE_DAYS) {
    return { days: null, caption: t('errors.date_range_too_long', { max: MAX_DATE_RANGE_DAYS }) };
  }
  const holidayDates = holidays.map(({ date }) => date);
  return {
    days: countVacationDays({ startDate, endDate, halfDay, weekendDays, holidayDates }),
    caption,
  };
}

function DayCountStrip() {
  const { t } = useTranslation();
  const { days, caption } = useDayCount();
  const isAnnual = useWatch({ name: 'leaveType' }) === 'annual';
  const balance = useDashboardQuery('employee').data?.balance;

  return (
    <LimitStrip
      title={
        days === null ? t('vacation.chooseDates') : t('vacation.workingDayCount', { count: days })
      }
      caption={caption}
      remainder={isAnnual && balance ? sumDecimals([balance.available, -days]) : undefined}
      remainderLabel={t(days === null ? 'requests.available' : 'requests.leftAfter')}
    />
  );
}

function HalfDayField() {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const [startDate, endDate, halfDay] = useWatch({ name: ['startDate', 'endDate', 'halfDay'] });
  const isSingleDay = startDate !== null && startDate === endDate;

  useEffect(() => {
    if (halfDay && !isSingleDay) setValue('halfDay', false);
  }, [halfDay, isSingleDay, setValue]);

  return isSingleDay && <SwitchField name="halfDay" label={t('vacation.halfDay')} />;
}

export function VacationFields() {
  const { t } = useTranslation();
  const { clearErrors } = useFormContext();
  const leaveTypeOptions = Object.entries(LEAVE_TYPE_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`leaveTypes.${value}`),
  }));

  return (
    <>
      <ChoiceField
        name="leaveType"
        label={t('fields.leaveType')}
        options={leaveTypeOptions}
        onPicked={() => clearErrors()}
      />
      <DateRangeField startName="startDate" endName="endDate" />
      <HalfDayField />
      <DayCountStrip />
      <TextField name="reason" label={t('fields.reason')} multiline isOptional />
    </>
  );
}
