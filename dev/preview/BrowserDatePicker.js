import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/common/Button';
import { Sheet } from '../../src/components/common/Sheet';
import { spacing } from '../../src/theme/tokens';
import { typography } from '../../src/theme/typography';

export function BrowserDatePicker({ title, value, minimumDate, maximumDate, onPick, onClose }) {
  const { t } = useTranslation();
  const [input, setInput] = useState({ date: value, isValid: true });

  return (
    <Sheet
      title={title}
      onClose={onClose}
      actions={
        <Button
          label={t('common.done')}
          disabled={!input.isValid}
          onPress={() => onPick(input.date)}
        />
      }
    >
      <input
        type="date"
        required
        aria-label={title}
        defaultValue={value}
        min={minimumDate ?? undefined}
        max={maximumDate ?? undefined}
        onChange={({ target }) => setInput({ date: target.value, isValid: target.validity.valid })}
        style={{ ...typography.input, padding: spacing.ms }}
      />
    </Sheet>
  );
}
