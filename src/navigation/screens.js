/** The stack screens that each role can open, by route name. The first one is the initial route. */
import { AdminTabs } from './AdminTabs';
import { ApproverTabs } from './ApproverTabs';
import { EmployeeTabs } from './EmployeeTabs';
import { AuditLogScreen } from '../screens/admin/AuditLogScreen';
import { CandidateDetailScreen } from '../screens/admin/CandidateDetailScreen';
import { CandidateFormScreen } from '../screens/admin/CandidateFormScreen';
import { DeactivateUserScreen } from '../screens/admin/DeactivateUserScreen';
import { EditUserScreen } from '../screens/admin/EditUserScreen';
import { ExpiringDocumentsScreen } from '../screens/admin/ExpiringDocumentsScreen';
import { HolidayListScreen } from '../screens/admin/HolidayListScreen';
import { ImportUsersScreen } from '../screens/admin/ImportUsersScreen';
import { InvitationsScreen } from '../screens/admin/InvitationsScreen';
import { InviteUserScreen } from '../screens/admin/InviteUserScreen';
import { PasswordSheetScreen } from '../screens/admin/PasswordSheetScreen';
import { ReportsScreen } from '../screens/admin/ReportsScreen';
import { SettingsFormScreen } from '../screens/admin/SettingsFormScreen';
import { SettingsScreen } from '../screens/admin/SettingsScreen';
import { SiteListScreen } from '../screens/admin/SiteListScreen';
import { TemporaryPasswordScreen } from '../screens/admin/TemporaryPasswordScreen';
import { DelegationListScreen } from '../screens/approver/DelegationListScreen';
import { InboxScreen } from '../screens/approver/InboxScreen';
import { MissingTimesheetsScreen } from '../screens/approver/MissingTimesheetsScreen';
import { RosterPeopleScreen } from '../screens/approver/RosterPeopleScreen';
import { RosterScreen } from '../screens/approver/RosterScreen';
import { TeamCalendarScreen } from '../screens/approver/TeamCalendarScreen';
import { TimesheetDetailScreen } from '../screens/approver/TimesheetDetailScreen';
import { ForgotPasswordScreen } from '../screens/auth/ForgotPasswordScreen';
import { SetPasswordScreen } from '../screens/auth/SetPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { VerifyCodeScreen } from '../screens/auth/VerifyCodeScreen';
import { DependentFormScreen } from '../screens/employee/DependentFormScreen';
import { DependentListScreen } from '../screens/employee/DependentListScreen';
import { DocumentListScreen } from '../screens/employee/DocumentListScreen';
import { RequestFormScreen } from '../screens/employee/RequestFormScreen';
import { RequestListScreen } from '../screens/employee/RequestListScreen';
import { RequestTypePickerScreen } from '../screens/employee/RequestTypePickerScreen';
import { TimesheetListScreen } from '../screens/employee/TimesheetListScreen';
import { WeekScreen } from '../screens/employee/WeekScreen';
import { DocumentViewerScreen } from '../screens/shared/DocumentViewerScreen';
import { NotificationListScreen } from '../screens/shared/NotificationListScreen';
import { PasswordFormScreen } from '../screens/shared/PasswordFormScreen';
import { RequestDetailScreen } from '../screens/shared/RequestDetailScreen';
import { UserDetailScreen } from '../screens/shared/UserDetailScreen';
import { VacationBalanceScreen } from '../screens/shared/VacationBalanceScreen';

export const SIGNED_OUT_SCREENS = {
  SignIn: SignInScreen,
  ForgotPassword: ForgotPasswordScreen,
  VerifyCode: VerifyCodeScreen,
  SetPassword: SetPasswordScreen,
};

const SELF_SERVICE_SCREENS = {
  RequestTypePicker: RequestTypePickerScreen,
  RequestForm: RequestFormScreen,
  RequestDetail: RequestDetailScreen,
  Week: WeekScreen,
  VacationBalance: VacationBalanceScreen,
  DocumentList: DocumentListScreen,
  DocumentViewer: DocumentViewerScreen,
  DependentList: DependentListScreen,
  DependentForm: DependentFormScreen,
  NotificationList: NotificationListScreen,
  PasswordForm: PasswordFormScreen,
};

const MANAGER_SCREENS = {
  RequestList: RequestListScreen,
  TimesheetList: TimesheetListScreen,
  TimesheetDetail: TimesheetDetailScreen,
  UserDetail: UserDetailScreen,
  TeamCalendar: TeamCalendarScreen,
  MissingTimesheets: MissingTimesheetsScreen,
  DelegationList: DelegationListScreen,
  Roster: RosterScreen,
  RosterPeople: RosterPeopleScreen,
};

const ADMIN_SCREENS = {
  Inbox: InboxScreen,
  InviteUser: InviteUserScreen,
  EditUser: EditUserScreen,
  DeactivateUser: DeactivateUserScreen,
  TemporaryPassword: TemporaryPasswordScreen,
  ImportUsers: ImportUsersScreen,
  Invitations: InvitationsScreen,
  PasswordSheet: PasswordSheetScreen,
  CandidateDetail: CandidateDetailScreen,
  CandidateForm: CandidateFormScreen,
  Settings: SettingsScreen,
  SettingsForm: SettingsFormScreen,
  HolidayList: HolidayListScreen,
  SiteList: SiteListScreen,
  Reports: ReportsScreen,
  ExpiringDocuments: ExpiringDocumentsScreen,
  AuditLog: AuditLogScreen,
};

export const SCREENS_BY_ROLE = {
  employee: { Tabs: EmployeeTabs, ...SELF_SERVICE_SCREENS },
  approver: { Tabs: ApproverTabs, ...SELF_SERVICE_SCREENS, ...MANAGER_SCREENS },
  admin: { Tabs: AdminTabs, ...SELF_SERVICE_SCREENS, ...MANAGER_SCREENS, ...ADMIN_SCREENS },
};
