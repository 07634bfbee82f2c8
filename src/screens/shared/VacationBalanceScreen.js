import { useTranslation } from 'react-i18next';

import { ActionBar } from '../../components/common/ActionBar';
import { Button } from '../../components/common/Button';
import { PagedList } from '../../components/common/PagedList';
import { QueryScreen } from '../../components/common/Screen';
import { AdjustmentSheet } from '../../components/vacation/AdjustmentSheet';
import { BalanceCard } from '../../components/vacation/BalanceCard';
import { LedgerRow } from '../../components/vacation/LedgerRow';
import { useIsAdmin } from '../../hooks/account';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useOwner } from '../../hooks/useOwner';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useLedgerQuery, useVacationBalanceQuery } from '../../hooks/vacation';
import { TreePalmIcon } from '../../theme/icons';

export function VacationBalanceScreen() {
  const { t } = useTranslation();
  const { user, userId, isOwn, buildTitle } = useOwner();
  const isAdmin = useIsAdmin();
  const balanceQuery = useVacationBalanceQuery(userId);
  const ledgerQuery = useLedgerQuery(userId);
  const { openNewRequest } = useRecordNavigation();
  const adjustmentSheet = useDisclosure();

  return (
    <QueryScreen title={buildTitle(t('vacation.balanceTitle'))} query={balanceQuery}>
      {(balance) => (
        <>
          <PagedList
            query={ledgerQuery}
            relatedQueries={[balanceQuery]}
            header={<BalanceCard balance={balance} />}
            getGroupTitle={() => t('vacation.ledger')}
            renderRow={(entry) => <LedgerRow entry={entry} />}
            empty={{ icon: TreePalmIcon, title: t('vacation.emptyLedger') }}
          />
          {(isOwn || isAdmin) && (
            <ActionBar worksOffline={!isAdmin}>
              {isAdmin && (
                <Button
                  label={t('vacation.adjust')}
                  variant={isOwn ? 'secondary' : 'primary'}
                  requiresConnection
                  onPress={adjustmentSheet.open}
                />
              )}
              {isOwn && (
                <Button label={t('vacation.request')} onPress={() => openNewRequest('vacation')} />
              )}
            </ActionBar>
          )}
          {adjustmentSheet.isOpen && (
            <AdjustmentSheet user={user} onClose={adjustmentSheet.close} />
          )}
        </>
      )}
    </QueryScreen>
  );
}
