import { useState } from 'react';

import { StatusBadge } from '../../components/common/Badge';
import { QueryFallback } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { TimesheetView } from '../../components/timesheets/TimesheetView';
import { WeekEditor } from '../../components/timesheets/WeekEditor';
import { useAccount } from '../../hooks/account';
import { useQueuedDraft } from '../../hooks/drafts';
import { useWeekQuery } from '../../hooks/timesheets';
import { useHasFormSnapshot } from '../../hooks/useScreenForm';
import { useIsOffline } from '../../store/networkStore';
import { formatWeek } from '../../utils/dateFormat';
import { buildBlankWeek } from '../../utils/weekForm';

function WeekContent({ week, query }) {
  const hasDraft = Boolean(useQueuedDraft(week.weekStart));
  const isEditable = hasDraft || !week.timesheet || week.timesheet.allowedActions.includes('edit');
  // An editor with typed hours stays open even if the week is submitted from another phone.
  const hasChanges = useHasFormSnapshot();

  if (isEditable || hasChanges) return <WeekEditor week={week} />;
  return <TimesheetView timesheet={week.timesheet} query={query} />;
}

export function WeekScreen({ route }) {
  const { weekStart, isNew } = route.params;
  const account = useAccount();
  const query = useWeekQuery(weekStart);
  const [startedOffline] = useState(useIsOffline());
  const week = query.data ?? (isNew && startedOffline ? buildBlankWeek(weekStart, account) : null);

  return (
    <Screen
      title={formatWeek(weekStart)}
      query={query}
      headerAction={week && <StatusBadge status={week.timesheet?.status ?? 'notStarted'} />}
    >
      {week ? <WeekContent week={week} query={query} /> : <QueryFallback query={query} />}
    </Screen>
  );
}
