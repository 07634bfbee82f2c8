/** Formats dates with the names and patterns of the language file, always in ASCII digits. */
import moment from 'moment';

import { t } from '../i18n';
import { convertFromLocalDate, getWeekEnd, parseCalendarDate } from './calendar';

export function getWeekdayName(weekdayIndex) {
  return t(`calendar.weekdays.${weekdayIndex}`);
}

function getShortWeekdayName(weekdayIndex) {
  return t(`calendar.shortWeekdays.${weekdayIndex}`);
}

function formatDay(day, impliedYear) {
  const pattern = day.year() === impliedYear ? 'calendar.dayMonth' : 'calendar.dayMonthYear';
  const month = t(`calendar.shortMonths.${day.month()}`);
  // Isolating the parts would leave the date without a strong direction of its own.
  const interpolation = { escapeValue: false };
  return t(pattern, { day: day.date(), month, year: day.year(), interpolation });
}

/** "7 Feb", with the year when it is not the current one. */
export function formatShortDate(date) {
  return formatDay(parseCalendarDate(date), moment().year());
}

/** "Sun, 7 Feb" */
export function formatCalendarDate(date) {
  const weekday = getShortWeekdayName(parseCalendarDate(date).day());
  return [weekday, formatShortDate(date)].join(t('common.listSeparator'));
}

/** "24–28 Jan" or "28 Jan – 3 Feb" */
export function formatDateRange(startDate, endDate) {
  if (startDate === endDate) return formatShortDate(startDate);
  const startDay = parseCalendarDate(startDate);
  const endDay = parseCalendarDate(endDate);
  if (startDay.isSame(endDay, 'month')) return `${startDay.date()}–${formatShortDate(endDate)}`;
  return `${formatDay(startDay, endDay.year())} – ${formatShortDate(endDate)}`;
}

export function formatWeek(weekStart) {
  return formatDateRange(weekStart, getWeekEnd(weekStart));
}

/** "February 2027" */
export function formatMonth(month) {
  const firstDay = parseCalendarDate(`${month}-01`);
  return `${t(`calendar.months.${firstDay.month()}`)} ${firstDay.year()}`;
}

/** "Today, 7:52" or "Thu, 7 Jan, 6:40", in the phone's time zone. */
export function formatTimestamp(timestamp) {
  const time = moment(timestamp);
  const day = time.isSame(moment(), 'day')
    ? t('calendar.today')
    : formatCalendarDate(convertFromLocalDate(time));
  return [day, time.format('H:mm')].join(t('common.listSeparator'));
}

/** "8:15" for today, and the full timestamp for any other day. */
export function formatRecentTime(timestamp) {
  const time = moment(timestamp);
  return time.isSame(moment(), 'day') ? time.format('H:mm') : formatTimestamp(timestamp);
}

export function countElapsedDays(timestamp) {
  return moment().diff(timestamp, 'days');
}

/** "5 d ago" */
export function formatElapsedTime(timestamp) {
  for (const unit of ['days', 'hours', 'minutes']) {
    const count = moment().diff(timestamp, unit);
    if (count > 0) return t(`calendar.ago.${unit}`, { count });
  }
  return t('calendar.justNow');
}
