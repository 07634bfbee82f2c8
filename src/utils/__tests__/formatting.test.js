import { formatDateRange } from '../dateFormat';
import { parseDecimal } from '../numbers';
import { buildPasswordSheetHtml } from '../passwordSheet';

test.each([
  ['2.5', 2.5],
  ['2,5', 2.5],
  ['٢٫٥', 2.5],
  ['۲٫۵', 2.5],
  [' 8 ', 8],
  ['.5', 0.5],
  ['', null],
  ['1,500', NaN],
  ['1e3', NaN],
  ['2.5.1', NaN],
])('parseDecimal(%j) is %s', (text, expectedValue) => {
  expect(parseDecimal(text)).toBe(expectedValue);
});

test.each([
  ['2027-01-24', '2027-01-24', '24 Jan'],
  ['2027-01-24', '2027-01-28', '24–28 Jan'],
  ['2027-01-28', '2027-02-03', '28 Jan – 3 Feb'],
  ['2026-11-29', '2026-12-05', '29 Nov – 5 Dec 2026'],
  ['2026-12-27', '2027-01-02', '27 Dec 2026 – 2 Jan'],
])('the range from %s to %s reads %s', (startDate, endDate, expectedText) => {
  expect(formatDateRange(startDate, endDate)).toBe(expectedText);
});

test('a name on the password sheet stays text', () => {
  const row = {
    fullName: '<b>Ali</b>',
    employeeNumber: '7',
    email: 'a@b.c',
    temporaryPassword: 'x',
    expiresAt: '2027-01-17T09:00:00Z',
  };

  expect(buildPasswordSheetHtml([row])).toContain('&lt;b&gt;Ali&lt;/b&gt; · No. 7');
});
