import { usePagedQuery } from './usePagedQuery';
import { listAuditEntries } from '../services/api/audit';

export function useAuditEntriesQuery(search) {
  return usePagedQuery(['audit'], listAuditEntries, { search });
}
