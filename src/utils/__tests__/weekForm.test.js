import { buildWeekFormValues, copyPreviousEntries } from '../weekForm';

const ENTRY = {
  date: '2027-01-17',
  regularHours: 0,
  overtimeReferenceHours: 0,
  siteCode: '',
  note: '',
};

function copyDay(day) {
  const previousEntries = [{ regularHours: 8, siteCode: 'JUB-05' }];
  const previousDays = [{ assignedSiteCode: 'JUB-02' }];
  return copyPreviousEntries([ENTRY], { days: [day], previousDays, previousEntries })[0];
}

test.each([
  ['JUB-02', 'JUB-05'],
  [null, 'JUB-05'],
  ['YAN-01', 'YAN-01'],
])('copying to a day assigned to %s gives the site %s', (assignedSiteCode, expectedSiteCode) => {
  expect(copyDay({ assignedSiteCode }).siteCode).toBe(expectedSiteCode);
});

test('copying skips a holiday', () => {
  expect(copyDay({ holidayName: 'Founding Day' })).toBe(ENTRY);
});

test.each([
  ['draft', '3'],
  ['returned', '0'],
])('a %s week with 3 h of overtime approved later opens with %s', (status, expectedHours) => {
  const week = { timesheet: { status, entries: [ENTRY] }, days: [{ approvedOvertimeHours: 3 }] };

  expect(buildWeekFormValues(week).entries[0].overtimeReferenceHours).toBe(expectedHours);
});
