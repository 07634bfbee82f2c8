/** Describes the field changes of the audit log and of an import preview. */
import { getLanguageName, t } from '../i18n';
import { formatShortDate, getWeekdayName } from './dateFormat';
import { joinNames } from './text';

const FORMATTERS_BY_FIELD = {
  role: (role) => t(`roles.${role}`),
  status: (status) => t(`statuses.${status}`),
  language: getLanguageName,
  requiresOneTimeCode: (isRequired) => t(isRequired ? 'common.on' : 'common.off'),
  weekStartDay: getWeekdayName,
  weekendDays: (indexes) => joinNames(indexes.map(getWeekdayName)) || t('common.none'),
  timeZone: (timeZone) => timeZone.split('/').at(-1).replaceAll('_', ' '),
  date: formatShortDate,
  startDate: formatShortDate,
  endDate: formatShortDate,
};

export function formatFieldValue(field, value) {
  if (value === null || value === '') return t('common.none');
  return (FORMATTERS_BY_FIELD[field] ?? String)(value);
}

/** "from Employee to Approver", or "Employee" when there was no earlier value. */
export function describeChange({ field, before, after }) {
  if (before === null) return formatFieldValue(field, after);
  return t('audit.valueChanged', {
    before: formatFieldValue(field, before),
    after: formatFieldValue(field, after),
  });
}
