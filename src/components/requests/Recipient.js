import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../hooks/account';
import { BuildingIcon } from '../../theme/icons';
import { spacing } from '../../theme/tokens';
import { AppText, Caption } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { IconCircle } from '../common/Icon';

/** Who will decide a request of `type`. */
export function Recipient({ type }) {
  const { t } = useTranslation();
  const { approver } = useAccount();
  const approverName = type === 'insurance' ? undefined : approver?.fullName;

  return (
    <View accessible style={styles.row}>
      {approverName ? (
        <Avatar name={approverName} />
      ) : (
        <IconCircle icon={BuildingIcon} tone="neutral" />
      )}
      <View style={styles.text}>
        <Caption>{t('requests.goesTo')}</Caption>
        <AppText variant="bodyStrong">{approverName ?? t('common.hr')}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms },
  text: { flex: 1 },
});
