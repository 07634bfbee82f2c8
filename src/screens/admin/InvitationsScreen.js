import { useTranslation } from 'react-i18next';

import { ActionBar } from '../../components/common/ActionBar';
import { Button } from '../../components/common/Button';
import { Card, RowGroup } from '../../components/common/Card';
import { Figure, FigureGrid } from '../../components/common/Figure';
import { ListRow } from '../../components/common/ListRow';
import { ProgressBar } from '../../components/common/ProgressBar';
import { QueryScreen } from '../../components/common/Screen';
import { ScrollBody } from '../../components/common/ScrollBody';
import { useInvitationProgressQuery, useSendInvitationsMutation } from '../../hooks/invitations';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { showSuccessToast } from '../../store/toastStore';
import { MailIcon, PrinterIcon, SendIcon } from '../../theme/icons';

const COUNT_TONES = { unsent: 'neutral', queued: 'info', sent: 'success', failed: 'danger' };

function InvitationProgress({ progress }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        icon={MailIcon}
        title={t(progress.queued > 0 ? 'invitations.sending' : 'invitations.byMail')}
        subtitle={t('invitations.explanation')}
      >
        {progress.queued > 0 && (
          <ProgressBar
            ratio={progress.sent / (progress.sent + progress.queued)}
            label={t('invitations.sending')}
          />
        )}
      </ListRow>
      <FigureGrid columnCount={2}>
        {Object.entries(COUNT_TONES).map(([name, tone]) => (
          <Figure
            key={name}
            value={progress[name]}
            label={t(`invitations.counts.${name}`)}
            tone={tone}
          />
        ))}
      </FigureGrid>
    </RowGroup>
  );
}

export function InvitationsScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useInvitationProgressQuery();
  const sendInvitations = useSendInvitationsMutation();
  const sendableCount = query.data && query.data.unsent + query.data.failed;

  const [startSending, isStarting] = useAsyncAction(async () => {
    await sendInvitations();
    showSuccessToast(t('invitations.started'));
  });

  return (
    <QueryScreen title={t('invitations.title')} query={query}>
      {(progress) => (
        <>
          <ScrollBody queries={[query]}>
            <InvitationProgress progress={progress} />
            <Card>
              <ListRow
                icon={PrinterIcon}
                title={t('invitations.sheetTitle')}
                subtitle={t('invitations.sheetHint')}
                onPress={() => navigation.navigate('PasswordSheet')}
              />
            </Card>
          </ScrollBody>
          <ActionBar hint={sendableCount === 0 && t('invitations.nothingToSend')}>
            <Button
              label={t('invitations.send')}
              icon={SendIcon}
              requiresConnection
              disabled={sendableCount === 0}
              isLoading={isStarting}
              onPress={startSending}
            />
          </ActionBar>
        </>
      )}
    </QueryScreen>
  );
}
