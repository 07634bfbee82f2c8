import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { RowDeleteButton } from '../../components/common/DeleteButton';
import { FloatingButton } from '../../components/common/FloatingButton';
import { ListRow } from '../../components/common/ListRow';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { SearchBar } from '../../components/common/SearchBar';
import { RecordSheet, useEditedRecord } from '../../components/forms/RecordSheet';
import { TextField } from '../../components/forms/TextField';
import { useDeleteSiteMutation, useSaveSiteMutation, useSitesQuery } from '../../hooks/sites';
import { BuildingIcon } from '../../theme/icons';
import { requiredTextSchema } from '../../utils/fieldSchemas';
import { normalizeDigits } from '../../utils/numbers';
import { joinParts, matchesSearch } from '../../utils/text';

const schema = object({
  code: requiredTextSchema.transform(normalizeDigits),
  name: requiredTextSchema,
});

export function SiteListScreen() {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const query = useSitesQuery();
  const saveSite = useSaveSiteMutation();
  const deleteSite = useDeleteSiteMutation();
  const [editedSite, setEditedSite] = useEditedRecord(query.data);

  return (
    <Screen title={t('sites.title')} query={query}>
      <SearchBar placeholder={t('sites.searchPlaceholder')} onSearch={setSearch} />
      <PagedList
        query={query}
        items={query.data?.filter(({ code, name, client }) =>
          matchesSearch(search, code, name, client),
        )}
        search={search}
        renderRow={(site) => (
          <ListRow
            icon={BuildingIcon}
            title={site.name}
            subtitle={joinParts(site.code, site.client)}
            action={<RowDeleteButton name={site.code} onDelete={() => deleteSite(site)} />}
            onPress={() => setEditedSite(site)}
          />
        )}
        empty={{
          icon: BuildingIcon,
          title: t('sites.emptyTitle'),
          message: t('sites.emptyMessage'),
        }}
      />
      <FloatingButton
        label={t('sites.add')}
        onPress={() => setEditedSite({ code: '', name: '', client: '' })}
      />
      {editedSite && (
        <RecordSheet
          title={t(editedSite.id ? 'sites.edit' : 'sites.add')}
          schema={schema}
          record={editedSite}
          saveRecord={saveSite}
          onClose={() => setEditedSite(null)}
        >
          <TextField
            name="code"
            label={t('fields.code')}
            hint={t('sites.codeHint')}
            autoCapitalize="characters"
            autoCorrect={false}
            nextField="name"
          />
          <TextField
            name="name"
            label={t('fields.name')}
            autoCapitalize="words"
            nextField="client"
          />
          <TextField name="client" label={t('fields.client')} autoCapitalize="words" isOptional />
        </RecordSheet>
      )}
    </Screen>
  );
}
