import { isolateText, t } from '../i18n';

/** Joins the non-empty parts with " · ". */
export function joinParts(...parts) {
  return parts.filter(Boolean).map(isolateText).join(' · ');
}

/** "Thursday, Friday and Saturday" */
export function joinNames(names) {
  if (names.length <= 1) return names.join('');
  const first = names.slice(0, -1).join(t('common.listSeparator'));
  return t('common.namePair', { first, last: names.at(-1) });
}

export function getFirstName(fullName) {
  return fullName.trim().split(/\s+/)[0];
}

export function buildInitials(fullName) {
  const letters = fullName
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0]);
  const initials = letters.length > 1 ? [letters[0], letters.at(-1)] : letters;
  // The zero-width non-joiner keeps two Arabic initials from forming a word.
  return initials.join('\u200C').toUpperCase();
}

/** Tells whether every word of `search` occurs in one of `texts`, in any letter case. */
export function matchesSearch(search, ...texts) {
  const searchedText = texts.join(' ').toLowerCase();
  return search
    .toLowerCase()
    .split(/\s+/)
    .every((word) => searchedText.includes(word));
}

/** "No. 01042" */
export function formatEmployeeNumber({ employeeNumber }) {
  return t('users.number', { number: employeeNumber });
}
