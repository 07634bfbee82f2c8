/** Arithmetic on `YYYY-MM-DD` strings. Weekday indexes count from 0 = Sunday. */
import moment from 'moment';

export const DAYS_PER_WEEK = 7;
export const WEEKDAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];

const DATE_FORMAT = 'YYYY-MM-DD';
const MONTH_FORMAT = 'YYYY-MM';
const NOON_HOUR = 12;
const HALF_DAY = 0.5;

/** Parses at local noon, which no daylight saving change skips. */
export function parseCalendarDate(date) {
  return moment(date, DATE_FORMAT).hour(NOON_HOUR);
}

export function convertToLocalDate(date) {
  return parseCalendarDate(date).toDate();
}

export function convertFromLocalDate(localDate) {
  return moment(localDate).format(DATE_FORMAT);
}

// Creating an Intl formatter is slow in Hermes, and list rows ask for today's date.
const dateFormatsByTimeZone = {};

export function getToday(timeZone) {
  dateFormatsByTimeZone[timeZone] ??= new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
  });
  return moment(dateFormatsByTimeZone[timeZone].format(new Date()), 'M/D/YYYY').format(DATE_FORMAT);
}

export function addDays(date, dayCount) {
  return parseCalendarDate(date).add(dayCount, 'days').format(DATE_FORMAT);
}

export function countDaysBetween(startDate, endDate) {
  return parseCalendarDate(endDate).diff(parseCalendarDate(startDate), 'days');
}

export function getWeekdayIndex(date) {
  return parseCalendarDate(date).day();
}

export function getWeekStart(date, weekStartDay) {
  return addDays(date, -((getWeekdayIndex(date) - weekStartDay + DAYS_PER_WEEK) % DAYS_PER_WEEK));
}

export function getWeekEnd(weekStart) {
  return addDays(weekStart, DAYS_PER_WEEK - 1);
}

export function listDates(startDate, endDate) {
  const length = Math.max(countDaysBetween(startDate, endDate) + 1, 0);
  return Array.from({ length }, (_, offset) => addDays(startDate, offset));
}

/** The form's preview of the day count that the server computes on submit. */
export function countVacationDays({ startDate, endDate, halfDay, weekendDays, holidayDates }) {
  const workingDates = listDates(startDate, endDate).filter(
    (date) => !weekendDays.includes(getWeekdayIndex(date)) && !holidayDates.includes(date),
  );
  return workingDates.length * (halfDay ? HALF_DAY : 1);
}

export function getMonth(date) {
  return parseCalendarDate(date).format(MONTH_FORMAT);
}

export function addMonths(month, monthCount) {
  return moment(month, MONTH_FORMAT).add(monthCount, 'months').format(MONTH_FORMAT);
}

export function getMonthRange(month) {
  const endDate = moment(month, MONTH_FORMAT).endOf('month').format(DATE_FORMAT);
  return { startDate: `${month}-01`, endDate };
}
