import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useResourceMutation } from './useResourceMutation';
import { getAccount, updatePreferences } from '../services/api/account';
import { useIsOffline } from '../store/networkStore';
import { saveAccount } from '../store/sessionLifecycle';
import { useSessionStore } from '../store/sessionStore';
import { getToday, getWeekStart } from '../utils/calendar';

/** @returns {import('../services/api/schema').Account} */
export function useAccount() {
  return useSessionStore((state) => state.account);
}

export function useIsAdmin() {
  return useAccount().role === 'admin';
}

/** The date in the contractor's time zone. */
export function useToday() {
  return getToday(useAccount().contractor.timeZone);
}

/** The start of the contractor's week that contains `date`, or today. */
export function useWeekStart(date) {
  const today = useToday();
  return getWeekStart(date ?? today, useAccount().contractor.weekStartDay);
}

export function useUpdatePreferencesMutation() {
  const { version } = useAccount();
  return useResourceMutation('user', async (preferences) =>
    saveAccount(await updatePreferences({ ...preferences, version })),
  );
}

/** Keeps the stored account current, and tells the server the language for the user's mail. */
export function useAccountSync() {
  const { language } = useTranslation().i18n;
  const account = useAccount();
  const isOffline = useIsOffline();
  const savePreferences = useUpdatePreferencesMutation();

  useQuery({
    queryKey: ['account'],
    queryFn: async () => {
      const currentAccount = await getAccount();
      await saveAccount(currentAccount);
      return currentAccount;
    },
    initialData: account,
    meta: { isTemporary: true },
  });

  // Not repeated when the account changes: two phones in different languages would never settle.
  const saveMailLanguage = useEffectEvent(() => {
    // A failure needs no message, because the next reconnection or start tries again.
    if (account.language !== language) savePreferences({ language }).catch(() => {});
  });
  useEffect(() => {
    if (!isOffline) saveMailLanguage();
  }, [isOffline, language]);
}
