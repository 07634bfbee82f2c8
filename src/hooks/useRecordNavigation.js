import { useNavigation } from '@react-navigation/native';

import { useAccount } from './account';
import { useDevice } from './useDevice';
import { getDraft } from '../store/draftStore';

/** Opens a request or a week on the screen that suits its state. */
export function useRecordNavigation() {
  const navigation = useNavigation();
  const { system } = useDevice();
  const account = useAccount();

  return {
    openNewRequest(type, openScreen = navigation.navigate) {
      openScreen('RequestForm', { type, requestId: system.createUuid(), isNew: true });
    },
    openRequest({ id, type, status, userId }) {
      const isOwnDraft = (status === 'draft' && userId === account.id) || getDraft(id);
      navigation.push(isOwnDraft ? 'RequestForm' : 'RequestDetail', { type, requestId: id });
    },
    openWeek({ weekStart, timesheetId }) {
      navigation.navigate('Week', { weekStart, isNew: timesheetId === null });
    },
  };
}
