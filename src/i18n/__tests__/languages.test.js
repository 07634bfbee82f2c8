import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { i18n } from '..';
import openapi from '../../../server/openapi.json';
import { formatShortDate } from '../../utils/dateFormat';
import { formatDays } from '../../utils/numbers';
import { joinParts } from '../../utils/text';

const SOURCE_DIRECTORY = path.join(__dirname, '../..');
const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
const LANGUAGE_FILE_NAMES = readdirSync(path.join(__dirname, '../languages')).map((name) =>
  path.basename(name, '.json'),
);

function listEntries(group, prefix = '') {
  return Object.entries(group).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

function listKeys(language) {
  return listEntries(i18n.getResourceBundle(language, 'translation')).map(([key]) => key);
}

function listBaseKeys(language) {
  return [
    ...new Set(listKeys(language).map((key) => key.replace(PLURAL_SUFFIX_PATTERN, ''))),
  ].sort();
}

function findMissingKeys(keys, availableKeys = listBaseKeys('en')) {
  return keys.filter((key) => !availableKeys.includes(key));
}

afterEach(() => i18n.changeLanguage('en'));

test.each(LANGUAGE_FILE_NAMES)('%s has exactly the keys of English', (language) => {
  expect(listBaseKeys(language)).toEqual(listBaseKeys('en'));
});

test.each(LANGUAGE_FILE_NAMES)('%s has every plural form of its grammar', (language) => {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const expectedKeys = listKeys('en')
    .filter((key) => key.endsWith('_other'))
    .flatMap((key) => pluralCategories.map((category) => key.replace(/other$/, category)));

  expect(findMissingKeys(expectedKeys, listKeys(language))).toEqual([]);
});

test('the server has a mail file for exactly the languages of the app', () => {
  const mailFileNames = readdirSync(
    path.join(SOURCE_DIRECTORY, '../server/crewdesk/mail/languages'),
  );

  expect(mailFileNames.map((name) => path.basename(name, '.toml'))).toEqual(LANGUAGE_FILE_NAMES);
});

test.each([
  ['ErrorCode', 'errors'],
  ['AdjustmentType', 'vacation.ledgerTitles'],
  ['ApprovalType', 'itemTypeGroups'],
  ['AuditEvent', 'audit.events'],
  ['CandidateStage', 'statuses'],
  ['DocumentType', 'documentTypes'],
  ['ImportColumn', 'imports.columns'],
  ['LeaveType', 'leaveNames'],
  ['RequestStatus', 'statuses'],
  ['RequestType', 'requestTypes'],
  ['TimesheetFlag', 'timesheets.flags'],
])("every value of the server's %s has a sentence", (schemaName, keyPrefix) => {
  const keys = openapi.components.schemas[schemaName].enum.map((value) => `${keyPrefix}.${value}`);

  expect(findMissingKeys(keys)).toEqual([]);
});

test('every key or group of keys that the source names exists', () => {
  const groupNames = Object.keys(i18n.getResourceBundle('en', 'translation')).join('|');
  const keyPattern = new RegExp(`(?<=')(${groupNames})\\.[\\w.]+(?=')`, 'g');
  const keys = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((name) => name.endsWith('.js') && !name.includes('__tests__'))
    .flatMap(
      (name) => readFileSync(path.join(SOURCE_DIRECTORY, name), 'utf8').match(keyPattern) ?? [],
    );

  expect(keys).toContain('common.retry');
  expect(keys.filter((key) => !i18n.exists(key, { count: 2, returnObjects: true }))).toEqual([]);
});

test.each([
  [1, 'يوم واحد'],
  [2, 'يومان'],
  [5, '\u20685\u2069 أيام'],
  [11, '\u206811\u2069 يومًا'],
])('%i days take their Arabic plural form', async (days, expectedText) => {
  await i18n.changeLanguage('ar');

  expect(formatDays(days)).toBe(expectedText);
});

test('a Latin site code is isolated inside an Arabic row', async () => {
  await i18n.changeLanguage('ar');

  expect(joinParts('JUB-02', formatShortDate('2027-02-01'))).toBe(
    '\u2068JUB-02\u2069 · \u20681 فبراير\u2069',
  );
});

test('an Arabic name is isolated inside an English row', () => {
  expect(joinParts('عمران', '7–11 Feb')).toBe('\u2068عمران\u2069 · 7–11 Feb');
});
