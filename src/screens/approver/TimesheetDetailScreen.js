import { useTranslation } from 'react-i18next';

import { StatusBadge } from '../../components/common/Badge';
import { hasVisibleData } from '../../components/common/QueryView';
import { QueryScreen } from '../../components/common/Screen';
import { TimesheetView } from '../../components/timesheets/TimesheetView';
import { useTimesheetQuery } from '../../hooks/timesheets';
import { formatWeek } from '../../utils/dateFormat';

export function TimesheetDetailScreen({ route }) {
  const { t } = useTranslation();
  const query = useTimesheetQuery(route.params.timesheetId);
  const title = query.data ? formatWeek(query.data.weekStart) : t('itemTypes.timesheet');

  return (
    <QueryScreen
      title={title}
      query={query}
      headerAction={hasVisibleData(query) && <StatusBadge status={query.data.status} />}
    >
      {(timesheet) => <TimesheetView timesheet={timesheet} query={query} />}
    </QueryScreen>
  );
}
