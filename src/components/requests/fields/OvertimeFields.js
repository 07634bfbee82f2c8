import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRequestLimitsQuery } from '../../../hooks/requests';
import { formatWeek } from '../../../utils/dateFormat';
import { parseDecimal, sumDecimals } from '../../../utils/numbers';
import { DateField } from '../../forms/DateField';
import { FieldPair } from '../../forms/FieldPair';
import { SiteField } from '../../forms/SiteField';
import { DecimalField, TextField } from '../../forms/TextField';
import { LimitStrip } from '../LimitStrip';

function WeeklyLimitStrip() {
  const { t } = useTranslation();
  const [date, hoursText] = useWatch({ name: ['date', 'hours'] });
  const week = useRequestLimitsQuery(date).data?.overtime;
  const hours = parseDecimal(hoursText) || 0;
  if (!week) return null;

  return (
    <LimitStrip
      title={t('overtime.used', week)}
      caption={t('overtime.week', { week: formatWeek(week.weekStart) })}
      remainder={sumDecimals([week.available, -hours])}
      remainderLabel={t(hours ? 'requests.leftAfter' : 'requests.available')}
    />
  );
}

export function OvertimeFields() {
  const { t } = useTranslation();
  return (
    <>
      <FieldPair names={['date', 'hours']}>
        <DateField name="date" label={t('fields.date')} />
        <DecimalField
          name="hours"
          label={t('fields.hours')}
          placeholder={t('overtime.hoursPlaceholder')}
        />
      </FieldPair>
      <WeeklyLimitStrip />
      <SiteField name="siteCode" />
      <TextField name="reason" label={t('fields.reason')} multiline isOptional />
    </>
  );
}
