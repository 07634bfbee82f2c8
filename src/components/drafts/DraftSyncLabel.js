import { useTranslation } from 'react-i18next';

import { useQueuedDraft } from '../../hooks/drafts';
import { ToneLabel } from '../common/AppText';

/** Marks the row of a record whose latest content has not reached the server. */
export function DraftSyncLabel({ draftId }) {
  const { t } = useTranslation();
  const draft = useQueuedDraft(draftId);
  if (!draft) return null;
  return (
    <ToneLabel tone={draft.failure ? 'danger' : 'warning'}>
      {t(draft.failure ? 'drafts.needsAttention' : 'drafts.onThisPhone')}
    </ToneLabel>
  );
}
