import { usePagedQuery } from './usePagedQuery';
import { useResourceMutation } from './useResourceMutation';
import { listNotifications, markNotificationsRead } from '../services/api/notifications';

export function useNotificationsQuery() {
  return usePagedQuery(['notifications'], listNotifications);
}

export function useMarkNotificationsReadMutation() {
  return useResourceMutation('notification', markNotificationsRead);
}
