import { useTranslation } from 'react-i18next';

import { Figure, FigureCard } from '../../components/common/Figure';
import { ListRow } from '../../components/common/ListRow';
import { PagedList } from '../../components/common/PagedList';
import { QueryScreen } from '../../components/common/Screen';
import { useRosterSummaryQuery } from '../../hooks/roster';
import { MapPinIcon } from '../../theme/icons';
import { joinParts } from '../../utils/text';

const FIGURES = [
  { state: 'on_site', countName: 'onSiteCount', tone: 'success' },
  { state: 'on_leave', countName: 'onLeaveCount', tone: 'warning' },
  { state: 'unassigned', countName: 'unassignedCount', tone: 'neutral' },
];

export function RosterScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useRosterSummaryQuery();

  return (
    <QueryScreen title={t('roster.title')} query={query}>
      {(summary) => (
        <PagedList
          query={query}
          items={summary.sites}
          header={
            <FigureCard>
              {FIGURES.map(({ state, countName, tone }) => (
                <Figure
                  key={state}
                  value={summary[countName]}
                  label={t(`roster.states.${state}`)}
                  tone={tone}
                  onPress={() => navigation.navigate('RosterPeople', { state })}
                />
              ))}
            </FigureCard>
          }
          getKey={(site) => site.siteCode}
          getGroupTitle={() => t('sites.title')}
          renderRow={(site) => (
            <ListRow
              icon={MapPinIcon}
              title={site.name ?? site.siteCode}
              subtitle={joinParts(
                site.name && site.siteCode,
                t('roster.onSiteCount', { value: site.onSiteCount }),
                site.onLeaveCount && t('roster.onLeaveCount', { value: site.onLeaveCount }),
              )}
              onPress={() => navigation.navigate('RosterPeople', { siteCode: site.siteCode })}
            />
          )}
          empty={{
            icon: MapPinIcon,
            title: t('roster.emptyTitle'),
            message: t('roster.emptyMessage'),
          }}
        />
      )}
    </QueryScreen>
  );
}
