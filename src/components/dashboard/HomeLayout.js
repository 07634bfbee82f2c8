import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAccount } from '../../hooks/account';
import { useDashboardQuery } from '../../hooks/dashboard';
import { useIsNarrow } from '../../hooks/useTextWidth';
import { useIsOffline } from '../../store/networkStore';
import { BellIcon } from '../../theme/icons';
import { colors, radii, spacing } from '../../theme/tokens';
import { formatEmployeeNumber, getFirstName, joinParts } from '../../utils/text';
import { AppText, Caption } from '../common/AppText';
import { CountBadge } from '../common/Badge';
import { IconButton } from '../common/IconButton';
import { OfflineBanner } from '../common/OfflineBanner';
import { QueryView } from '../common/QueryView';
import { FocusedStatusBar } from '../common/Screen';
import { ScrollBody } from '../common/ScrollBody';

// The first card overlaps the orange header by this much.
const CARD_OVERLAP = 40;
const AFTERNOON_HOUR = 12;
const EVENING_HOUR = 17;

function getDayPeriod() {
  const hour = new Date().getHours();
  if (hour < AFTERNOON_HOUR) return 'morning';
  return hour < EVENING_HOUR ? 'afternoon' : 'evening';
}

function HomeHeader({ unreadCount = 0 }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const isNarrow = useIsNarrow();
  const paddingTop = useSafeAreaInsets().top + spacing.sm;

  return (
    <View style={[styles.header, { paddingTop }]}>
      <View style={styles.greeting}>
        <AppText
          variant={isNarrow ? 'title' : 'headline'}
          role="heading"
          color={colors.textInverse}
          maxFontSizeMultiplier={1.3}
        >
          {t(`home.greetings.${getDayPeriod()}`, { name: getFirstName(account.fullName) })}
        </AppText>
        <Caption color={colors.textInverse} maxFontSizeMultiplier={1.5}>
          {joinParts(account.contractor.name, formatEmployeeNumber(account))}
        </Caption>
      </View>
      <View>
        <IconButton
          icon={BellIcon}
          label={t('notifications.bellLabel', { count: unreadCount })}
          color={colors.textInverse}
          onPress={() => navigation.navigate('NotificationList')}
          style={styles.bell}
        />
        <CountBadge count={unreadCount} />
      </View>
    </View>
  );
}

/** The frame of every Home screen. `children` is a function of the role's dashboard. */
export function HomeLayout({ children }) {
  const query = useDashboardQuery(useAccount().role);
  const isOffline = useIsOffline();

  return (
    <View style={styles.screen}>
      <FocusedStatusBar style="light" />
      <HomeHeader unreadCount={query.data?.unreadNotificationCount} />
      <OfflineBanner updatedAt={query.dataUpdatedAt} />
      <QueryView query={query}>
        {(dashboard) => (
          <ScrollBody
            queries={[query]}
            header={!isOffline && <View style={styles.headerExtension} />}
          >
            {children(dashboard)}
          </ScrollBody>
        )}
      </QueryView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.ms,
    backgroundColor: colors.primary,
  },
  greeting: { flex: 1 },
  bell: { borderRadius: radii.pill, backgroundColor: colors.primaryPressed },
  headerExtension: {
    height: CARD_OVERLAP,
    marginBottom: -CARD_OVERLAP - spacing.ms,
    backgroundColor: colors.primary,
  },
});
