import { useTranslation } from 'react-i18next';

import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { QueueRow } from '../../components/decisions/QueueRow';
import { SelectionBar, SelectionToggle } from '../../components/decisions/Selection';
import { TypeChips } from '../../components/decisions/TypeChips';
import { useBulkResult } from '../../components/decisions/useBulkResult';
import {
  fetchUnflaggedApprovals,
  useApprovalCountsQuery,
  useApprovalsQuery,
  useApproveItemsMutation,
} from '../../hooks/approvals';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSelection } from '../../hooks/useSelection';
import { CheckIcon, InboxIcon } from '../../theme/icons';
import { MAX_BULK_ITEM_COUNT } from '../../utils/limits';

export function InboxScreen({ route, navigation }) {
  const { t } = useTranslation();
  const type = route.params?.type;
  const query = useApprovalsQuery(type);
  const countsQuery = useApprovalCountsQuery();
  const selection = useSelection(MAX_BULK_ITEM_COUNT);
  const approveItems = useApproveItemsMutation();
  const { showResults, failureNotice } = useBulkResult(selection, 'inbox.approvedCount');
  const [approveSelected, isApproving] = useAsyncAction(async () =>
    showResults(await approveItems(selection.items)),
  );

  function changeType(nextType) {
    selection.setItems([]);
    navigation.setParams({ type: nextType });
  }

  return (
    <Screen
      title={t('tabs.Inbox')}
      query={query}
      headerAction={
        (query.data?.length > 0 || selection.isActive) && <SelectionToggle selection={selection} />
      }
    >
      <TypeChips counts={countsQuery.data} value={type} onChange={changeType} />
      <PagedList
        query={query}
        relatedQueries={[countsQuery]}
        header={failureNotice}
        renderRow={(item) => <QueueRow item={item} selection={selection} />}
        empty={{ icon: InboxIcon, title: t('inbox.emptyTitle'), message: t('inbox.emptyMessage') }}
      />
      {selection.isActive && (
        <SelectionBar
          selection={selection}
          fetchSelectableItems={() => fetchUnflaggedApprovals(type)}
          hint={t('inbox.flaggedHint')}
          label={t('actions.approve')}
          variant="success"
          icon={CheckIcon}
          isLoading={isApproving}
          onPress={approveSelected}
        />
      )}
    </Screen>
  );
}
