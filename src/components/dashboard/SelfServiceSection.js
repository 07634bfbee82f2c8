import { useTranslation } from 'react-i18next';

import { Prompts } from './Prompts';
import { ShortcutSection } from './Tile';
import { useDashboardQuery } from '../../hooks/dashboard';
import { CalendarClockIcon, FileTextIcon, TreePalmIcon } from '../../theme/icons';

const SHORTCUT_ICONS = {
  RequestList: FileTextIcon,
  TimesheetList: CalendarClockIcon,
  VacationBalance: TreePalmIcon,
};

/** The way to an approver's or an administrator's own records. */
export function SelfServiceSection() {
  const { t } = useTranslation();
  const { data: dashboard } = useDashboardQuery('employee');
  return (
    <>
      <ShortcutSection title={t('home.ownRecords')} icons={SHORTCUT_ICONS} />
      {dashboard && <Prompts dashboard={dashboard} />}
    </>
  );
}
