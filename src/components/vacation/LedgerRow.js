import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MinusIcon, PlusIcon, TreePalmIcon } from '../../theme/icons';
import { colors } from '../../theme/tokens';
import { convertFromLocalDate } from '../../utils/calendar';
import { formatDateRange, formatShortDate } from '../../utils/dateFormat';
import { formatSignedNumber } from '../../utils/numbers';
import { joinParts } from '../../utils/text';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';

function getAppearance({ kind, days }) {
  if (kind === 'taken') return { icon: TreePalmIcon, tone: 'primary' };
  return days < 0 ? { icon: MinusIcon, tone: 'neutral' } : { icon: PlusIcon, tone: 'success' };
}

/** @param {{ entry: import('../../services/api/schema').LedgerEntrySummary }} props */
export function LedgerRow({ entry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { request, requestId, days } = entry;
  const dates = request
    ? formatDateRange(request.startDate, request.endDate)
    : formatShortDate(convertFromLocalDate(entry.createdAt));

  return (
    <ListRow
      {...getAppearance(entry)}
      title={t(`vacation.ledgerTitles.${entry.adjustmentType ?? entry.kind}`, { year: entry.year })}
      subtitle={joinParts(dates, entry.reason)}
      trailing={
        <AppText variant="subtitle" color={days > 0 ? colors.success : colors.text}>
          {formatSignedNumber(days)}
        </AppText>
      }
      onPress={requestId && (() => navigation.push('RequestDetail', { requestId }))}
    />
  );
}
