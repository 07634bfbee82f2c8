import { TabNavigator } from './TabNavigator';
import { useDashboardQuery } from '../hooks/dashboard';
import { AdminHomeScreen } from '../screens/admin/AdminHomeScreen';
import { CandidateListScreen } from '../screens/admin/CandidateListScreen';
import { ProcessingScreen } from '../screens/admin/ProcessingScreen';
import { UserListScreen } from '../screens/admin/UserListScreen';
import { AccountScreen } from '../screens/shared/AccountScreen';
import {
  BriefcaseBusinessIcon,
  ClipboardCheckIcon,
  HouseIcon,
  UserRoundIcon,
  UsersRoundIcon,
} from '../theme/icons';

export function AdminTabs() {
  const { data: dashboard } = useDashboardQuery('admin');
  const waitingCount = dashboard && dashboard.processingCount + dashboard.inboxCount;
  return (
    <TabNavigator
      tabs={{
        Home: { component: AdminHomeScreen, icon: HouseIcon },
        Processing: { component: ProcessingScreen, icon: ClipboardCheckIcon, count: waitingCount },
        Users: { component: UserListScreen, icon: UsersRoundIcon },
        Recruitment: { component: CandidateListScreen, icon: BriefcaseBusinessIcon },
        Profile: { component: AccountScreen, icon: UserRoundIcon },
      }}
    />
  );
}
