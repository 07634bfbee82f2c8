import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { InboxIcon } from '../../theme/icons';
import { formatElapsedTime } from '../../utils/dateFormat';
import { ListRow } from '../common/ListRow';

export function PendingDecisionsRow({ counts: { total, oldestSubmittedAt } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={InboxIcon}
      title={total > 0 ? t('processing.toDecide', { count: total }) : t('inbox.emptyTitle')}
      titleVariant="subtitle"
      subtitle={
        oldestSubmittedAt && t('home.oldestWait', { time: formatElapsedTime(oldestSubmittedAt) })
      }
      onPress={() => navigation.navigate('Inbox', { type: undefined })}
    />
  );
}
