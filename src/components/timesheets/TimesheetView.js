import { useTranslation } from 'react-i18next';

import { DayRow } from './DayRow';
import { WeekTotal } from './WeekTotal';
import { useAccount } from '../../hooks/account';
import { useTimesheetActionMutation } from '../../hooks/timesheets';
import { TriangleAlertIcon } from '../../theme/icons';
import { colors } from '../../theme/tokens';
import { formatHours } from '../../utils/numbers';
import { AppText } from '../common/AppText';
import { RowGroup } from '../common/Card';
import { Notice } from '../common/Notice';
import { ScrollBody } from '../common/ScrollBody';
import { ItemActions } from '../decisions/ItemActions';
import { ReviewComment } from '../decisions/ReviewComment';
import { Timeline } from '../decisions/Timeline';
import { OwnerHeader } from '../people/PersonHeader';

/** A read-only week, with the decisions that the user may take on it. */
export function TimesheetView({ timesheet, query }) {
  const { t } = useTranslation();
  const isOwn = timesheet.userId === useAccount().id;
  const postTimesheetAction = useTimesheetActionMutation();

  return (
    <>
      <ScrollBody queries={[query]}>
        {!isOwn && <OwnerHeader owner={timesheet.owner} />}
        <WeekTotal entries={timesheet.entries} />
        <ReviewComment history={timesheet.history} />
        {timesheet.flags.map((flag) => (
          <Notice key={flag} icon={TriangleAlertIcon} title={t(`timesheets.flags.${flag}`)} />
        ))}
        <RowGroup>
          {timesheet.entries.map((entry, index) => (
            <DayRow key={entry.date} day={timesheet.days[index]} entry={entry}>
              <AppText
                variant="subtitle"
                color={entry.regularHours > 0 ? colors.text : colors.textMuted}
              >
                {formatHours(entry.regularHours)}
              </AppText>
            </DayRow>
          ))}
        </RowGroup>
        <Timeline history={timesheet.history} />
      </ScrollBody>
      <ItemActions item={timesheet} postAction={postTimesheetAction} />
    </>
  );
}
