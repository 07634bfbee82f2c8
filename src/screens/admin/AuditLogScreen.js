import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/common/ListRow';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { SearchBar } from '../../components/common/SearchBar';
import { ChangeList } from '../../components/people/ChangeList';
import { useAuditEntriesQuery } from '../../hooks/audit';
import { ScrollTextIcon } from '../../theme/icons';
import { formatTimestamp } from '../../utils/dateFormat';
import { joinParts } from '../../utils/text';

function AuditRow({ entry: { event, subjectName, actor, at, changes } }) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={joinParts(t(`audit.events.${event}`), subjectName)}
      subtitle={joinParts(actor?.fullName ?? t('audit.operator'), formatTimestamp(at))}
    >
      <ChangeList changes={changes} />
    </ListRow>
  );
}

export function AuditLogScreen() {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const query = useAuditEntriesQuery(search);

  return (
    <Screen title={t('audit.title')} query={query}>
      <SearchBar placeholder={t('audit.searchPlaceholder')} onSearch={setSearch} />
      <PagedList
        query={query}
        search={search}
        renderRow={(entry) => <AuditRow entry={entry} />}
        empty={{
          icon: ScrollTextIcon,
          title: t('audit.emptyTitle'),
          message: t('audit.description'),
        }}
      />
    </Screen>
  );
}
