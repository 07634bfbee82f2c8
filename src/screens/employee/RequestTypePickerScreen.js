import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/common/Card';
import { IconCircle } from '../../components/common/Icon';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { ScrollBody } from '../../components/common/ScrollBody';
import { useDashboardQuery } from '../../hooks/dashboard';
import { useRequestLimitsQuery } from '../../hooks/requests';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { ITEM_TYPE_ICONS } from '../../theme/appearances';
import { sizes, spacing } from '../../theme/tokens';
import { REQUEST_TYPE_NAMES } from '../../utils/requestText';

export function RequestTypePickerScreen({ navigation }) {
  const { t } = useTranslation();
  const { openNewRequest } = useRecordNavigation();
  const balance = useDashboardQuery('employee').data?.balance;
  const overtimeWeek = useRequestLimitsQuery().data?.overtime;
  const limitTexts = {
    vacation: balance && t('vacation.daysAvailable', { count: balance.available }),
    overtime: overtimeWeek && t('overtime.leftThisWeek', overtimeWeek),
  };

  return (
    <Screen title={t('requests.new')}>
      <ScrollBody>
        {REQUEST_TYPE_NAMES.map((type) => (
          <Card key={type} style={styles.card}>
            <ListRow
              leading={<IconCircle icon={ITEM_TYPE_ICONS[type]} size={sizes.control} />}
              title={t(`requestTypes.${type}`)}
              titleVariant="subtitle"
              subtitle={limitTexts[type] ?? t(`requests.typeHints.${type}`)}
              onPress={() => openNewRequest(type, navigation.replace)}
            />
          </Card>
        ))}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.sm } });
