/** @import * as Schema from './schema' */
import { httpClient, sendAnonymousCall } from './httpClient';

function postAnonymously(url, data) {
  return sendAnonymousCall({ method: 'post', url, data });
}

/**
 * @param {Schema.LoginBody} body
 * @returns {Promise<Schema.ChallengeStep | Schema.AuthenticatedStep>}
 */
export function signIn(body) {
  return postAnonymously('/auth/login', body);
}

/**
 * @param {Schema.VerifyCodeBody} body
 * @returns {Promise<Schema.ChallengeStep | Schema.AuthenticatedStep>}
 */
export function verifyCode(body) {
  return postAnonymously('/auth/verify-code', body);
}

/** @param {Schema.ChallengeBody} body */
export function resendCode(body) {
  return postAnonymously('/auth/resend-code', body);
}

/**
 * @param {Schema.SetPasswordBody} body
 * @returns {Promise<Schema.AuthenticatedStep>}
 */
export function setPassword(body) {
  return postAnonymously('/auth/set-password', body);
}

/**
 * @param {Schema.ForgotPasswordBody} body
 * @returns {Promise<Schema.ChallengeStep>}
 */
export function requestPasswordReset(body) {
  return postAnonymously('/auth/forgot-password', body);
}

/** @param {Schema.ChangePasswordBody} body */
export function updatePassword(body) {
  return httpClient.post('/auth/change-password', body);
}

/** Never rejects: if the call is lost, the server ends the session after its inactivity timeout. */
export function revokeSession(refreshToken) {
  return postAnonymously('/auth/logout', { refreshToken }).catch(() => {});
}
