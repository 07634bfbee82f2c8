import { useTranslation } from 'react-i18next';

import { useRequestLimitsQuery } from '../../../hooks/requests';
import { DateField } from '../../forms/DateField';
import { SiteField } from '../../forms/SiteField';
import { TextField } from '../../forms/TextField';
import { BlockingRequestNotice } from '../BlockingRequestNotice';

/** The fields of a mobilization or a demobilization. */
export function MobilizationFields({ type }) {
  const { t } = useTranslation();
  const { data: limits } = useRequestLimitsQuery();
  const blockingRequest =
    type === 'mobilization' ? limits?.openDemobilization : limits?.openMobilization;

  return (
    <>
      <BlockingRequestNotice request={blockingRequest} />
      <SiteField name="siteCode" />
      <DateField
        name="effectiveDate"
        label={t('fields.effectiveDate')}
        hint={t(`mobilization.dateHints.${type}`)}
      />
      <TextField name="reason" label={t('fields.reason')} multiline isOptional />
    </>
  );
}
