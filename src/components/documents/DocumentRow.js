import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../hooks/account';
import { FileTextIcon, ImageIcon } from '../../theme/icons';
import { countDaysBetween } from '../../utils/calendar';
import { formatShortDate } from '../../utils/dateFormat';
import { formatByteCount } from '../../utils/numbers';
import { joinParts } from '../../utils/text';
import { Caption, ToneLabel } from '../common/AppText';
import { IconCircle } from '../common/Icon';
import { ListRow } from '../common/ListRow';

const EXPIRY_WARNING_DAYS = 90;

function ExpiryLabel({ document: { expiryDate, isCurrent = true } }) {
  const { t } = useTranslation();
  const daysLeft = countDaysBetween(useToday(), expiryDate);
  const text = t(daysLeft < 0 ? 'documents.expiredOn' : 'documents.expiresOn', {
    date: formatShortDate(expiryDate),
  });
  if (!isCurrent || daysLeft > EXPIRY_WARNING_DAYS) return <Caption>{text}</Caption>;
  return <ToneLabel tone={daysLeft < 0 ? 'danger' : 'warning'}>{text}</ToneLabel>;
}

export function FileIcon({ mimeType }) {
  return <IconCircle icon={mimeType.startsWith('image/') ? ImageIcon : FileTextIcon} isSquare />;
}

/** A stored file, which opens in the viewer. */
export function DocumentRow({ document, ...rowProps }) {
  const navigation = useNavigation();
  const format = document.mimeType.split('/')[1].toUpperCase();

  return (
    <ListRow
      leading={<FileIcon mimeType={document.mimeType} />}
      title={document.fileName}
      subtitle={joinParts(format, formatByteCount(document.sizeBytes), document.dependentName)}
      onPress={() =>
        navigation.navigate('DocumentViewer', {
          documentId: document.id,
          fileName: document.fileName,
        })
      }
      {...rowProps}
    >
      {document.expiryDate && <ExpiryLabel document={document} />}
    </ListRow>
  );
}
