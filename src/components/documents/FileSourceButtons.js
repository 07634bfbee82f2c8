import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDevice } from '../../hooks/useDevice';
import { useFilePicker } from '../../hooks/useFilePicker';
import { describeError } from '../../i18n/errorMessages';
import { useIsOffline } from '../../store/networkStore';
import { CameraIcon, ImageIcon, PaperclipIcon } from '../../theme/icons';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { AppText, Caption } from '../common/AppText';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Icon } from '../common/Icon';
import { Notice } from '../common/Notice';
import { Touchable } from '../common/Touchable';
import { InlineError } from '../forms/FieldFrame';

const SOURCE_ICONS = { camera: CameraIcon, gallery: ImageIcon, file: PaperclipIcon };

function SourceButton({ label, icon, disabled, onPress }) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, disabled && styles.disabled]}
    >
      <Icon
        icon={icon}
        size={sizes.smallIcon}
        color={disabled ? colors.textMuted : colors.primary}
      />
      <AppText variant="captionMedium" color={disabled ? colors.textMuted : colors.text}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function FileSourceButtons({ onPick }) {
  const { t } = useTranslation();
  const { system } = useDevice();
  const isOffline = useIsOffline();
  const { pickFromSource, errorCode, deniedSource } = useFilePicker(onPick);

  return (
    <>
      <ButtonRow>
        {Object.entries(SOURCE_ICONS).map(([source, icon]) => (
          <SourceButton
            key={source}
            label={t(`documents.sources.${source}`)}
            icon={icon}
            disabled={isOffline}
            onPress={() => pickFromSource(source)}
          />
        ))}
      </ButtonRow>
      {errorCode ? (
        <InlineError message={describeError({ code: errorCode })} />
      ) : (
        <Caption>{t(isOffline ? 'offline.uploadHint' : 'documents.formatHint')}</Caption>
      )}
      {deniedSource && (
        <Notice
          isAlert
          title={t(`documents.denied.${deniedSource}`)}
          message={t('documents.denied.message')}
        >
          <Button
            label={t('documents.openSettings')}
            variant="secondary"
            isCompact
            onPress={system.openSystemSettings}
          />
        </Notice>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  disabled: { backgroundColor: colors.fill },
});
