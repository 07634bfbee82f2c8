import { useTranslation } from 'react-i18next';

import { SearchableOptionSheet } from './OptionSheet';
import { PickerField } from './PickerField';
import { TextField } from './TextField';
import { useSitesQuery } from '../../hooks/sites';
import { joinParts } from '../../utils/text';

function buildSiteOptions(sites) {
  return sites.map(({ code, name, client }) => ({
    value: code,
    label: code,
    description: joinParts(name, client),
  }));
}

/** A searchable picker over the cached site list, or free text while that list is empty. */
export function SiteField({ name }) {
  const { t } = useTranslation();
  const query = useSitesQuery();
  const label = t('fields.siteCode');
  if (!query.data?.length)
    return <TextField name={name} label={label} autoCapitalize="characters" autoCorrect={false} />;

  return (
    <PickerField
      name={name}
      label={label}
      formatValue={(code) => joinParts(code, query.data.find((site) => site.code === code)?.name)}
      renderPicker={(picker) => (
        <SearchableOptionSheet {...picker} query={query} buildOptions={buildSiteOptions} />
      )}
    />
  );
}
