import { useTranslation } from 'react-i18next';

import { BlockingRequestNotice } from './BlockingRequestNotice';
import { FileClockIcon, TimerIcon, TreePalmIcon, UsersRoundIcon } from '../../theme/icons';
import { formatDateRange, formatShortDate, formatWeek } from '../../utils/dateFormat';
import { joinParts } from '../../utils/text';
import { Caption } from '../common/AppText';
import { RowGroup } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

function VacationFactRows({
  facts: { balance, daysLeftAfter, teammateAbsences, absentTeammateCount },
}) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        icon={TreePalmIcon}
        title={
          daysLeftAfter === null
            ? t('vacation.notDeducted')
            : t('vacation.leftAfterThis', { count: daysLeftAfter })
        }
        subtitle={t('vacation.entitlementAndTaken', balance)}
      />
      <ListRow
        icon={UsersRoundIcon}
        tone={absentTeammateCount > 0 ? 'warning' : 'success'}
        title={t('vacation.teammatesAway', { count: absentTeammateCount })}
      >
        {teammateAbsences.map(({ requestId, owner, startDate, endDate }) => (
          <Caption key={requestId}>
            {joinParts(owner.fullName, formatDateRange(startDate, endDate))}
          </Caption>
        ))}
      </ListRow>
    </RowGroup>
  );
}

/** @param {{ facts: import('../../services/api/schema').RequestFacts }} props */
export function DecisionFacts({
  facts: { vacation, overtime, blockingRequest, expiredDocuments },
}) {
  const { t } = useTranslation();
  if (!vacation && !overtime && !blockingRequest && expiredDocuments.length === 0) return null;

  return (
    <Section title={t('decisions.factsTitle')}>
      {vacation && <VacationFactRows facts={vacation} />}
      <RowGroup>
        {overtime && (
          <ListRow
            icon={TimerIcon}
            title={t('overtime.leftThatWeek', overtime)}
            subtitle={joinParts(formatWeek(overtime.weekStart), t('overtime.includesThis'))}
          />
        )}
        {expiredDocuments.map(({ id, docType, expiryDate }) => (
          <ListRow
            key={id}
            icon={FileClockIcon}
            tone="danger"
            title={t('documents.willHaveExpired', { type: t(`documentTypes.${docType}`) })}
            subtitle={t('documents.validUntil', { date: formatShortDate(expiryDate) })}
          />
        ))}
      </RowGroup>
      <BlockingRequestNotice request={blockingRequest} />
    </Section>
  );
}
