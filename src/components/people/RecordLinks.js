import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/account';
import {
  CalendarClockIcon,
  FileTextIcon,
  FolderOpenIcon,
  TreePalmIcon,
  UserRoundCheckIcon,
  UsersRoundIcon,
} from '../../theme/icons';
import { RowGroup } from '../common/Card';
import { LinkRow } from '../common/LinkRow';

/** Links to the records of `user`. An employee has tabs for their own requests and timesheets. */
export function RecordLinks({ user }) {
  const { t } = useTranslation();
  const account = useAccount();
  const context = user.id === account.id ? 'own' : undefined;
  const hasTabs = account.role === 'employee';
  const params = { user: { id: user.id, fullName: user.fullName } };

  return (
    <RowGroup>
      {!hasTabs && (
        <LinkRow
          icon={FileTextIcon}
          title={t('requests.title', { context })}
          routeName="RequestList"
          params={params}
        />
      )}
      {!hasTabs && (
        <LinkRow
          icon={CalendarClockIcon}
          title={t('timesheets.title', { context })}
          routeName="TimesheetList"
          params={params}
        />
      )}
      <LinkRow
        icon={TreePalmIcon}
        title={t('vacation.balanceTitle')}
        routeName="VacationBalance"
        params={params}
      />
      <LinkRow
        icon={FolderOpenIcon}
        title={t('documents.title', { context })}
        routeName="DocumentList"
        params={params}
      />
      <LinkRow
        icon={UsersRoundIcon}
        title={t('dependents.title')}
        routeName="DependentList"
        params={params}
      />
      {user.role !== 'employee' && (context || account.role === 'admin') && (
        <LinkRow
          icon={UserRoundCheckIcon}
          title={t('delegations.title')}
          routeName="DelegationList"
          params={params}
        />
      )}
    </RowGroup>
  );
}
