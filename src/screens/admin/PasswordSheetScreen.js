import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '../../components/common/ActionBar';
import { Button } from '../../components/common/Button';
import { CheckboxRow } from '../../components/common/Checkbox';
import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { FilterChips } from '../../components/common/FilterChips';
import { LeaveConfirmation } from '../../components/common/LeaveConfirmation';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { SearchBar } from '../../components/common/SearchBar';
import { StateView } from '../../components/common/StateView';
import { useAccount } from '../../hooks/account';
import { useCreatePasswordSheetMutation } from '../../hooks/invitations';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDevice } from '../../hooks/useDevice';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useUsersQuery } from '../../hooks/users';
import { useSelection } from '../../hooks/useSelection';
import { PrinterIcon, ShareIcon, UsersRoundIcon } from '../../theme/icons';
import { MAX_PASSWORD_SHEET_USER_COUNT } from '../../utils/limits';
import { buildOptions } from '../../utils/options';
import { buildPasswordSheetHtml } from '../../utils/passwordSheet';
import { formatEmployeeNumber } from '../../utils/text';

function SheetReadyScreen({ rows }) {
  const { t } = useTranslation();
  const { files } = useDevice();
  const [isShared, setIsShared] = useState(false);

  const [shareSheet, isSharing] = useAsyncAction(async () => {
    const file = await files.printToFile(buildPasswordSheetHtml(rows), 'crewdesk-passwords');
    await files.shareFile(file);
    setIsShared(true);
  });

  return (
    <Screen title={t('invitations.sheetTitle')}>
      <StateView
        icon={PrinterIcon}
        tone="success"
        title={t('invitations.sheetReadyTitle')}
        message={t('invitations.sheetReadyMessage')}
        action={{
          label: t('invitations.shareSheet'),
          icon: ShareIcon,
          isLoading: isSharing,
          onPress: shareSheet,
        }}
      />
      <LeaveConfirmation isGuarding={!isShared} message={t('invitations.sheetReadyMessage')} />
    </Screen>
  );
}

export function PasswordSheetScreen() {
  const { t } = useTranslation();
  const account = useAccount();
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState('invited');
  const query = useUsersQuery({ search, status });
  const selection = useSelection(MAX_PASSWORD_SHEET_USER_COUNT);
  const createPasswordSheet = useCreatePasswordSheetMutation();
  const confirmation = useDisclosure();
  // Kept until the user leaves, so a cancelled or failed share can be repeated.
  const [rows, setRows] = useState(null);

  async function createPasswords() {
    const sheet = await createPasswordSheet({ userIds: selection.items.map(({ id }) => id) });
    setRows(sheet.rows);
  }

  if (rows) return <SheetReadyScreen rows={rows} />;

  return (
    <Screen title={t('invitations.sheetTitle')} query={query}>
      <SearchBar placeholder={t('users.searchPlaceholder')} onSearch={setSearch} />
      <FilterChips
        options={buildOptions(['invited', 'active'], 'statuses')}
        value={status}
        onChange={setStatus}
      />
      <PagedList
        query={query}
        items={query.data?.filter((user) => user.id !== account.id)}
        search={search}
        renderRow={(user) => (
          <CheckboxRow
            title={user.fullName}
            subtitle={formatEmployeeNumber(user)}
            isChecked={selection.hasItem(user)}
            onPress={() => selection.toggleItem(user)}
          />
        )}
        empty={{
          icon: UsersRoundIcon,
          title: t('users.emptyTitle'),
          message: t('users.emptyMessage'),
        }}
      />
      <ActionBar
        hint={t('invitations.selectedOfMax', {
          value: selection.items.length,
          max: MAX_PASSWORD_SHEET_USER_COUNT,
        })}
      >
        <Button
          label={t('invitations.createSheet')}
          icon={PrinterIcon}
          requiresConnection
          disabled={selection.items.length === 0}
          onPress={confirmation.open}
        />
      </ActionBar>
      {confirmation.isOpen && (
        <ConfirmSheet
          title={t('invitations.sheetConfirmTitle')}
          message={t('invitations.sheetConfirmMessage')}
          confirmLabel={t('invitations.createSheet')}
          variant="primary"
          onConfirm={createPasswords}
          onClose={confirmation.close}
        />
      )}
    </Screen>
  );
}
