import { useTranslation } from 'react-i18next';

import { useClientStatementSummaryQuery, useShareClientStatement } from '../../hooks/reports';
import { useIsOffline } from '../../store/networkStore';
import { FileSpreadsheetIcon, ShareIcon } from '../../theme/icons';
import { colors } from '../../theme/tokens';
import { formatHours } from '../../utils/numbers';
import { joinParts } from '../../utils/text';
import { ActionBar } from '../common/ActionBar';
import { Caption } from '../common/AppText';
import { Button } from '../common/Button';
import { Figure, FigureCard } from '../common/Figure';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { PagedList } from '../common/PagedList';
import { QueryView } from '../common/QueryView';

const TOTAL_NAMES = ['workerCount', 'regularHours', 'overtimeHours'];

export function ClientStatementReport({ month }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const query = useClientStatementSummaryQuery(month);
  const [shareStatement, isSharing] = useShareClientStatement();

  function renderSite({ siteCode, siteName, client, workerCount, regularHours, overtimeHours }) {
    return (
      <ListRow
        title={joinParts(siteCode, siteName)}
        subtitle={client}
        action={
          <IconButton
            icon={ShareIcon}
            label={t('reports.shareSite', { siteCode })}
            color={colors.primary}
            disabled={isOffline || isSharing}
            onPress={() => shareStatement({ month, siteCode })}
          />
        }
      >
        <Caption>
          {joinParts(
            t('reports.workerCount', { count: workerCount }),
            formatHours(regularHours),
            overtimeHours && t('timesheets.dayOvertime', { hours: formatHours(overtimeHours) }),
          )}
        </Caption>
      </ListRow>
    );
  }

  return (
    <QueryView query={query}>
      {(summary) => (
        <>
          <PagedList
            query={query}
            items={summary.sites}
            header={
              <FigureCard minColumnWidth={125}>
                {TOTAL_NAMES.map((name) => (
                  <Figure key={name} value={summary[name]} label={t(`reports.totals.${name}`)} />
                ))}
              </FigureCard>
            }
            getKey={(site) => site.siteCode}
            renderRow={renderSite}
            empty={{
              icon: FileSpreadsheetIcon,
              title: t('reports.emptyTitle'),
              message: t('reports.emptyMessage'),
            }}
          />
          {summary.sites.length > 0 && (
            <ActionBar>
              <Button
                label={t('reports.shareAllSites')}
                icon={ShareIcon}
                requiresConnection
                isLoading={isSharing}
                onPress={() => shareStatement({ month })}
              />
            </ActionBar>
          )}
        </>
      )}
    </QueryView>
  );
}
