import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { ITEM_TYPE_ICONS } from '../../theme/appearances';
import { getDisplayStatus, getItemTitle, summarizeRequest } from '../../utils/requestText';
import { StatusBadge } from '../common/Badge';
import { ListRow } from '../common/ListRow';
import { DraftSyncLabel } from '../drafts/DraftSyncLabel';

export function RequestRow({ request, status = getDisplayStatus(request), children }) {
  const { openRequest } = useRecordNavigation();
  return (
    <ListRow
      icon={ITEM_TYPE_ICONS[request.type]}
      title={getItemTitle(request)}
      subtitle={summarizeRequest(request)}
      badge={<StatusBadge status={status} />}
      onPress={() => openRequest(request)}
    >
      <DraftSyncLabel draftId={request.id} />
      {children}
    </ListRow>
  );
}
