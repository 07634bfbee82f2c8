import { TabNavigator } from './TabNavigator';
import { useDashboardQuery } from '../hooks/dashboard';
import { ApproverHomeScreen } from '../screens/approver/ApproverHomeScreen';
import { InboxScreen } from '../screens/approver/InboxScreen';
import { TeamScreen } from '../screens/approver/TeamScreen';
import { AccountScreen } from '../screens/shared/AccountScreen';
import { HouseIcon, InboxIcon, UserRoundIcon, UsersRoundIcon } from '../theme/icons';

export function ApproverTabs() {
  const { data: dashboard } = useDashboardQuery('approver');
  return (
    <TabNavigator
      tabs={{
        Home: { component: ApproverHomeScreen, icon: HouseIcon },
        Inbox: { component: InboxScreen, icon: InboxIcon, count: dashboard?.inboxCount },
        Team: { component: TeamScreen, icon: UsersRoundIcon },
        Profile: { component: AccountScreen, icon: UserRoundIcon },
      }}
    />
  );
}
