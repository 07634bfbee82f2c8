import { useQuery } from '@tanstack/react-query';

import * as dashboardApi from '../services/api/dashboard';

const FETCHERS_BY_ROLE = {
  employee: dashboardApi.getPersonalDashboard,
  approver: dashboardApi.getApproverDashboard,
  admin: dashboardApi.getAdminDashboard,
};

/** Every role has the `employee` dashboard, which covers the user's own records. */
export function useDashboardQuery(role) {
  return useQuery({ queryKey: ['dashboard', role], queryFn: FETCHERS_BY_ROLE[role] });
}
