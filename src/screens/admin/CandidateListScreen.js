import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusBadge } from '../../components/common/Badge';
import { FilterChips } from '../../components/common/FilterChips';
import { FloatingButton } from '../../components/common/FloatingButton';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { SearchBar } from '../../components/common/SearchBar';
import { PersonRow } from '../../components/people/PersonRow';
import { useCandidateCountsQuery, useCandidatesQuery } from '../../hooks/candidates';
import { BriefcaseBusinessIcon } from '../../theme/icons';
import { convertFromLocalDate } from '../../utils/calendar';
import { CANDIDATE_STAGES } from '../../utils/candidateForm';
import { formatShortDate } from '../../utils/dateFormat';
import { buildStatusOptions } from '../../utils/options';
import { joinParts } from '../../utils/text';

export function CandidateListScreen({ navigation }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [stage, setStage] = useState();
  const query = useCandidatesQuery({ search, stage });
  const countsQuery = useCandidateCountsQuery(search);

  return (
    <Screen title={t('tabs.Recruitment')} query={query}>
      <SearchBar placeholder={t('candidates.searchPlaceholder')} onSearch={setSearch} />
      <FilterChips
        options={buildStatusOptions(CANDIDATE_STAGES, countsQuery.data)}
        value={stage}
        onChange={setStage}
      />
      <PagedList
        query={query}
        relatedQueries={[countsQuery]}
        search={search}
        renderRow={(candidate) => (
          <PersonRow
            user={candidate}
            subtitle={joinParts(
              formatShortDate(convertFromLocalDate(candidate.createdAt)),
              t('candidates.fileCount', { count: candidate.documents.length }),
            )}
            badge={<StatusBadge status={candidate.stage} />}
            onPress={() => navigation.navigate('CandidateDetail', { candidateId: candidate.id })}
          />
        )}
        empty={{
          icon: BriefcaseBusinessIcon,
          title: t('candidates.emptyTitle'),
          message: t('candidates.emptyMessage'),
        }}
      />
      <FloatingButton
        label={t('candidates.add')}
        onPress={() => navigation.navigate('CandidateForm', {})}
      />
    </Screen>
  );
}
