import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '../../components/common/Button';
import { Sheet } from '../../components/common/Sheet';
import { colors } from '../../theme/tokens';
import { convertFromLocalDate, convertToLocalDate } from '../../utils/calendar';

function buildDateProps({ value, minimumDate, maximumDate }) {
  return {
    mode: 'date',
    value: convertToLocalDate(value),
    minimumDate: minimumDate ? convertToLocalDate(minimumDate) : undefined,
    maximumDate: maximumDate ? convertToLocalDate(maximumDate) : undefined,
  };
}

function AndroidDatePicker({ startsWithYear, onPick, onClose, ...dates }) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...buildDateProps(dates),
      startOnYearSelection: startsWithYear,
      onValueChange: (_event, date) => onPick(convertFromLocalDate(date)),
      onDismiss: onClose,
      onError: onClose,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

function IosDatePicker({ title, startsWithYear, onPick, onClose, ...dates }) {
  const { t, i18n } = useTranslation();
  const [value, setValue] = useState(dates.value);

  return (
    <Sheet
      title={title}
      onClose={onClose}
      actions={<Button label={t('common.done')} onPress={() => onPick(value)} />}
    >
      <DateTimePicker
        {...buildDateProps({ ...dates, value })}
        display={startsWithYear ? 'spinner' : 'inline'}
        // A Saudi phone may default to the Hijri calendar, and the app's dates are Gregorian.
        locale={`${i18n.language}@calendar=gregorian`}
        themeVariant="light"
        accentColor={colors.primary}
        style={{ alignSelf: 'center' }}
        onValueChange={(_event, date) => setValue(convertFromLocalDate(date))}
      />
    </Sheet>
  );
}

/** Opens when mounted. Every date is a `YYYY-MM-DD` string. */
export const DatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
