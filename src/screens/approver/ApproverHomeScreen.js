import { useTranslation } from 'react-i18next';

import { Caption } from '../../components/common/AppText';
import { RowGroup } from '../../components/common/Card';
import { Figure, FigureGrid } from '../../components/common/Figure';
import { ListRow } from '../../components/common/ListRow';
import { HomeLayout } from '../../components/dashboard/HomeLayout';
import { PendingDecisionsRow } from '../../components/dashboard/PendingDecisionsRow';
import { SelfServiceSection } from '../../components/dashboard/SelfServiceSection';
import { ShortcutSection } from '../../components/dashboard/Tile';
import {
  CalendarClockIcon,
  CalendarDaysIcon,
  MapPinIcon,
  TreePalmIcon,
  UserRoundCheckIcon,
} from '../../theme/icons';
import { formatShortDate, formatWeek } from '../../utils/dateFormat';
import { joinParts } from '../../utils/text';

const SHORTCUT_ICONS = {
  TeamCalendar: CalendarDaysIcon,
  Roster: MapPinIcon,
  DelegationList: UserRoundCheckIcon,
};
// Insurance requests go to the administrators.
const COUNTED_TYPES = [
  'timesheet',
  'vacation',
  'overtime',
  'travel',
  'mobilization',
  'demobilization',
];

export function ApproverHomeScreen({ navigation }) {
  const { t } = useTranslation();

  return (
    <HomeLayout>
      {({
        approvalCounts,
        absentTodayCount,
        absencesToday,
        lastWeekStart,
        missingTimesheetCount,
      }) => (
        <>
          <RowGroup>
            <PendingDecisionsRow counts={approvalCounts} />
            <FigureGrid minColumnWidth={125}>
              {COUNTED_TYPES.map((type) => (
                <Figure
                  key={type}
                  value={approvalCounts.byType[type]}
                  label={t(`itemTypeGroups.${type}`)}
                  onPress={() => navigation.navigate('Inbox', { type })}
                />
              ))}
            </FigureGrid>
          </RowGroup>
          <RowGroup>
            <ListRow
              icon={CalendarClockIcon}
              tone={missingTimesheetCount > 0 ? 'warning' : 'success'}
              title={t('team.missingCount', { count: missingTimesheetCount })}
              subtitle={formatWeek(lastWeekStart)}
              onPress={() => navigation.navigate('MissingTimesheets')}
            />
            <ListRow
              icon={TreePalmIcon}
              title={t('team.awayTodayCount', { count: absentTodayCount })}
              onPress={() => navigation.navigate('TeamCalendar')}
            >
              {absencesToday.map(({ requestId, owner, endDate }) => (
                <Caption key={requestId}>
                  {joinParts(owner.fullName, t('team.until', { date: formatShortDate(endDate) }))}
                </Caption>
              ))}
            </ListRow>
          </RowGroup>
          <ShortcutSection title={t('tabs.Team')} icons={SHORTCUT_ICONS} />
          <SelfServiceSection />
        </>
      )}
    </HomeLayout>
  );
}
