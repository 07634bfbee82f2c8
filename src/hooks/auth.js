import { useNavigation } from '@react-navigation/native';

import { useResourceMutation } from './useResourceMutation';
import * as authApi from '../services/api/auth';
import { removeAllDrafts } from '../store/draftStore';
import { endSession, startSession } from '../store/sessionLifecycle';
import { useSessionStore } from '../store/sessionStore';

const ROUTE_NAMES_BY_STEP = { verify_code: 'VerifyCode', set_password: 'SetPassword' };

/** The calls of signing in. Each one opens the next step, or starts the session. */
export function useSignInSteps() {
  const navigation = useNavigation();

  async function runStep(sendStep, body) {
    const result = await sendStep(body);
    if (result.step === 'authenticated') return startSession(result);
    const params = { challengeToken: result.challengeToken, email: body.email };
    const routes = [
      navigation.getState().routes[0],
      { name: ROUTE_NAMES_BY_STEP[result.step], params },
    ];
    return navigation.reset({ index: 1, routes });
  }

  return {
    signIn: (body) => runStep(authApi.signIn, body),
    verifyCode: (body) => runStep(authApi.verifyCode, body),
    setPassword: (body) => runStep(authApi.setPassword, body),
    requestPasswordReset: (body) => runStep(authApi.requestPasswordReset, body),
    resendCode: authApi.resendCode,
  };
}

export async function signOut() {
  authApi.revokeSession(useSessionStore.getState().tokens.refreshToken);
  try {
    await removeAllDrafts();
  } finally {
    await endSession();
  }
}

export function useUpdatePasswordMutation() {
  return useResourceMutation('user', authApi.updatePassword);
}
