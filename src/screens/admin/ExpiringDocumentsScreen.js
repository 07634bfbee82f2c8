import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/common/Avatar';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { DocumentRow } from '../../components/documents/DocumentRow';
import { useExpiringDocumentsQuery } from '../../hooks/documents';
import { CircleCheckIcon } from '../../theme/icons';
import { formatEmployeeNumber, joinParts } from '../../utils/text';

export function ExpiringDocumentsScreen() {
  const { t } = useTranslation();
  const query = useExpiringDocumentsQuery();

  function renderDocument(document) {
    const { owner, docType, dependentName } = document;
    return (
      <DocumentRow
        document={document}
        leading={<Avatar name={owner.fullName} />}
        title={owner.fullName}
        subtitle={joinParts(
          t(`documentTypes.${docType}`),
          dependentName ?? formatEmployeeNumber(owner),
        )}
      />
    );
  }

  return (
    <Screen title={t('documents.expiringTitle')} query={query}>
      <PagedList
        query={query}
        getGroupTitle={({ daysLeft }) =>
          t(daysLeft < 0 ? 'documents.expiredGroup' : 'documents.expiringGroup')
        }
        renderRow={renderDocument}
        empty={{ icon: CircleCheckIcon, tone: 'success', title: t('documents.noneExpiring') }}
      />
    </Screen>
  );
}
