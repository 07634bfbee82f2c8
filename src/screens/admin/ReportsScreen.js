import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChips } from '../../components/common/FilterChips';
import { PeriodStepper } from '../../components/common/PeriodStepper';
import { Screen } from '../../components/common/Screen';
import { ClientStatementReport } from '../../components/reports/ClientStatementReport';
import { PayrollReport } from '../../components/reports/PayrollReport';
import { useToday } from '../../hooks/account';
import { addMonths, getMonth } from '../../utils/calendar';
import { formatMonth } from '../../utils/dateFormat';
import { buildOptions } from '../../utils/options';

const REPORTS = { payroll: PayrollReport, clientStatement: ClientStatementReport };

export function ReportsScreen() {
  const { t } = useTranslation();
  const currentMonth = getMonth(useToday());
  const [month, setMonth] = useState(addMonths(currentMonth, -1));
  const [reportName, setReportName] = useState('payroll');
  const Report = REPORTS[reportName];

  return (
    <Screen title={t('reports.title')}>
      <PeriodStepper
        label={formatMonth(month)}
        isLast={month >= currentMonth}
        onStep={(step) => setMonth(addMonths(month, step))}
      />
      <FilterChips
        options={buildOptions(Object.keys(REPORTS), 'reports.names')}
        value={reportName}
        onChange={setReportName}
      />
      <Report month={month} />
    </Screen>
  );
}
