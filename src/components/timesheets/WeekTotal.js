import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatHours, sumDecimals } from '../../utils/numbers';
import { AppText, Caption } from '../common/AppText';

export function WeekTotal({ entries }) {
  const { t } = useTranslation();
  const sumField = (name) => sumDecimals(entries.map((entry) => entry[name] || 0));
  const overtimeHours = sumField('overtimeReferenceHours');

  return (
    <View accessible aria-live="polite">
      <AppText variant="headline">{formatHours(sumField('regularHours'))}</AppText>
      <Caption>
        {overtimeHours > 0
          ? t('timesheets.plusOvertime', { hours: formatHours(overtimeHours) })
          : t('fields.regularHours')}
      </Caption>
    </View>
  );
}
