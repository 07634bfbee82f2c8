import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText, Caption } from '../../components/common/AppText';
import { StatusBadge } from '../../components/common/Badge';
import { RowGroup } from '../../components/common/Card';
import { Figure, FigureCard } from '../../components/common/Figure';
import { Icon } from '../../components/common/Icon';
import { ListRow } from '../../components/common/ListRow';
import { Section } from '../../components/common/Section';
import { HomeLayout } from '../../components/dashboard/HomeLayout';
import { Prompts } from '../../components/dashboard/Prompts';
import { Tile, TileSection } from '../../components/dashboard/Tile';
import { RequestRow } from '../../components/requests/RequestRow';
import { BalanceGauge } from '../../components/vacation/BalanceGauge';
import { useAccount } from '../../hooks/account';
import { useStatusCounts, useWeekWithDraft } from '../../hooks/drafts';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useIsNarrow } from '../../hooks/useTextWidth';
import { ITEM_TYPE_ICONS } from '../../theme/appearances';
import { CalendarClockIcon } from '../../theme/icons';
import { statusTones } from '../../theme/tokens';
import { formatTimestamp } from '../../utils/dateFormat';
import { formatHours, formatNumber } from '../../utils/numbers';
import { REQUEST_TYPE_NAMES, STATUSES_BY_ACTION } from '../../utils/requestText';

const COUNTED_STATUSES = ['draft', 'submitted', 'returned', 'approved', 'rejected', 'processed'];
const GAUGE_SIZE = 72;

function CurrentWeekRow({ week }) {
  const { t } = useTranslation();
  const { openWeek } = useRecordNavigation();
  const { status, totalHours } = useWeekWithDraft(week);

  return (
    <ListRow
      leading={<Icon icon={CalendarClockIcon} />}
      title={
        <>
          {t('timesheets.thisWeek')}
          <Caption> · {t('home.hoursEntered', { hours: formatHours(totalHours) })}</Caption>
        </>
      }
      badge={<StatusBadge status={status ?? 'notStarted'} />}
      onPress={() => openWeek(week)}
    />
  );
}

function StatusCounts({ statusCounts }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const counts = useStatusCounts(statusCounts);

  return (
    <FigureCard>
      {COUNTED_STATUSES.map((status) => (
        <Figure
          key={status}
          value={counts[status]}
          label={t(`statuses.${status}`)}
          tone={statusTones[status]}
          onPress={() => navigation.navigate('Requests', { status })}
        />
      ))}
    </FigureCard>
  );
}

export function EmployeeHomeScreen({ navigation }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const { yearlyEntitlement } = useAccount();
  const { openNewRequest } = useRecordNavigation();

  return (
    <HomeLayout>
      {(dashboard) => (
        <>
          <RowGroup>
            <ListRow
              leading={
                <BalanceGauge balance={dashboard.balance} size={GAUGE_SIZE}>
                  <AppText
                    variant={
                      Number.isInteger(dashboard.balance.available) ? 'headline' : 'subtitle'
                    }
                    allowFontScaling={false}
                  >
                    {formatNumber(dashboard.balance.available)}
                  </AppText>
                </BalanceGauge>
              }
              title={t('home.vacationAvailable')}
              titleVariant={isNarrow ? 'bodyStrong' : 'subtitle'}
              subtitle={t('home.vacationSummary', { ...dashboard.balance, yearlyEntitlement })}
              onPress={() => navigation.navigate('VacationBalance')}
            />
            <CurrentWeekRow week={dashboard.currentWeek} />
          </RowGroup>
          <Prompts dashboard={dashboard} />
          <StatusCounts statusCounts={dashboard.statusCounts} />
          <TileSection title={t('requests.new')}>
            {REQUEST_TYPE_NAMES.map((type) => (
              <Tile
                key={type}
                icon={ITEM_TYPE_ICONS[type]}
                label={t(`itemTypeGroups.${type}`)}
                onPress={() => openNewRequest(type)}
              />
            ))}
          </TileSection>
          <Section title={t('home.latestUpdates')}>
            {dashboard.latestChanges.length === 0 && <Caption>{t('requests.empty')}</Caption>}
            <RowGroup>
              {dashboard.latestChanges.map(({ id, request, action, at }) => (
                <RequestRow key={id} request={request} status={STATUSES_BY_ACTION[action]}>
                  <Caption>{formatTimestamp(at)}</Caption>
                </RequestRow>
              ))}
            </RowGroup>
          </Section>
        </>
      )}
    </HomeLayout>
  );
}
