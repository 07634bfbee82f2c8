import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ToneLabel } from '../../components/common/AppText';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { SearchBar } from '../../components/common/SearchBar';
import { PersonRow } from '../../components/people/PersonRow';
import { useRosterEntriesQuery } from '../../hooks/roster';
import { UsersRoundIcon } from '../../theme/icons';
import { formatShortDate } from '../../utils/dateFormat';
import { formatEmployeeNumber, joinParts } from '../../utils/text';

function RosterRow({ entry, showsSite }) {
  const { t } = useTranslation();
  const { siteCode, assignmentStartDate, leaveEndDate } = entry;
  return (
    <PersonRow
      user={entry}
      subtitle={joinParts(
        formatEmployeeNumber(entry),
        showsSite && siteCode,
        assignmentStartDate && t('roster.since', { date: formatShortDate(assignmentStartDate) }),
      )}
    >
      {leaveEndDate && (
        <ToneLabel tone="warning">
          {t('roster.onLeaveUntil', { date: formatShortDate(leaveEndDate) })}
        </ToneLabel>
      )}
    </PersonRow>
  );
}

export function RosterPeopleScreen({ route }) {
  const { siteCode, state } = route.params;
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const query = useRosterEntriesQuery({ siteCode, state, search });

  return (
    <Screen title={siteCode ? siteCode : t(`roster.states.${state}`)} query={query}>
      <SearchBar placeholder={t('roster.searchPlaceholder')} onSearch={setSearch} />
      <PagedList
        query={query}
        search={search}
        renderRow={(entry) => <RosterRow entry={entry} showsSite={!siteCode} />}
        empty={{ icon: UsersRoundIcon, title: t('roster.nobodyToday') }}
      />
    </Screen>
  );
}
