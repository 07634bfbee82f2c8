import { useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';

import { ActionBar } from '../../components/common/ActionBar';
import { Caption } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { ScrollBody } from '../../components/common/ScrollBody';
import { PersonHeader } from '../../components/people/PersonHeader';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDevice } from '../../hooks/useDevice';
import { InfoIcon, ShareIcon } from '../../theme/icons';
import { colors, spacing } from '../../theme/tokens';
import { typography } from '../../theme/typography';

export function TemporaryPasswordScreen({ route, navigation }) {
  const { user, temporaryPassword } = route.params;
  const { t } = useTranslation();
  const { system } = useDevice();
  // Direction marks around the password would be copied with it and make it wrong.
  const [shareLogin] = useAsyncAction(() =>
    system.shareText(
      t('users.loginMessage', {
        email: user.email,
        temporaryPassword,
        interpolation: { escapeValue: false },
      }),
    ),
  );

  return (
    <Screen title={t('users.temporaryPassword')}>
      <ScrollBody gap={spacing.md}>
        <PersonHeader name={user.fullName} subtitle={user.email} status={user.status} />
        <Card isPadded>
          <Caption isCentered>{t('users.temporaryPasswordValidity')}</Caption>
          <Text selectable style={styles.password}>
            {temporaryPassword}
          </Text>
        </Card>
        <Notice icon={InfoIcon} message={t('users.temporaryPasswordHint')} />
      </ScrollBody>
      <ActionBar worksOffline>
        <Button
          label={t('common.share')}
          variant="secondary"
          icon={ShareIcon}
          onPress={shareLogin}
        />
        <Button label={t('common.done')} onPress={navigation.goBack} />
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  password: {
    ...typography.headline,
    color: colors.text,
    textAlign: 'center',
    writingDirection: 'ltr',
  },
});
