import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CommentSheet } from './CommentSheet';
import { ProcessSheet } from './ProcessSheet';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { showSuccessToast } from '../../store/toastStore';
import { CheckIcon } from '../../theme/icons';
import { ActionBar } from '../common/ActionBar';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';

/** In the order of the bar. */
const BUTTONS_BY_ACTION = {
  withdraw: { variant: 'secondaryDanger' },
  cancel: { variant: 'secondaryDanger' },
  reject: { variant: 'secondaryDanger' },
  return: { variant: 'secondary' },
  approve: { variant: 'success', icon: CheckIcon },
  process: { variant: 'primary' },
};
const COMMENT_ACTIONS = ['reject', 'return', 'cancel'];
const QUEUE_ACTIONS = ['approve', 'reject', 'return', 'process'];

/** The buttons for the `allowedActions` of a request or a timesheet, and their sheets. */
export function ItemActions({ item, postAction }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openAction, setOpenAction] = useState(null);
  const closeSheet = () => setOpenAction(null);
  const actions = Object.keys(BUTTONS_BY_ACTION).filter((action) =>
    item.allowedActions.includes(action),
  );

  async function runAction(action, fields) {
    await postAction({ id: item.id, version: item.version, action, ...fields });
    showSuccessToast(t(`decisions.toasts.${action}`));
    if (QUEUE_ACTIONS.includes(action) && navigation.isFocused()) navigation.goBack();
  }

  const [approveItem, isApproving] = useAsyncAction(() => runAction('approve'));
  const runOpenAction = (fields) => runAction(openAction, fields);

  return (
    <>
      {actions.length > 0 && (
        <ActionBar>
          {actions.map((action) => (
            <Button
              key={action}
              {...BUTTONS_BY_ACTION[action]}
              label={t(`actions.${action}`)}
              requiresConnection
              disabled={isApproving}
              isLoading={action === 'approve' && isApproving}
              onPress={action === 'approve' ? approveItem : () => setOpenAction(action)}
            />
          ))}
        </ActionBar>
      )}
      {COMMENT_ACTIONS.includes(openAction) && (
        <CommentSheet
          action={openAction}
          owner={item.owner}
          isAllowed={actions.includes(openAction)}
          onSubmit={runOpenAction}
          onClose={closeSheet}
        />
      )}
      {openAction === 'process' && <ProcessSheet onSubmit={runOpenAction} onClose={closeSheet} />}
      {openAction === 'withdraw' && (
        <ConfirmSheet
          title={t('decisions.withdraw.title')}
          message={t('decisions.withdraw.message')}
          confirmLabel={t('actions.withdraw')}
          onConfirm={runOpenAction}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
