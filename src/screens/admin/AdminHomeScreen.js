import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/common/Card';
import { Figure, FigureCard } from '../../components/common/Figure';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { Section } from '../../components/common/Section';
import { HomeLayout } from '../../components/dashboard/HomeLayout';
import { PendingDecisionsRow } from '../../components/dashboard/PendingDecisionsRow';
import { SelfServiceSection } from '../../components/dashboard/SelfServiceSection';
import { ShortcutSection } from '../../components/dashboard/Tile';
import {
  BuildingIcon,
  CalendarDaysIcon,
  CalendarOffIcon,
  ClipboardCheckIcon,
  FileClockIcon,
  FileSpreadsheetIcon,
  MapPinIcon,
  SettingsIcon,
  UserRoundPlusIcon,
} from '../../theme/icons';
import { statusTones } from '../../theme/tokens';
import { USER_STATUSES } from '../../utils/userForm';

const SHORTCUT_ICONS = {
  Roster: MapPinIcon,
  TeamCalendar: CalendarDaysIcon,
  MissingTimesheets: CalendarOffIcon,
  SiteList: BuildingIcon,
  Reports: FileSpreadsheetIcon,
  Settings: SettingsIcon,
};

export function AdminHomeScreen({ navigation }) {
  const { t } = useTranslation();

  return (
    <HomeLayout>
      {({ approvalCounts, processingCount, headcount, expiringDocumentCount }) => (
        <>
          <RowGroup>
            <PendingDecisionsRow counts={approvalCounts} />
            <ListRow
              icon={ClipboardCheckIcon}
              title={t('home.toProcess', { count: processingCount })}
              titleVariant="subtitle"
              onPress={() => navigation.navigate('Processing')}
            />
          </RowGroup>
          {headcount.total === 1 && (
            <Notice
              tone="info"
              icon={UserRoundPlusIcon}
              title={t('home.addFirstUsers')}
              onPress={() => navigation.navigate('Users')}
            />
          )}
          {expiringDocumentCount > 0 && (
            <Notice
              icon={FileClockIcon}
              title={t('home.expiringDocuments', { count: expiringDocumentCount })}
              onPress={() => navigation.navigate('ExpiringDocuments')}
            />
          )}
          <Section title={t('home.headcount')}>
            <FigureCard>
              {USER_STATUSES.map((status) => (
                <Figure
                  key={status}
                  value={headcount[status]}
                  label={t(`statuses.${status}`)}
                  tone={statusTones[status]}
                  onPress={() => navigation.navigate('Users', { status })}
                />
              ))}
            </FigureCard>
          </Section>
          <ShortcutSection title={t('home.company')} icons={SHORTCUT_ICONS} />
          <SelfServiceSection />
        </>
      )}
    </HomeLayout>
  );
}
