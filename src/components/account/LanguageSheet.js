import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDevice } from '../../hooks/useDevice';
import { saveLanguage } from '../../i18n/languageSetting';
import { buildLanguageOptions } from '../../utils/options';
import { OptionSheet } from '../forms/OptionSheet';

export function LanguageSheet({ onClose }) {
  const { t, i18n } = useTranslation();
  const device = useDevice();
  const [changeLanguage] = useAsyncAction(async (language) => {
    onClose();
    await saveLanguage(device, language);
  });

  return (
    <OptionSheet
      title={t('account.language')}
      message={t('account.languageHint')}
      options={buildLanguageOptions()}
      value={i18n.language}
      onPick={changeLanguage}
      onClose={onClose}
    />
  );
}
