import { useTranslation } from 'react-i18next';

import { StatusBadge } from '../../components/common/Badge';
import { ListRow } from '../../components/common/ListRow';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { DraftSyncLabel } from '../../components/drafts/DraftSyncLabel';
import { useWeekStart } from '../../hooks/account';
import { useWeekWithDraft } from '../../hooks/drafts';
import { useWeeksQuery } from '../../hooks/timesheets';
import { useOwner } from '../../hooks/useOwner';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { CalendarClockIcon } from '../../theme/icons';
import { formatWeek } from '../../utils/dateFormat';
import { formatHours } from '../../utils/numbers';
import { joinParts } from '../../utils/text';

function WeekRow({ week: { weekStart, status, totalHours }, onPress, children }) {
  const { t } = useTranslation();
  const isCurrent = weekStart === useWeekStart();
  return (
    <ListRow
      icon={CalendarClockIcon}
      tone={status ? 'primary' : 'neutral'}
      title={formatWeek(weekStart)}
      subtitle={joinParts(isCurrent && t('timesheets.thisWeek'), formatHours(totalHours))}
      badge={<StatusBadge status={status ?? 'notStarted'} />}
      onPress={onPress}
    >
      {children}
    </ListRow>
  );
}

function OwnWeekRow({ week }) {
  const { openWeek } = useRecordNavigation();
  return (
    <WeekRow week={useWeekWithDraft(week)} onPress={() => openWeek(week)}>
      <DraftSyncLabel draftId={week.weekStart} />
    </WeekRow>
  );
}

export function TimesheetListScreen({ navigation }) {
  const { t } = useTranslation();
  const { userId, isOwn, buildTitle } = useOwner();
  const query = useWeeksQuery(userId);

  function renderWeek(week) {
    if (isOwn) return <OwnWeekRow week={week} />;
    const { timesheetId } = week;
    return (
      <WeekRow
        week={week}
        onPress={timesheetId && (() => navigation.push('TimesheetDetail', { timesheetId }))}
      />
    );
  }

  return (
    <Screen title={buildTitle(t('timesheets.title'))} query={query}>
      <PagedList
        query={query}
        getKey={(week) => week.weekStart}
        renderRow={renderWeek}
        empty={{ icon: CalendarClockIcon, title: t('timesheets.emptyTitle') }}
      />
    </Screen>
  );
}
