import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusBadge } from '../../components/common/Badge';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { SearchBar } from '../../components/common/SearchBar';
import { TextButton } from '../../components/common/TextButton';
import { PersonRow } from '../../components/people/PersonRow';
import { useUsersQuery } from '../../hooks/users';
import { CalendarDaysIcon, UsersRoundIcon } from '../../theme/icons';
import { formatEmployeeNumber, joinParts } from '../../utils/text';

export function TeamScreen({ navigation }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const query = useUsersQuery({ search });

  return (
    <Screen
      title={t('tabs.Team')}
      query={query}
      headerAction={
        <TextButton
          label={t('home.shortcuts.TeamCalendar')}
          icon={CalendarDaysIcon}
          onPress={() => navigation.navigate('TeamCalendar')}
        />
      }
    >
      <SearchBar placeholder={t('users.searchPlaceholder')} onSearch={setSearch} />
      <PagedList
        query={query}
        search={search}
        renderRow={(user) => (
          <PersonRow
            user={user}
            subtitle={joinParts(formatEmployeeNumber(user), user.currentSiteCode)}
            badge={user.status !== 'active' && <StatusBadge status={user.status} />}
          />
        )}
        empty={{
          icon: UsersRoundIcon,
          title: t('team.emptyTitle'),
          message: t('team.emptyMessage'),
        }}
      />
    </Screen>
  );
}
