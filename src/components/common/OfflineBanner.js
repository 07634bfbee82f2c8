import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Caption } from './AppText';
import { Icon } from './Icon';
import { useDraftCount } from '../../store/draftStore';
import { useIsOffline } from '../../store/networkStore';
import { WifiOffIcon } from '../../theme/icons';
import { colors, sizes, spacing } from '../../theme/tokens';
import { formatRecentTime } from '../../utils/dateFormat';
import { joinParts } from '../../utils/text';

/** Shown while offline, with the age of the screen's data and the number of queued drafts. */
export function OfflineBanner({ updatedAt }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const draftCount = useDraftCount();
  if (!isOffline) return null;

  return (
    <View accessible role="alert" aria-live="polite" style={styles.banner}>
      <Icon icon={WifiOffIcon} size={sizes.smallIcon} color={colors.textInverse} />
      <AppText variant="label" color={colors.textInverse}>
        {t('offline.title')}
      </AppText>
      <Caption color={colors.textInverse} style={styles.details}>
        {joinParts(
          updatedAt && t('offline.lastUpdated', { time: formatRecentTime(updatedAt) }),
          draftCount && t('offline.draftCount', { count: draftCount }),
        )}
      </Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    backgroundColor: colors.text,
  },
  details: { flex: 1 },
});
