import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption } from '../../components/common/AppText';
import { StatusBadge } from '../../components/common/Badge';
import { Notice } from '../../components/common/Notice';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { SearchBar } from '../../components/common/SearchBar';
import { ProcessSheet } from '../../components/decisions/ProcessSheet';
import { QueueRow } from '../../components/decisions/QueueRow';
import { SelectionBar, SelectionToggle } from '../../components/decisions/Selection';
import { TypeChips } from '../../components/decisions/TypeChips';
import { useBulkResult } from '../../components/decisions/useBulkResult';
import { PersonRow } from '../../components/people/PersonRow';
import { useDashboardQuery } from '../../hooks/dashboard';
import {
  fetchProcessingQueue,
  useProcessingCountsQuery,
  useProcessingQuery,
  useProcessRequestsMutation,
} from '../../hooks/processing';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useSelection } from '../../hooks/useSelection';
import { ClipboardCheckIcon, InboxIcon } from '../../theme/icons';
import { MAX_BULK_ITEM_COUNT } from '../../utils/limits';
import { describeItem, getDisplayStatus } from '../../utils/requestText';
import { joinParts } from '../../utils/text';

function SearchResultRow({ request }) {
  const { t } = useTranslation();
  const { openRequest } = useRecordNavigation();
  return (
    <PersonRow
      user={request.owner}
      subtitle={describeItem(request)}
      hasLongSubtitle
      badge={<StatusBadge status={getDisplayStatus(request)} />}
      onPress={() => openRequest(request)}
    >
      <Caption>
        {joinParts(t('requests.number', { number: request.number }), request.processedRef)}
      </Caption>
    </PersonRow>
  );
}

export function ProcessingScreen({ navigation }) {
  const { t } = useTranslation();
  const [type, setType] = useState();
  const [search, setSearch] = useState('');
  const query = useProcessingQuery(search ? { search } : { type });
  const countsQuery = useProcessingCountsQuery();
  const inboxCount = useDashboardQuery('admin').data?.inboxCount;
  const selection = useSelection(MAX_BULK_ITEM_COUNT);
  const processSheet = useDisclosure();
  const processRequests = useProcessRequestsMutation();
  const { showResults, failureNotice } = useBulkResult(selection, 'processing.processedCount');
  const canSelect = !search && (query.data?.length > 0 || selection.isActive);

  function changeType(nextType) {
    selection.setItems([]);
    setType(nextType);
  }

  async function processSelected({ processedRef }) {
    showResults(await processRequests({ requests: selection.items, processedRef }));
  }

  const inboxNotice = inboxCount > 0 && !search && (
    <Notice
      icon={InboxIcon}
      title={t('processing.toDecide', { count: inboxCount })}
      onPress={() => navigation.navigate('Inbox')}
    />
  );

  return (
    <Screen
      title={t('tabs.Processing')}
      query={query}
      headerAction={canSelect && <SelectionToggle selection={selection} />}
    >
      {!selection.isActive && (
        <SearchBar placeholder={t('processing.searchPlaceholder')} onSearch={setSearch} />
      )}
      {!search && <TypeChips counts={countsQuery.data} value={type} onChange={changeType} />}
      <PagedList
        query={query}
        relatedQueries={[countsQuery]}
        search={search}
        header={failureNotice ?? inboxNotice}
        renderRow={(request) =>
          search ? (
            <SearchResultRow request={request} />
          ) : (
            <QueueRow item={request} selection={selection} />
          )
        }
        empty={{
          icon: ClipboardCheckIcon,
          title: t('processing.emptyTitle'),
          message: t('processing.emptyMessage'),
        }}
      />
      {selection.isActive && (
        <SelectionBar
          selection={selection}
          fetchSelectableItems={() => fetchProcessingQueue(type)}
          label={t('actions.process')}
          onPress={processSheet.open}
        />
      )}
      {processSheet.isOpen && (
        <ProcessSheet
          message={t('selection.count', { count: selection.items.length })}
          onSubmit={processSelected}
          onClose={processSheet.close}
        />
      )}
    </Screen>
  );
}
