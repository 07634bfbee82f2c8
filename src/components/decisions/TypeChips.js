import { useTranslation } from 'react-i18next';

import { FilterChips } from '../common/FilterChips';

/** Filters a queue by item type. A type without items has no chip, unless it is selected. */
export function TypeChips({ counts, value, onChange }) {
  const { t } = useTranslation();
  const typeOptions = Object.entries(counts?.byType ?? {})
    .filter(([type, count]) => count > 0 || type === value)
    .map(([type, count]) => ({ value: type, label: t(`itemTypeGroups.${type}`), count }));

  return (
    <FilterChips
      options={[{ value: undefined, label: t('common.all'), count: counts?.total }, ...typeOptions]}
      value={value}
      onChange={onChange}
    />
  );
}
