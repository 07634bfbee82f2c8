/** @import * as Schema from './schema' */
import { httpClient } from './httpClient';

/** @returns {Promise<Schema.InvitationProgress>} */
export function getInvitationProgress() {
  return httpClient.get('/invitations/progress');
}

/** @returns {Promise<Schema.InvitationProgress>} */
export function sendInvitations() {
  return httpClient.post('/invitations/send');
}

/**
 * @param {Schema.PasswordSheetBody} body
 * @returns {Promise<Schema.PasswordSheet>}
 */
export function createPasswordSheet(body) {
  return httpClient.post('/invitations/password-sheet', body);
}
