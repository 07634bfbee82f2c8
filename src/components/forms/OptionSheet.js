import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckIcon, SearchXIcon } from '../../theme/icons';
import { colors } from '../../theme/tokens';
import { matchesSearch } from '../../utils/text';
import { RowGroup } from '../common/Card';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { PagedList } from '../common/PagedList';
import { SearchBar } from '../common/SearchBar';
import { Sheet } from '../common/Sheet';

/** @typedef {{ value: string | number, label: string, description?: string }} Option */

export function OptionRow({ isSelected, ...rowProps }) {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      trailing={isSelected && <Icon icon={CheckIcon} color={colors.primary} />}
    />
  );
}

function renderOptionRow(option, { value, onPick }) {
  return (
    <OptionRow
      key={option.value}
      title={option.label}
      subtitle={option.description}
      isSelected={option.value === value}
      onPress={() => onPick(option.value)}
    />
  );
}

/** Picks one of a few options. */
export function OptionSheet({ title, message, options, onClose, ...selection }) {
  return (
    <Sheet title={title} message={message} onClose={onClose}>
      <RowGroup>{options.map((option) => renderOptionRow(option, selection))}</RowGroup>
    </Sheet>
  );
}

/** Picks one of the many options that `buildOptions` makes of the data of `query`. */
export function SearchableOptionSheet({ title, query, buildOptions, onClose, ...selection }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const options = query.data ? buildOptions(query.data) : [];

  return (
    <Sheet title={title} hasList onClose={onClose}>
      <SearchBar placeholder={t('common.search')} onSearch={setSearch} />
      <PagedList
        query={query}
        items={options.filter((option) => matchesSearch(search, option.label, option.description))}
        getKey={(option) => option.value}
        renderRow={(option) => renderOptionRow(option, selection)}
        search={search}
        empty={{ icon: SearchXIcon, title: t('states.noResultsTitle') }}
      />
    </Sheet>
  );
}
