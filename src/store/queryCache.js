/** The cache of server data, and its copy in device storage. */
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';

/** A stored cache with another version is dropped; its data is fetched again. */
const QUERY_FORMAT_VERSION = '1';
const STALE_TIME_MS = 30_000;
// Android limits one AsyncStorage value to about 2 MB, and a character takes up to 3 bytes.
const MAX_STORED_CHARACTER_COUNT = 600_000;

/** Maps a changed resource to the first key segment of every query that shows it. */
const QUERY_ROOTS_BY_RESOURCE = {
  request: [
    'requests',
    'dashboard',
    'approvals',
    'processing',
    'vacation',
    'timesheets',
    'team',
    'roster',
    'documents',
    'dependents',
    'reports',
  ],
  timesheet: ['timesheets', 'dashboard', 'approvals', 'team', 'reports'],
  vacation: ['vacation', 'dashboard', 'requests', 'audit'],
  user: [
    'account',
    'users',
    'dashboard',
    'approvals',
    'requests',
    'timesheets',
    'team',
    'roster',
    'candidates',
    'delegations',
    'invitations',
    'processing',
    'reports',
    'vacation',
    'audit',
  ],
  contractor: ['account', 'contractor', 'dashboard', 'requests', 'timesheets', 'vacation', 'audit'],
  holiday: ['holidays', 'reports', 'dashboard', 'requests', 'timesheets', 'vacation', 'audit'],
  document: ['documents', 'dashboard', 'candidates'],
  dependent: ['dependents', 'documents'],
  candidate: ['candidates'],
  site: ['sites', 'roster', 'audit'],
  delegation: [
    'delegations',
    'requests',
    'timesheets',
    'dashboard',
    'approvals',
    'users',
    'team',
    'audit',
  ],
  notification: ['notifications', 'dashboard'],
  invitation: ['invitations', 'users'],
};

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      // The cache lasts as long as the session, so every opened record is readable offline.
      queries: { staleTime: STALE_TIME_MS, gcTime: Infinity, retry: false },
      // A write must fail while offline, not wait and run unattended later.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export async function invalidateResources(queryClient, resources) {
  const queryRoots = resources.flatMap((resource) => QUERY_ROOTS_BY_RESOURCE[resource] ?? []);
  const predicate = ({ queryKey }) => queryRoots.includes(queryKey[0]);
  const firstFetchCount = queryClient.isFetching({
    predicate: (query) => predicate(query) && query.state.data === undefined,
  });

  await queryClient.invalidateQueries({ predicate });
  // Invalidation does not restart a first fetch, whose response may predate the change.
  if (firstFetchCount > 0) await queryClient.invalidateQueries({ predicate });
}

function truncateToFirstPage(data) {
  if (!data?.pages) return data;
  return { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

/** A query whose last refetch failed is stored with the data that it still holds. */
function buildStoredQuery(query) {
  const data = truncateToFirstPage(query.state.data);
  const resetState = { status: 'success', error: null, fetchFailureReason: null };
  return { ...query, state: { ...query.state, ...resetState, data, isInvalidated: true } };
}

/** Serializes the most recently updated queries that fit in one storage value. */
export function serializeQueryCache(persistedClient) {
  const newestQueries = persistedClient.clientState.queries
    .map(buildStoredQuery)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);

  const queries = [];
  let characterCount = 0;
  for (const query of newestQueries) {
    const queryLength = JSON.stringify(query).length;
    if (characterCount + queryLength > MAX_STORED_CHARACTER_COUNT) continue;
    characterCount += queryLength;
    queries.push(query);
  }
  return JSON.stringify({ ...persistedClient, clientState: { queries, mutations: [] } });
}

export function createPersistOptions(userStorage) {
  return {
    persister: createAsyncStoragePersister({
      storage: userStorage,
      key: 'queries',
      serialize: serializeQueryCache,
    }),
    buster: QUERY_FORMAT_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.state.data !== undefined && !query.meta?.isTemporary,
    },
  };
}
