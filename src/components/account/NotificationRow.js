import { useTranslation } from 'react-i18next';

import { ACTION_APPEARANCES } from '../../theme/appearances';
import { CalendarClockIcon, FileClockIcon } from '../../theme/icons';
import { formatShortDate, formatTimestamp, formatWeek } from '../../utils/dateFormat';
import { joinParts } from '../../utils/text';
import { Caption } from '../common/AppText';
import { Badge } from '../common/Badge';
import { ListRow } from '../common/ListRow';

function describeNotification({ kind, params }, t) {
  const week = params.weekStart && formatWeek(params.weekStart);
  if (kind === 'timesheet_missing') {
    return {
      icon: CalendarClockIcon,
      tone: 'warning',
      title: t('notifications.timesheetMissing'),
      subtitle: week,
    };
  }
  if (kind === 'document_expiring') {
    return {
      icon: FileClockIcon,
      tone: 'warning',
      title: t('notifications.documentExpiring', {
        type: t(`documentTypes.${params.docType}`),
        date: formatShortDate(params.expiryDate),
      }),
      subtitle: params.personName,
    };
  }
  return {
    ...ACTION_APPEARANCES[params.action],
    title: t(`history.${params.action}`, { name: params.actorName }),
    subtitle: joinParts(
      t(`itemTypes.${params.requestType ?? 'timesheet'}`),
      week ?? t('requests.number', { number: params.number }),
    ),
  };
}

export function NotificationRow({ notification, onPress }) {
  const { t } = useTranslation();
  return (
    <ListRow
      {...describeNotification(notification, t)}
      badge={!notification.readAt && <Badge label={t('notifications.unread')} tone="primary" />}
      onPress={onPress}
    >
      <Caption>{formatTimestamp(notification.createdAt)}</Caption>
    </ListRow>
  );
}
