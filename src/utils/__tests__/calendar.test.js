import workingDayCases from '../../../server/tests/core/working_day_cases.json';
import {
  convertFromLocalDate,
  convertToLocalDate,
  countVacationDays,
  getToday,
  getWeekStart,
} from '../calendar';

test.each(workingDayCases)(
  "matches the server's day count: $name",
  ({ expectedDays, ...vacation }) => {
    expect(countVacationDays(vacation)).toBe(expectedDays);
  },
);

test.each([
  [0, '2027-03-14'],
  [1, '2027-03-15'],
  [2, '2027-03-09'],
  [3, '2027-03-10'],
  [4, '2027-03-11'],
  [5, '2027-03-12'],
  [6, '2027-03-13'],
])(
  'with weekStartDay %i, the week of Monday 15 March starts on %s',
  (weekStartDay, expectedDate) => {
    expect(getWeekStart('2027-03-15', weekStartDay)).toBe(expectedDate);
  },
);

test.each([
  ['America/Toronto', '2027-01-10'],
  ['Asia/Riyadh', '2027-01-11'],
  ['Australia/Brisbane', '2027-01-11'],
])("today is the contractor's date in %s", (timeZone, expectedDate) => {
  jest.setSystemTime(new Date('2027-01-10T21:30:00Z'));

  expect(getToday(timeZone)).toBe(expectedDate);
});

test.each(['2027-03-14', '2027-11-07', '1985-01-01'])(
  '%s passes through a date picker unchanged',
  (date) => {
    expect(convertFromLocalDate(convertToLocalDate(date))).toBe(date);
  },
);
