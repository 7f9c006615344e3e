import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { createThemedStyles, useTheme } from '../../lib/theme/theme';
import { BAR_MAX_FONT_SCALE, radii, spacing, typeScale } from '../../lib/theme/tokens';
import { AppTextInput } from '../AppTextInput';
import { FieldBox } from '../Field';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';

interface SearchFieldProps {
  label: string;
  query: string;
  onQueryChange(query: string): void;
}

/** The input is uncontrolled, because a controlled value breaks Japanese IME composition on iOS. */
export function SearchField({ label, query, onQueryChange }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  function clearQuery(): void {
    inputRef.current?.clear();
    onQueryChange('');
  }

  return (
    <FieldBox isFocused={isFocused} style={styles.box}>
      <Icon name="magnify" size="large" color={colors.mutedText} />
      <AppTextInput
        ref={inputRef}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        onChangeText={onQueryChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {query !== '' && (
        <IconButton icon="close" label={t('common.clearSearch')} onPress={clearQuery} />
      )}
    </FieldBox>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    gap: spacing.sm,
    marginHorizontal: spacing.md,
    paddingLeft: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  input: { fontSize: typeScale.body.fontSize },
}));
