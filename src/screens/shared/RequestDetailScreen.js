import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionBar } from '../../components/common/ActionBar';
import { AppText, Caption } from '../../components/common/AppText';
import { StatusBadge } from '../../components/common/Badge';
import { Button } from '../../components/common/Button';
import { RowGroup } from '../../components/common/Card';
import { FactList } from '../../components/common/FactList';
import { hasVisibleData, QueryView } from '../../components/common/QueryView';
import { QueryScreen } from '../../components/common/Screen';
import { ScrollBody } from '../../components/common/ScrollBody';
import { Section } from '../../components/common/Section';
import { ItemActions } from '../../components/decisions/ItemActions';
import { ReviewComment } from '../../components/decisions/ReviewComment';
import { Timeline } from '../../components/decisions/Timeline';
import { DocumentRow } from '../../components/documents/DocumentRow';
import { OwnerHeader } from '../../components/people/PersonHeader';
import { DecisionFacts } from '../../components/requests/DecisionFacts';
import { useAccount } from '../../hooks/account';
import {
  useRequestActionMutation,
  useRequestFactsQuery,
  useRequestQuery,
} from '../../hooks/requests';
import { PencilIcon } from '../../theme/icons';
import {
  buildRequestHeadline,
  getDisplayStatus,
  getItemTitle,
  listRequestFacts,
} from '../../utils/requestText';

function RequestHeading({ request, siteCode }) {
  const { t } = useTranslation();
  const number = request.number && t('requests.number', { number: request.number });
  if (request.userId !== useAccount().id)
    return <OwnerHeader owner={request.owner} details={[siteCode, number]} />;

  return (
    <View>
      <AppText variant="headline">{buildRequestHeadline(request)}</AppText>
      <Caption>{number}</Caption>
    </View>
  );
}

function RequestContent({ query }) {
  const request = query.data;
  const { id, type, allowedActions } = request;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currency } = useAccount().contractor;
  const postRequestAction = useRequestActionMutation();
  const canDecide = allowedActions.includes('approve');
  const factsQuery = useRequestFactsQuery(id, { enabled: canDecide });

  return (
    <>
      <ScrollBody queries={canDecide ? [query, factsQuery] : [query]}>
        <RequestHeading request={request} siteCode={factsQuery.data?.currentSiteCode} />
        <ReviewComment history={request.history} />
        <FactList
          facts={[
            [t('fields.processedRef'), request.processedRef],
            ...listRequestFacts(request, currency),
          ]}
        />
        {canDecide && (
          <QueryView query={factsQuery}>{(facts) => <DecisionFacts facts={facts} />}</QueryView>
        )}
        {request.documents.length > 0 && (
          <Section title={t('documents.attachments')}>
            <RowGroup>
              {request.documents.map((document) => (
                <DocumentRow key={document.id} document={document} />
              ))}
            </RowGroup>
          </Section>
        )}
        <Timeline history={request.history} />
      </ScrollBody>
      <ItemActions item={request} postAction={postRequestAction} />
      {allowedActions.includes('edit') && (
        <ActionBar worksOffline>
          <Button
            label={t(
              allowedActions.includes('resubmit') ? 'actions.editAndResubmit' : 'common.edit',
            )}
            icon={PencilIcon}
            onPress={() => navigation.navigate('RequestForm', { requestId: id, type })}
          />
        </ActionBar>
      )}
    </>
  );
}

export function RequestDetailScreen({ route }) {
  const { requestId, type = 'request' } = route.params;
  const query = useRequestQuery(requestId);

  return (
    <QueryScreen
      title={getItemTitle(query.data ?? { type })}
      query={query}
      headerAction={hasVisibleData(query) && <StatusBadge status={getDisplayStatus(query.data)} />}
    >
      {() => <RequestContent query={query} />}
    </QueryScreen>
  );
}
