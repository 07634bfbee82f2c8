import { getLanguageName, LANGUAGES, t } from '../i18n';

/** Builds the options of a picker from values whose labels are at `${keyPrefix}.${value}`. */
export function buildOptions(values, keyPrefix) {
  return values.map((value) => ({ value, label: t(`${keyPrefix}.${value}`) }));
}

/** "All" and one filter chip for each status, with `counts` once they are known. */
export function buildStatusOptions(statuses, counts) {
  return [
    { value: undefined, label: t('common.all'), count: counts?.total },
    ...buildOptions(statuses, 'statuses').map((option) => ({
      ...option,
      count: counts?.[option.value],
    })),
  ];
}

export function buildLanguageOptions() {
  return LANGUAGES.map((value) => ({ value, label: getLanguageName(value) }));
}

export function toggleValue(values, value) {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
