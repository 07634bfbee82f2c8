import { useQuery } from '@tanstack/react-query';

import { useShareWorkbook } from './useShareWorkbook';
import * as reportsApi from '../services/api/reports';

export function usePayrollSummaryQuery(month) {
  return useQuery({
    queryKey: ['reports', 'payroll', month],
    queryFn: () => reportsApi.getPayrollSummary({ month }),
  });
}

export function useClientStatementSummaryQuery(month) {
  return useQuery({
    queryKey: ['reports', 'clientStatement', month],
    queryFn: () => reportsApi.getClientStatementSummary({ month }),
  });
}

export function useSharePayrollReport() {
  return useShareWorkbook('payroll', reportsApi.downloadPayrollReport);
}

export function useShareClientStatement() {
  return useShareWorkbook('client-statement', reportsApi.downloadClientStatement);
}
