import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import { IconButton } from './IconButton';
import { useOnChange } from '../../hooks/useOnChange';
import { SearchIcon, XIcon } from '../../theme/icons';
import { colors, spacing } from '../../theme/tokens';
import { normalizeDigits } from '../../utils/numbers';
import { TextBox } from '../forms/TextBox';

const SEARCH_DELAY_MS = 250;

/** Calls `onSearch` with the trimmed text when typing pauses. Emptying `search` clears it. */
export function SearchBar({ placeholder, search, onSearch, children }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const scheduleSearch = useDebouncedCallback(onSearch, SEARCH_DELAY_MS);

  useOnChange(search, () => search === '' && setText(''));

  function changeText(nextText) {
    setText(nextText);
    scheduleSearch(normalizeDigits(nextText.trim()));
  }

  return (
    <View style={styles.bar}>
      <View style={styles.box}>
        <TextBox
          role="searchbox"
          aria-label={placeholder}
          placeholder={placeholder}
          icon={SearchIcon}
          value={text}
          onChangeText={changeText}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          borderColor={colors.border}
          trailing={
            text !== '' && (
              <IconButton
                icon={XIcon}
                label={t('common.clearSearch')}
                onPress={() => changeText('')}
              />
            )
          }
        />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1 },
  bar: {
    flexDirection: 'row',
    gap: spacing.sm,
    marginTop: spacing.md,
    marginHorizontal: spacing.md,
  },
});
