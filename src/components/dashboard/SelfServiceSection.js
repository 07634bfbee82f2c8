import { useTranslation } from 'react-i18next';

import { ShortcutSection } from './Tile';
import { CalendarClockIcon, FileTextIcon, TreePalmIcon } from '../../theme/icons';

const SHORTCUT_ICONS = {
  RequestList: FileTextIcon,
  TimesheetList: CalendarClockIcon,
  VacationBalance: TreePalmIcon,
};

/** The way to an approver's or an administrator's own records. */
export function SelfServiceSection() {
  const { t } = useTranslation();
  return <ShortcutSection title={t('home.ownRecords')} icons={SHORTCUT_ICONS} />;
}
