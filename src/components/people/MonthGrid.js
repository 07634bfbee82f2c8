import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccount, useWeekStart } from '../../hooks/account';
import { UserRoundIcon } from '../../theme/icons';
import { colors, radii, spacing } from '../../theme/tokens';
import {
  DAYS_PER_WEEK,
  getMonth,
  getMonthRange,
  getWeekdayIndex,
  getWeekEnd,
  listDates,
  parseCalendarDate,
} from '../../utils/calendar';
import { formatCalendarDate } from '../../utils/dateFormat';
import { joinParts } from '../../utils/text';
import { AppText, Caption } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

function DayCell({ date, count, isSelected, onPress }) {
  const { t } = useTranslation();
  const isWeekend = useAccount().contractor.weekendDays.includes(getWeekdayIndex(date));
  const dayColor = isWeekend ? colors.textMuted : colors.text;

  return (
    <Touchable
      aria-label={joinParts(formatCalendarDate(date), t('team.awayCount', { count }))}
      aria-selected={isSelected}
      onPress={onPress}
      style={[
        styles.cell,
        styles.day,
        count > 0 && styles.busyDay,
        isSelected && styles.selectedDay,
      ]}
    >
      <AppText
        variant={isWeekend ? 'caption' : 'label'}
        color={isSelected ? colors.textInverse : dayColor}
        maxFontSizeMultiplier={1.4}
      >
        {parseCalendarDate(date).date()}
      </AppText>
      {count > 0 && (
        <View style={styles.count}>
          <Icon
            icon={UserRoundIcon}
            size={spacing.ms}
            color={isSelected ? colors.accentTint : colors.primary}
          />
          <AppText
            variant="tab"
            color={isSelected ? colors.accentTint : colors.primary}
            allowFontScaling={false}
          >
            {count}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

/** A month in the contractor's weeks, with the number of people away on each day. */
export function MonthGrid({ month, selectedDate, getCount, onSelect }) {
  const { t } = useTranslation();
  const { startDate, endDate } = getMonthRange(month);
  const weeks = listDates(useWeekStart(startDate), endDate)
    .filter((_date, index) => index % DAYS_PER_WEEK === 0)
    .map((weekStart) => listDates(weekStart, getWeekEnd(weekStart)));

  function renderDate(date) {
    if (getMonth(date) !== month) return <View key={date} style={styles.cell} />;
    return (
      <DayCell
        key={date}
        date={date}
        count={getCount(date)}
        isSelected={date === selectedDate}
        onPress={() => onSelect(date)}
      />
    );
  }

  return (
    <Card style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {weeks[0].map((date) => (
          <Caption
            key={date}
            variant="tab"
            isCentered
            maxFontSizeMultiplier={1.1}
            style={styles.cell}
          >
            {t(`calendar.narrowWeekdays.${getWeekdayIndex(date)}`)}
          </Caption>
        ))}
      </View>
      {weeks.map((dates) => (
        <View key={dates[0]} style={styles.week}>
          {dates.map(renderDate)}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 2, padding: spacing.sm },
  week: { flexDirection: 'row', gap: 2 },
  cell: { flex: 1 },
  day: { minHeight: 46, alignItems: 'center', paddingTop: spacing.xs, borderRadius: radii.small },
  busyDay: { backgroundColor: colors.primaryTint },
  selectedDay: { backgroundColor: colors.text },
  count: { flexDirection: 'row', alignItems: 'center', gap: 1 },
});
