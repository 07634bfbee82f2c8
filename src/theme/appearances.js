/** The icon, and the tone where it varies, of each kind of record and action. */
import {
  BanIcon,
  CalendarClockIcon,
  CalendarXIcon,
  CheckIcon,
  ClipboardCheckIcon,
  MapPinIcon,
  MapPinOffIcon,
  PlaneIcon,
  SendIcon,
  ShieldPlusIcon,
  ThermometerIcon,
  TimerIcon,
  TreePalmIcon,
  UndoIcon,
  WalletIcon,
  XIcon,
} from './icons';

export const ITEM_TYPE_ICONS = {
  vacation: TreePalmIcon,
  overtime: TimerIcon,
  travel: PlaneIcon,
  mobilization: MapPinIcon,
  demobilization: MapPinOffIcon,
  insurance: ShieldPlusIcon,
  timesheet: CalendarClockIcon,
};

export const LEAVE_TYPE_ICONS = { annual: TreePalmIcon, sick: ThermometerIcon, unpaid: WalletIcon };

export const ACTION_APPEARANCES = {
  submit: { icon: SendIcon, tone: 'info' },
  resubmit: { icon: SendIcon, tone: 'info' },
  withdraw: { icon: BanIcon, tone: 'neutral' },
  approve: { icon: CheckIcon, tone: 'success' },
  reject: { icon: XIcon, tone: 'danger' },
  return: { icon: UndoIcon, tone: 'warning' },
  process: { icon: ClipboardCheckIcon, tone: 'complete' },
  cancel: { icon: CalendarXIcon, tone: 'neutral' },
};
