import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionRow } from './OptionSheet';
import { PickerField } from './PickerField';
import { useApproverOptionsQuery } from '../../hooks/users';
import { UsersRoundIcon } from '../../theme/icons';
import { formatEmployeeNumber } from '../../utils/text';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { PagedList } from '../common/PagedList';
import { SearchBar } from '../common/SearchBar';
import { Sheet } from '../common/Sheet';

function ApproverSheet({ title, value, excludedUserId, delegatorId, onPick, onClose }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const query = useApproverOptionsQuery({ search, delegatorId });

  return (
    <Sheet title={title} hasList onClose={onClose}>
      <SearchBar placeholder={t('users.searchPlaceholder')} onSearch={setSearch} />
      <PagedList
        query={query}
        items={query.data?.filter((user) => user.id !== excludedUserId)}
        search={search}
        header={
          !delegatorId && (
            <Card>
              <OptionRow
                title={t('common.hr')}
                subtitle={t('users.noApproverHint')}
                isSelected={value === null}
                onPress={() => onPick(null)}
              />
            </Card>
          )
        }
        renderRow={({ id, fullName, ...user }) => (
          <OptionRow
            leading={<Avatar name={fullName} />}
            title={fullName}
            subtitle={formatEmployeeNumber(user)}
            isSelected={id === value?.id}
            onPress={() => onPick({ id, fullName })}
          />
        )}
        empty={{
          icon: UsersRoundIcon,
          title: t('users.noApproversTitle'),
          message: t('users.noApproversMessage'),
        }}
      />
    </Sheet>
  );
}

/**
 * Picks an approver or, with `delegatorId`, a delegate for that approver. The value is
 * `{ id, fullName }`, or null for the administrators; userIdSchema casts it to the id.
 */
export function ApproverField({ excludedUserId, delegatorId, ...fieldProps }) {
  const { t } = useTranslation();
  return (
    <PickerField
      {...fieldProps}
      placeholder={delegatorId ? undefined : t('common.hr')}
      formatValue={(user) => user.fullName}
      renderPicker={(picker) => (
        <ApproverSheet {...picker} excludedUserId={excludedUserId} delegatorId={delegatorId} />
      )}
    />
  );
}
