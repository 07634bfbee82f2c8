import { useTranslation } from 'react-i18next';

import { NotificationRow } from '../../components/account/NotificationRow';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { TextButton } from '../../components/common/TextButton';
import { useAccount } from '../../hooks/account';
import { useDashboardQuery } from '../../hooks/dashboard';
import { useMarkNotificationsReadMutation, useNotificationsQuery } from '../../hooks/notifications';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOffline } from '../../store/networkStore';
import { BellIcon } from '../../theme/icons';

function getDestination({ kind, recordId, params }) {
  if (kind === 'request_action') return ['RequestDetail', { requestId: recordId }];
  if (kind === 'document_expiring') return ['DocumentViewer', { documentId: recordId }];
  return ['Week', { weekStart: params.weekStart }];
}

export function NotificationListScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useNotificationsQuery();
  const isOffline = useIsOffline();
  const unreadCount = useDashboardQuery(useAccount().role).data?.unreadNotificationCount;
  const [markRead] = useAsyncAction(useMarkNotificationsReadMutation());

  function openNotification(notification) {
    if (!notification.readAt && !isOffline) markRead({ ids: [notification.id] });
    navigation.navigate(...getDestination(notification));
  }

  return (
    <Screen
      title={t('notifications.title')}
      query={query}
      headerAction={
        unreadCount > 0 && (
          <TextButton
            label={t('notifications.markAllRead')}
            requiresConnection
            onPress={() => markRead({ ids: null })}
          />
        )
      }
    >
      <PagedList
        query={query}
        renderRow={(notification) => (
          <NotificationRow
            notification={notification}
            onPress={() => openNotification(notification)}
          />
        )}
        empty={{
          icon: BellIcon,
          title: t('notifications.emptyTitle'),
          message: t('notifications.emptyMessage'),
        }}
      />
    </Screen>
  );
}
