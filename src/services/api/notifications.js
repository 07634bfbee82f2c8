/** @import * as Schema from './schema' */
import { httpClient } from './httpClient';

/** @returns {Promise<Schema.PageNotificationSummary>} */
export function listNotifications(params) {
  return httpClient.get('/notifications', params);
}

/**
 * @param {Schema.NotificationReadBody} body
 * @returns {Promise<Schema.UnreadCount>}
 */
export function markNotificationsRead(body) {
  return httpClient.post('/notifications/read', body);
}
