import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useLanguage } from '@/src/stores/language';
import { textStyles } from '@/src/theme/typography';
import { useActiveColorScheme, useColors } from '@/src/theme/useColors';

import { getInputDirectionStyle } from '../lib/direction';

/** A borderless text input in the app's font, colours and direction. */
export function AppTextInput({ style, ...inputProps }: TextInputProps & { ref?: Ref<TextInput> }): ReactNode {
  const colors = useColors();
  const scheme = useActiveColorScheme();
  const directionStyle = getInputDirectionStyle(useLanguage());
  return (
    <TextInput
      keyboardAppearance={scheme}
      cursorColor={colors.primary}
      placeholderTextColor={colors.secondaryText}
      {...inputProps}
      style={[inputProps.value ? styles.filled : styles.empty, directionStyle, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  empty: { ...textStyles.body, padding: 0 },
  filled: { ...textStyles.bodyBold, padding: 0 },
});
