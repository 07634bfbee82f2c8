import { useTranslation } from 'react-i18next';

import { FactList } from '../../components/common/FactList';
import { Figure, FigureCard } from '../../components/common/Figure';
import { QueryScreen } from '../../components/common/Screen';
import { ScrollBody } from '../../components/common/ScrollBody';
import { TextButton } from '../../components/common/TextButton';
import { PersonHeader } from '../../components/people/PersonHeader';
import { RecordLinks } from '../../components/people/RecordLinks';
import { UserActions } from '../../components/people/UserActions';
import { useUserQuery } from '../../hooks/users';
import { useVacationBalanceQuery } from '../../hooks/vacation';
import { PencilIcon } from '../../theme/icons';
import { formatEmployeeNumber, joinParts } from '../../utils/text';

export function UserDetailScreen({ route, navigation }) {
  const { userId } = route.params;
  const { t } = useTranslation();
  const query = useUserQuery(userId);
  const balanceQuery = useVacationBalanceQuery(userId);
  const canEdit = query.data?.allowedActions.includes('edit');

  return (
    <QueryScreen
      title={t(`roles.${query.data?.role ?? 'employee'}`)}
      query={query}
      headerAction={
        canEdit && (
          <TextButton
            label={t('common.edit')}
            icon={PencilIcon}
            onPress={() => navigation.navigate('EditUser', { userId })}
          />
        )
      }
    >
      {(user) => (
        <>
          <ScrollBody queries={[query, balanceQuery]}>
            <PersonHeader
              name={user.fullName}
              subtitle={joinParts(formatEmployeeNumber(user), user.currentSiteCode)}
              status={user.status}
            />
            {balanceQuery.data && (
              <FigureCard>
                {['available', 'taken', 'pending'].map((name) => (
                  <Figure
                    key={name}
                    value={balanceQuery.data[name]}
                    label={t(`vacation.lines.${name}`)}
                  />
                ))}
              </FigureCard>
            )}
            <FactList
              facts={[
                [t('fields.email'), user.email],
                [t('fields.approver'), user.approver?.fullName ?? t('common.hr')],
                [t('fields.yearlyEntitlement'), user.yearlyEntitlement],
                [
                  t('fields.requiresOneTimeCode'),
                  canEdit && t(user.requiresOneTimeCode ? 'common.on' : 'common.off'),
                ],
              ]}
            />
            <RecordLinks user={user} />
          </ScrollBody>
          <UserActions user={user} />
        </>
      )}
    </QueryScreen>
  );
}
