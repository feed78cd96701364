import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useLanguage } from '@/src/stores/language';
import type { ColorName } from '@/src/theme/colors';
import { getFontScaleLimit, textStyles, type TextVariant } from '@/src/theme/typography';
import { useColors } from '@/src/theme/useColors';

import { getTextDirectionStyle } from '../lib/direction';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Text aligns to the start edge by default. */
  align?: 'center';
}

export function AppText({ variant = 'body', color = 'text', align, style, ...textProps }: AppTextProps): ReactNode {
  const colors = useColors();
  const directionStyle = getTextDirectionStyle(useLanguage());
  return (
    <Text
      maxFontSizeMultiplier={getFontScaleLimit(variant)}
      {...textProps}
      // Unlike `View`, `Text` does not convert `aria-live` itself.
      accessibilityLiveRegion={textProps['aria-live'] === 'polite' ? 'polite' : undefined}
      style={[styles[variant], directionStyle, { color: colors[color] }, align && { textAlign: align }, style]}
    />
  );
}

const styles = StyleSheet.create(textStyles);
