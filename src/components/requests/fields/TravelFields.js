import { useTranslation } from 'react-i18next';

import { useAccount } from '../../../hooks/account';
import { DateRangeField } from '../../forms/DateField';
import { FieldPair } from '../../forms/FieldPair';
import { DecimalField, TextField } from '../../forms/TextField';

export function TravelFields() {
  const { t } = useTranslation();
  const { currency } = useAccount().contractor;
  return (
    <>
      <FieldPair names={['origin', 'destination']}>
        <TextField
          name="origin"
          label={t('fields.origin')}
          autoCapitalize="words"
          nextField="destination"
        />
        <TextField name="destination" label={t('fields.destination')} autoCapitalize="words" />
      </FieldPair>
      <DateRangeField startName="departDate" endName="returnDate" />
      <DecimalField name="advanceAmount" label={t('travel.advanceIn', { currency })} isOptional />
      <TextField name="purpose" label={t('fields.purpose')} multiline isOptional />
    </>
  );
}
