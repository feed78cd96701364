import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TEXT_LIMITS } from '@/src/data/fields';
import { sizes, spacing } from '@/src/theme/tokens';

import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { AppTextInput } from './AppTextInput';
import { useFieldStyles } from './fieldStyles';

interface SearchInputProps {
  label: string;
  value: string;
  onChange(value: string): void;
}

export function SearchInput({ label, value, onChange }: SearchInputProps): ReactNode {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[fieldStyles.frame, isFocused && fieldStyles.focusedFrame]}>
      <Icon name="magnify" color="secondaryText" />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={TEXT_LIMITS.note}
        value={value}
        style={styles.input}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {value !== '' && (
        <Touchable aria-label={t('common.clearSearch')} style={styles.clearButton} onPress={() => onChange('')}>
          <Icon name="close-circle" color="secondaryText" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 0, minHeight: sizes.touchTarget },
  clearButton: { padding: 14, marginEnd: -spacing.md },
});
