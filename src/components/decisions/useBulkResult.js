import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '../../i18n/errorMessages';
import { showSuccessToast } from '../../store/toastStore';
import { colors, tones } from '../../theme/tokens';
import { isStaleCode } from '../../utils/errorCodes';
import { describeItem } from '../../utils/requestText';
import { joinParts } from '../../utils/text';
import { Caption } from '../common/AppText';
import { Notice } from '../common/Notice';
import { TextButton } from '../common/TextButton';

/** Returns the handler of a bulk action's results, and the notice that lists its failures. */
export function useBulkResult(selection, successKey) {
  const { t } = useTranslation();
  const [outcome, setOutcome] = useState(null);

  function showResults({ results }) {
    const failures = results
      .filter((result) => result.error)
      .map(({ id, error }) => ({ item: selection.items.find((item) => item.id === id), error }));
    const successMessage = t(successKey, { count: results.length - failures.length });
    selection.stopSelecting();
    setOutcome(failures.length > 0 ? { failures, successMessage } : null);
    if (failures.length === 0) showSuccessToast(successMessage);
  }

  const failureNotice = outcome && (
    <Notice
      isAlert
      title={joinParts(
        outcome.successMessage,
        t('selection.failedCount', { count: outcome.failures.length }),
      )}
    >
      {outcome.failures.map(({ item, error }) => (
        <Caption key={item.id} color={colors.text}>
          {joinParts(
            item.owner.fullName,
            describeItem(item),
            isStaleCode(error.code) ? t('selection.itemChanged') : describeError(error),
          )}
        </Caption>
      ))}
      <TextButton
        label={t('common.dismiss')}
        color={tones.warning.text}
        onPress={() => setOutcome(null)}
      />
    </Notice>
  );

  return { showResults, failureNotice };
}
