import { useTranslation } from 'react-i18next';

import { LanguageSheet } from '../../components/account/LanguageSheet';
import { SignOutButton } from '../../components/account/SignOutButton';
import { RowGroup } from '../../components/common/Card';
import { FactList } from '../../components/common/FactList';
import { Icon } from '../../components/common/Icon';
import { LinkRow } from '../../components/common/LinkRow';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { ScrollBody } from '../../components/common/ScrollBody';
import { SwitchRow } from '../../components/forms/SwitchField';
import { PersonHeader } from '../../components/people/PersonHeader';
import { RecordLinks } from '../../components/people/RecordLinks';
import { useAccount, useUpdatePreferencesMutation } from '../../hooks/account';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useIsOffline } from '../../store/networkStore';
import { KeyRoundIcon, LanguagesIcon, MailIcon } from '../../theme/icons';
import { colors } from '../../theme/tokens';
import { joinParts } from '../../utils/text';

function MailSwitchRow() {
  const { t } = useTranslation();
  const { receivesNotificationMail } = useAccount();
  const isOffline = useIsOffline();
  const [savePreferences, isSaving] = useAsyncAction(useUpdatePreferencesMutation());

  return (
    <SwitchRow
      leading={<Icon icon={MailIcon} color={colors.primary} />}
      title={t('account.mailUpdates')}
      subtitle={t(isOffline ? 'offline.writeHint' : 'account.mailUpdatesHint')}
      value={isSaving ? !receivesNotificationMail : receivesNotificationMail}
      disabled={isOffline || isSaving}
      onChange={(value) => savePreferences({ receivesNotificationMail: value })}
    />
  );
}

export function AccountScreen() {
  const { t } = useTranslation();
  const account = useAccount();
  const languageSheet = useDisclosure();

  return (
    <Screen title={t('tabs.Profile')}>
      <ScrollBody>
        <PersonHeader
          name={account.fullName}
          subtitle={joinParts(t(`roles.${account.role}`), account.email)}
        />
        <FactList
          facts={[
            [t('fields.employeeNumber'), account.employeeNumber],
            [t('fields.contractor'), account.contractor.name],
            [t('fields.approver'), account.approver?.fullName ?? t('common.hr')],
            [t('fields.siteCode'), account.currentSiteCode],
          ]}
        />
        <RecordLinks user={account} />
        <RowGroup>
          <ListRow
            leading={<Icon icon={LanguagesIcon} color={colors.primary} />}
            title={t('account.language')}
            subtitle={t('languageName')}
            onPress={languageSheet.open}
          />
          <MailSwitchRow />
          <LinkRow
            icon={KeyRoundIcon}
            title={t('auth.changePasswordTitle')}
            routeName="PasswordForm"
          />
        </RowGroup>
        <SignOutButton />
      </ScrollBody>
      {languageSheet.isOpen && <LanguageSheet onClose={languageSheet.close} />}
    </Screen>
  );
}
