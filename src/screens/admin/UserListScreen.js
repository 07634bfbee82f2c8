import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { StatusBadge } from '../../components/common/Badge';
import { Button } from '../../components/common/Button';
import { FilterChips } from '../../components/common/FilterChips';
import { FloatingButton } from '../../components/common/FloatingButton';
import { IconButton } from '../../components/common/IconButton';
import { Notice } from '../../components/common/Notice';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { SearchBar } from '../../components/common/SearchBar';
import { TextButton } from '../../components/common/TextButton';
import { OptionSheet } from '../../components/forms/OptionSheet';
import { PersonRow } from '../../components/people/PersonRow';
import { useInvitationProgressQuery } from '../../hooks/invitations';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useUserCountsQuery, useUsersQuery } from '../../hooks/users';
import { useIsNarrow } from '../../hooks/useTextWidth';
import {
  ChevronDownIcon,
  MailIcon,
  PrinterIcon,
  UploadIcon,
  UsersRoundIcon,
} from '../../theme/icons';
import { colors } from '../../theme/tokens';
import { buildOptions, buildStatusOptions } from '../../utils/options';
import { joinParts } from '../../utils/text';
import { ROLES, USER_STATUSES } from '../../utils/userForm';

function UnsentInvitationsNotice({ progress }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice
      tone="info"
      icon={MailIcon}
      title={t('invitations.waitingCount', { count: countOpenInvitations(progress) })}
      onPress={() => navigation.navigate('Invitations')}
    />
  );
}

function countOpenInvitations(progress) {
  return progress ? progress.unsent + progress.queued + progress.failed : 0;
}

export function UserListScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { status, role, search = '' } = route.params ?? {};
  const query = useUsersQuery({ search, status, role });
  const countsQuery = useUserCountsQuery({ search, role });
  const { data: progress } = useInvitationProgressQuery();
  const isNarrow = useIsNarrow();
  const roleSheet = useDisclosure();

  function pickRole(nextRole) {
    roleSheet.close();
    navigation.setParams({ role: nextRole || undefined });
  }

  return (
    <Screen
      title={t('tabs.Users')}
      query={query}
      headerAction={
        <>
          <IconButton
            icon={PrinterIcon}
            label={t('invitations.sheetTitle')}
            color={colors.primary}
            onPress={() => navigation.navigate('PasswordSheet')}
          />
          <TextButton
            label={t('imports.action')}
            icon={UploadIcon}
            onPress={() => navigation.navigate('ImportUsers')}
          />
        </>
      }
    >
      <SearchBar
        placeholder={t(isNarrow ? 'common.search' : 'users.searchPlaceholder')}
        search={search}
        onSearch={(text) => navigation.setParams({ search: text })}
      >
        <Button
          label={role ? t(`roles.${role}`) : t('fields.role')}
          variant="secondary"
          icon={ChevronDownIcon}
          isCompact
          onPress={roleSheet.open}
        />
      </SearchBar>
      <FilterChips
        options={buildStatusOptions(USER_STATUSES, countsQuery.data)}
        value={status}
        onChange={(value) => navigation.setParams({ status: value })}
      />
      <PagedList
        query={query}
        relatedQueries={[countsQuery]}
        search={search}
        header={
          countOpenInvitations(progress) > 0 && <UnsentInvitationsNotice progress={progress} />
        }
        renderRow={(user) => (
          <PersonRow
            user={user}
            subtitle={joinParts(t(`roles.${user.role}`), user.employeeNumber)}
            badge={<StatusBadge status={user.status} />}
          />
        )}
        empty={{
          icon: UsersRoundIcon,
          title: t('users.emptyTitle'),
          message: t('users.emptyMessage'),
        }}
      />
      <FloatingButton
        label={t('users.invite')}
        onPress={() => navigation.navigate('InviteUser', {})}
      />
      {roleSheet.isOpen && (
        <OptionSheet
          title={t('fields.role')}
          options={[{ value: '', label: t('users.allRoles') }, ...buildOptions(ROLES, 'roles')]}
          value={role ?? ''}
          onPick={pickRole}
          onClose={roleSheet.close}
        />
      )}
    </Screen>
  );
}
