import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/account';
import { useRefusedDrafts } from '../../hooks/drafts';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { CalendarClockIcon, SmartphoneIcon, UndoIcon } from '../../theme/icons';
import { Notice } from '../common/Notice';

function RefusedDraftPrompt() {
  const { t } = useTranslation();
  const { openRequest, openWeek } = useRecordNavigation();
  const drafts = useRefusedDrafts();
  const [draft] = drafts;
  if (!draft) return null;

  const openDraft = () =>
    draft.kind === 'request' ? openRequest(draft) : openWeek({ weekStart: draft.id });
  return (
    <Notice
      tone="danger"
      icon={SmartphoneIcon}
      title={t('home.refusedDrafts', { count: drafts.length })}
      onPress={openDraft}
    />
  );
}

/** What the user should do next about their own records. */
export function Prompts({
  dashboard: { returnedRequests, returnedTimesheets, unsubmittedLastWeek },
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openWeek } = useRecordNavigation();

  const listRouteName = useAccount().role === 'employee' ? 'Requests' : 'RequestList';

  function openReturnedRequests() {
    if (returnedRequests.count > 1) navigation.navigate(listRouteName, { status: 'returned' });
    else navigation.navigate('RequestDetail', { requestId: returnedRequests.newestId });
  }

  return (
    <>
      <RefusedDraftPrompt />
      {returnedRequests.count > 0 && (
        <Notice
          icon={UndoIcon}
          title={t('home.returnedRequests', { count: returnedRequests.count })}
          onPress={openReturnedRequests}
        />
      )}
      {returnedTimesheets.length > 0 && (
        <Notice
          icon={UndoIcon}
          title={t('home.returnedTimesheets', { count: returnedTimesheets.length })}
          onPress={() => openWeek(returnedTimesheets[0])}
        />
      )}
      {unsubmittedLastWeek && (
        <Notice
          icon={CalendarClockIcon}
          title={t('home.submitLastWeek')}
          onPress={() => openWeek(unsubmittedLastWeek)}
        />
      )}
    </>
  );
}
