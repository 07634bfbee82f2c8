import { TabNavigator } from './TabNavigator';
import { EmployeeHomeScreen } from '../screens/employee/EmployeeHomeScreen';
import { RequestListScreen } from '../screens/employee/RequestListScreen';
import { TimesheetListScreen } from '../screens/employee/TimesheetListScreen';
import { AccountScreen } from '../screens/shared/AccountScreen';
import { CalendarClockIcon, FileTextIcon, HouseIcon, UserRoundIcon } from '../theme/icons';

const TABS = {
  Home: { component: EmployeeHomeScreen, icon: HouseIcon },
  Requests: { component: RequestListScreen, icon: FileTextIcon },
  Timesheets: { component: TimesheetListScreen, icon: CalendarClockIcon },
  Profile: { component: AccountScreen, icon: UserRoundIcon },
};

export function EmployeeTabs() {
  return <TabNavigator tabs={TABS} />;
}
