import { useTranslation } from 'react-i18next';

import { FilterChips } from '../../components/common/FilterChips';
import { FloatingButton } from '../../components/common/FloatingButton';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { RequestRow } from '../../components/requests/RequestRow';
import { useDashboardQuery } from '../../hooks/dashboard';
import { useQueuedDrafts, useStatusCounts } from '../../hooks/drafts';
import { useRequestsQuery } from '../../hooks/requests';
import { useOwner } from '../../hooks/useOwner';
import { FileTextIcon } from '../../theme/icons';
import { sumDecimals } from '../../utils/numbers';
import { buildStatusOptions } from '../../utils/options';
import { convertDraftToRequest } from '../../utils/requestForm';

const STATUSES = [
  'draft',
  'submitted',
  'returned',
  'approved',
  'rejected',
  'processed',
  'withdrawn',
];

/** Puts the drafts that the list lacks first, and shows the queued payload of those that it has. */
function mergeDrafts(requests, drafts, status) {
  const draftRequests = drafts.map(convertDraftToRequest).reverse();
  const listedRequests = requests.map((request) => {
    const draftRequest = draftRequests.find(({ id }) => id === request.id);
    return draftRequest ? { ...request, payload: draftRequest.payload } : request;
  });
  if (status && status !== 'draft') return listedRequests;
  const isUnlisted = ({ id }) => !requests.some((request) => request.id === id);
  return [...draftRequests.filter(isUnlisted), ...listedRequests];
}

export function RequestListScreen({ route, navigation }) {
  const { t } = useTranslation();
  const status = route.params?.status;
  const { userId, isOwn, buildTitle } = useOwner();
  const query = useRequestsQuery({ userId, status });
  const dashboardQuery = useDashboardQuery('employee');
  const drafts = useQueuedDrafts('request');
  const ownCounts = useStatusCounts(dashboardQuery.data?.statusCounts);
  const counts =
    isOwn && ownCounts ? { ...ownCounts, total: sumDecimals(Object.values(ownCounts)) } : undefined;

  return (
    <Screen title={buildTitle(t('requests.title'))} query={query}>
      <FilterChips
        options={buildStatusOptions(STATUSES, counts)}
        value={status}
        onChange={(value) => navigation.setParams({ status: value })}
      />
      <PagedList
        query={query}
        items={mergeDrafts(query.data ?? [], isOwn ? drafts : [], status)}
        relatedQueries={[dashboardQuery]}
        renderRow={(request) => <RequestRow request={request} />}
        empty={{
          icon: FileTextIcon,
          title: t(isOwn && !status ? 'requests.empty' : 'requests.noMatches'),
          message: status && t('requests.noMatchesMessage'),
        }}
      />
      {isOwn && (
        <FloatingButton
          label={t('requests.new')}
          onPress={() => navigation.navigate('RequestTypePicker')}
        />
      )}
    </Screen>
  );
}
