import { useState } from 'react';

import { StatusBadge } from '../../components/common/Badge';
import { Screen } from '../../components/common/Screen';
import { DraftFormFallback } from '../../components/drafts/DraftFormFallback';
import { TimesheetView } from '../../components/timesheets/TimesheetView';
import { WeekEditor } from '../../components/timesheets/WeekEditor';
import { useAccount } from '../../hooks/account';
import { useQueuedDraft } from '../../hooks/drafts';
import { useWeekQuery } from '../../hooks/timesheets';
import { useHasFormSnapshot } from '../../hooks/useScreenForm';
import { getDraft } from '../../store/draftStore';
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
  const isOffline = useIsOffline();
  const [opensWithoutServer] = useState(() => (isNew && isOffline) || Boolean(getDraft(weekStart)));
  // After a change of weekStartDay, the server's week starts on another date than a queued one.
  const isLocal = opensWithoutServer && query.data?.weekStart !== weekStart;
  const week = isLocal ? buildBlankWeek(weekStart, account) : query.data;

  return (
    <Screen
      title={formatWeek(weekStart)}
      query={query}
      headerAction={week && <StatusBadge status={week.timesheet?.status ?? 'notStarted'} />}
    >
      {week ? <WeekContent week={week} query={query} /> : <DraftFormFallback query={query} />}
    </Screen>
  );
}
