import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsNarrow } from '../../hooks/useTextWidth';
import { colors, spacing, tones } from '../../theme/tokens';
import { getWeekdayIndex, parseCalendarDate } from '../../utils/calendar';
import { formatHours } from '../../utils/numbers';
import { joinParts } from '../../utils/text';
import { AppText, Caption, ToneLabel } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { InlineError } from '../forms/FieldFrame';

function getDayOffName({ leave, holidayName, isWeekend }, t) {
  if (leave)
    return joinParts(t(`leaveNames.${leave.type}`), leave.halfDay && t('vacation.halfDay'));
  return holidayName ?? (isWeekend ? t('timesheets.weekend') : null);
}

function OvertimeLabel({ hours, approvedHours }) {
  const { t } = useTranslation();
  if (hours === approvedHours) {
    return (
      hours > 0 && (
        <ToneLabel tone="primary">
          {t('timesheets.dayOvertime', { hours: formatHours(hours) })}
        </ToneLabel>
      )
    );
  }
  return (
    <ToneLabel tone="warning">
      {t('timesheets.dayOvertimeDiffers', {
        hours: formatHours(hours),
        approved: formatHours(approvedHours),
      })}
    </ToneLabel>
  );
}

function DayDetails({ day, entry, isEditable }) {
  const { t } = useTranslation();
  const context = useIsNarrow() ? 'short' : undefined;
  const dayOffName = getDayOffName(day, t);
  const showsSite = !dayOffName || entry.regularHours > 0 || entry.overtimeReferenceHours > 0;
  const hasDetails =
    dayOffName || entry.note || entry.overtimeReferenceHours > 0 || day.approvedOvertimeHours > 0;

  return (
    <View style={styles.details}>
      {showsSite && (
        <AppText variant="bodyStrong" color={entry.siteCode ? colors.text : colors.textMuted}>
          {entry.siteCode || t(isEditable ? 'timesheets.chooseSite' : 'timesheets.noSite')}
        </AppText>
      )}
      {dayOffName && (
        <Caption color={day.leave ? tones.complete.text : colors.textMuted}>{dayOffName}</Caption>
      )}
      <OvertimeLabel
        hours={entry.overtimeReferenceHours}
        approvedHours={day.approvedOvertimeHours}
      />
      {(entry.note !== '' || (isEditable && !hasDetails)) && (
        <AppText variant="footnote" color={colors.textMuted}>
          {entry.note || t('timesheets.addDetails', { context })}
        </AppText>
      )}
    </View>
  );
}

/** One day of a week. `children` shows or edits its regular hours. */
export function DayRow({ day, entry, error, onPress, children }) {
  const { t } = useTranslation();
  const Container = onPress ? Touchable : View;
  const { fontScale } = useWindowDimensions();
  const isDayOff = day.isWeekend || day.holidayName || day.leave;

  return (
    <View style={[styles.day, isDayOff && styles.dayOff]}>
      <View style={styles.row}>
        <Container
          accessible
          onPress={onPress}
          style={[styles.summary, { flexBasis: 120 * fontScale }]}
        >
          <View style={{ minWidth: 36 * fontScale }}>
            <Caption isCentered>
              {t(`calendar.narrowWeekdays.${getWeekdayIndex(day.date)}`)}
            </Caption>
            <AppText variant="subtitle" isCentered>
              {parseCalendarDate(day.date).date()}
            </AppText>
          </View>
          <DayDetails day={day} entry={entry} isEditable={Boolean(onPress)} />
        </Container>
        {children}
      </View>
      <InlineError message={error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  day: { gap: spacing.xs, padding: spacing.ms },
  dayOff: { backgroundColor: colors.cardMuted },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  summary: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.ms },
  details: { flex: 1 },
});
