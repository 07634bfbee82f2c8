import { useTranslation } from 'react-i18next';

import { Card, RowGroup } from '../../components/common/Card';
import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { FactList } from '../../components/common/FactList';
import { Icon } from '../../components/common/Icon';
import { LinkRow } from '../../components/common/LinkRow';
import { ListRow } from '../../components/common/ListRow';
import { QueryScreen } from '../../components/common/Screen';
import { ScrollBody } from '../../components/common/ScrollBody';
import { TextButton } from '../../components/common/TextButton';
import { useContractorQuery } from '../../hooks/contractor';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useGrantEntitlementsMutation, useGrantStatusQuery } from '../../hooks/vacation';
import { showSuccessToast } from '../../store/toastStore';
import { CalendarDaysIcon, CalendarPlusIcon, PencilIcon, ScrollTextIcon } from '../../theme/icons';
import { colors } from '../../theme/tokens';
import { formatFieldValue } from '../../utils/changeText';

function EarlyGrantCard() {
  const { t } = useTranslation();
  const { data: status } = useGrantStatusQuery();
  const grantEntitlements = useGrantEntitlementsMutation();
  const confirmation = useDisclosure();
  if (!status) return null;
  const { year, remainingUserCount } = status;

  async function grantNextYear() {
    await grantEntitlements({ year });
    showSuccessToast(t('settings.granted', { year }));
  }

  return (
    <Card>
      <ListRow
        leading={<Icon icon={CalendarPlusIcon} color={colors.primary} />}
        title={t('settings.grantEarly', { year })}
        subtitle={t(remainingUserCount > 0 ? 'settings.grantHint' : 'settings.allGranted')}
        onPress={remainingUserCount > 0 ? confirmation.open : undefined}
      />
      {confirmation.isOpen && (
        <ConfirmSheet
          title={t('settings.grantTitle', { year })}
          message={t('settings.grantMessage', { count: remainingUserCount })}
          confirmLabel={t('settings.grantNow')}
          variant="primary"
          onConfirm={grantNextYear}
          onClose={confirmation.close}
        />
      )}
    </Card>
  );
}

const SETTING_NAMES = [
  'name',
  'weekStartDay',
  'weekendDays',
  'maxOvertimeHoursPerWeek',
  'timeZone',
  'currency',
];

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useContractorQuery();

  return (
    <QueryScreen
      title={t('settings.title')}
      query={query}
      headerAction={
        <TextButton
          label={t('common.edit')}
          icon={PencilIcon}
          onPress={() => navigation.navigate('SettingsForm')}
        />
      }
    >
      {(contractor) => (
        <ScrollBody queries={[query]}>
          <FactList
            facts={SETTING_NAMES.map((name) => [
              t(`fields.${name}`),
              formatFieldValue(name, contractor[name]),
            ])}
          />
          <RowGroup>
            <LinkRow
              icon={CalendarDaysIcon}
              title={t('holidays.title')}
              subtitle={t('holidays.description')}
              routeName="HolidayList"
            />
            <LinkRow
              icon={ScrollTextIcon}
              title={t('audit.title')}
              subtitle={t('audit.description')}
              routeName="AuditLog"
            />
          </RowGroup>
          <EarlyGrantCard />
        </ScrollBody>
      )}
    </QueryScreen>
  );
}
