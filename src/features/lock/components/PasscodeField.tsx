import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';

import { LEFT_TO_RIGHT_LAYOUT } from '@/src/shared/lib/direction';
import { defineStyles } from '@/src/theme/defineStyles';
import { durations, radii, sizes, spacing } from '@/src/theme/tokens';

import { PASSCODE_LENGTH } from '../lib/passcode';

const SHAKE_OFFSETS = [-14, 12, -8, 5, 0];
const SHAKE_STEP_TIMING = { duration: durations.long / SHAKE_OFFSETS.length };

interface PasscodeFieldProps {
  value: string;
  /** The dots shake each time that this increases. Reanimated skips the shake under reduced motion. */
  rejectionCount: number;
  onChange(text: string): void;
}

/** One dot per digit. A real text input lies over them, so that a hardware keyboard and screen readers work. */
export function PasscodeField({ value, rejectionCount, onChange }: PasscodeFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    if (rejectionCount === 0) return;
    offset.set(withSequence(...SHAKE_OFFSETS.map((target) => withTiming(target, SHAKE_STEP_TIMING))));
  }, [rejectionCount, offset]);

  return (
    <Animated.View style={[styles.field, shakeStyle]}>
      <View style={[styles.dots, LEFT_TO_RIGHT_LAYOUT]}>
        {Array.from({ length: PASSCODE_LENGTH }, (_, index) => (
          <View key={index} style={[styles.dot, index < value.length && styles.filledDot]} />
        ))}
      </View>
      <TextInput
        aria-label={t('lock.passcode')}
        autoFocus
        autoComplete="off"
        importantForAutofill="no"
        inputMode="none"
        showSoftInputOnFocus={false}
        secureTextEntry
        caretHidden
        contextMenuHidden
        value={value}
        style={styles.input}
        onChangeText={onChange}
      />
    </Animated.View>
  );
}

const useStyles = defineStyles((colors) => ({
  field: { alignSelf: 'center' },
  dots: { height: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  dot: { width: 16, height: 16, borderRadius: radii.pill, borderWidth: 2, borderColor: colors.onBrandSecondary },
  filledDot: { borderColor: colors.accent, backgroundColor: colors.accent },
  // iOS ignores touches below an opacity of 0.01.
  input: { ...StyleSheet.absoluteFill, opacity: 0.02, fontSize: 1, outlineStyle: 'solid', outlineWidth: 0 },
}));
