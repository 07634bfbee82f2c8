import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusBadge } from '../../components/common/Badge';
import { PagedList } from '../../components/common/PagedList';
import { PeriodStepper } from '../../components/common/PeriodStepper';
import { Screen } from '../../components/common/Screen';
import { PersonRow } from '../../components/people/PersonRow';
import { useWeekStart } from '../../hooks/account';
import { useMissingTimesheetsQuery } from '../../hooks/team';
import { CircleCheckIcon } from '../../theme/icons';
import { addDays, DAYS_PER_WEEK } from '../../utils/calendar';
import { formatWeek } from '../../utils/dateFormat';
import { formatEmployeeNumber } from '../../utils/text';

export function MissingTimesheetsScreen({ route }) {
  const { t } = useTranslation();
  const lastWeekStart = addDays(useWeekStart(), -DAYS_PER_WEEK);
  const [weekStart, setWeekStart] = useState(route.params?.weekStart ?? lastWeekStart);
  const query = useMissingTimesheetsQuery(weekStart);

  return (
    <Screen title={t('team.missingTitle')} query={query}>
      <PeriodStepper
        label={formatWeek(weekStart)}
        isLast={weekStart >= lastWeekStart}
        onStep={(step) => setWeekStart(addDays(weekStart, step * DAYS_PER_WEEK))}
      />
      <PagedList
        query={query}
        getKey={({ owner }) => owner.id}
        renderRow={({ owner, status }) => (
          <PersonRow
            user={owner}
            subtitle={formatEmployeeNumber(owner)}
            badge={<StatusBadge status={status ?? 'notStarted'} />}
          />
        )}
        empty={{
          icon: CircleCheckIcon,
          tone: 'success',
          title: t('team.noneMissingTitle'),
          message: t('team.noneMissingMessage'),
        }}
      />
    </Screen>
  );
}
