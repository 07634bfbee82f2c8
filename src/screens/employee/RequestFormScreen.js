import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/common/Screen';
import { DraftFormFallback } from '../../components/drafts/DraftFormFallback';
import { RequestForm } from '../../components/requests/RequestForm';
import { useAccount, useToday } from '../../hooks/account';
import { useRequestQuery } from '../../hooks/requests';
import { getDraft } from '../../store/draftStore';
import { buildDefaultPayload, convertDraftToRequest } from '../../utils/requestForm';

export function RequestFormScreen({ route }) {
  const { requestId: id, type, isNew } = route.params;
  const { t } = useTranslation();
  const { currentSiteCode } = useAccount();
  const today = useToday();

  // Read once: the form must stay open when a sync takes the draft out of the queue.
  const [localRequest] = useState(() => {
    const draft = getDraft(id);
    if (draft) return convertDraftToRequest(draft);
    if (!isNew) return null;
    const payload = buildDefaultPayload(type, { today, currentSiteCode });
    return { id, type, status: 'draft', payload, documents: [], version: null };
  });
  const query = useRequestQuery(id, { enabled: localRequest?.version !== null });
  const initialRequest = localRequest ?? query.data;

  return (
    <Screen title={t(`requestTypes.${type}`)}>
      {initialRequest ? (
        <RequestForm initialRequest={initialRequest} request={query.data} isNew={isNew} />
      ) : (
        <DraftFormFallback query={query} />
      )}
    </Screen>
  );
}
