import { useTranslation } from 'react-i18next';

import { Skeleton } from './Skeleton';
import { StateView } from './StateView';
import { describeError } from '../../i18n/errorMessages';
import { useIsOffline } from '../../store/networkStore';
import { CloudOffIcon, SearchXIcon, WifiOffIcon } from '../../theme/icons';

/** Cached data must not outlive the user's access to the record. */
export function hasVisibleData(query) {
  return query.data !== undefined && query.error?.code !== 'not_found';
}

/** What to show in place of a query that has no data: not found, offline, failed or loading. */
export function QueryFallback({ query }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  if (query.error?.code === 'not_found') {
    return (
      <StateView
        icon={SearchXIcon}
        tone="neutral"
        title={t('errors.not_found')}
        message={t('states.notFoundMessage')}
      />
    );
  }
  if (isOffline) {
    return (
      <StateView
        icon={WifiOffIcon}
        tone="neutral"
        title={t('states.notCachedTitle')}
        message={t('states.notCachedMessage')}
      />
    );
  }
  if (!query.error || query.isFetching) return <Skeleton />;

  const isTimeout = query.error.code === 'timeout';
  return (
    <StateView
      icon={CloudOffIcon}
      tone="neutral"
      title={t(isTimeout ? 'states.timeoutTitle' : 'states.errorTitle')}
      message={isTimeout ? t('states.timeoutMessage') : describeError(query.error)}
      action={{ label: t('common.retry'), variant: 'secondary', onPress: query.refetch }}
    />
  );
}

/** Renders `children(data)`, or the state that explains why there is no data. */
export function QueryView({ query, children }) {
  return hasVisibleData(query) ? children(query.data) : <QueryFallback query={query} />;
}
