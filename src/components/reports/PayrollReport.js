import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { usePayrollSummaryQuery, useSharePayrollReport } from '../../hooks/reports';
import { CalendarClockIcon, CalendarOffIcon, InfoIcon, ShareIcon } from '../../theme/icons';
import { formatShortDate } from '../../utils/dateFormat';
import { ActionBar } from '../common/ActionBar';
import { Caption } from '../common/AppText';
import { Button } from '../common/Button';
import { Figure, FigureCard } from '../common/Figure';
import { Notice } from '../common/Notice';
import { QueryView } from '../common/QueryView';
import { ScrollBody } from '../common/ScrollBody';

const TOTAL_NAMES = [
  'employeeCount',
  'regularHours',
  'overtimeHours',
  'annualLeaveDays',
  'sickLeaveDays',
  'unpaidLeaveDays',
];

export function PayrollReport({ month }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePayrollSummaryQuery(month);
  const [shareReport, isSharing] = useSharePayrollReport();

  return (
    <QueryView query={query}>
      {(summary) => (
        <>
          <ScrollBody queries={[query]}>
            <FigureCard columnCount={2}>
              {TOTAL_NAMES.map((name) => (
                <Figure key={name} value={summary[name]} label={t(`reports.totals.${name}`)} />
              ))}
            </FigureCard>
            {summary.incompleteFromDate && (
              <Notice
                tone="info"
                icon={InfoIcon}
                title={t('reports.incomplete', {
                  date: formatShortDate(summary.incompleteFromDate),
                })}
              />
            )}
            {summary.missingWeekCount > 0 && (
              <Notice
                icon={CalendarOffIcon}
                title={t('team.missingCount', { count: summary.missingWeekCount })}
                onPress={() =>
                  navigation.navigate('MissingTimesheets', {
                    weekStart: summary.firstMissingWeekStart,
                  })
                }
              />
            )}
            {summary.unapprovedWeekCount > 0 && (
              <Notice
                icon={CalendarClockIcon}
                title={t('reports.unapprovedCount', { count: summary.unapprovedWeekCount })}
              />
            )}
            <Caption>{t('reports.payrollHint')}</Caption>
          </ScrollBody>
          <ActionBar>
            <Button
              label={t('reports.sharePayroll')}
              icon={ShareIcon}
              requiresConnection
              isLoading={isSharing}
              onPress={() => shareReport({ month })}
            />
          </ActionBar>
        </>
      )}
    </QueryView>
  );
}
