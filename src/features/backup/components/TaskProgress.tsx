import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useLiveAnnouncement } from '@/src/shared/hooks/useLiveAnnouncement';
import { ScrollContent } from '@/src/shared/layout/ScrollContent';
import { formatPercentage } from '@/src/shared/lib/digits';
import { AppText } from '@/src/shared/ui/AppText';
import { Button } from '@/src/shared/ui/Button';
import { useLanguage } from '@/src/stores/language';
import { GRID_FONT_SCALE_LIMIT, sizes, spacing } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

import type { TaskStep } from '../hooks/backupTasks';

const RING_SIZE = 168;
const STROKE_WIDTH = 12;
const CENTER = RING_SIZE / 2;
const RING = { cx: CENTER, cy: CENTER, r: CENTER - STROKE_WIDTH / 2, strokeWidth: STROKE_WIDTH, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
const START_AT_TOP = `rotate(-90 ${CENTER} ${CENTER})`;

interface TaskProgressProps {
  step: TaskStep;
  /** From 0 to 1. */
  progress: number;
  onCancel(): void;
}

export function TaskProgress({ step, progress, onCancel }: TaskProgressProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const language = useLanguage();
  const title = t(`backup.steps.${step}`);
  useLiveAnnouncement(title);

  return (
    <ScrollContent>
      <View style={styles.content}>
        <View
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(progress * 100)}
          style={styles.ring}
        >
          <Svg width={RING_SIZE} height={RING_SIZE} style={StyleSheet.absoluteFill}>
            <Circle {...RING} stroke={colors.border} />
            <Circle
              {...RING}
              stroke={colors.primary}
              strokeLinecap="round"
              strokeDasharray={[progress * CIRCUMFERENCE, CIRCUMFERENCE]}
              transform={START_AT_TOP}
            />
          </Svg>
          <AppText variant="mainAmount" maxFontSizeMultiplier={GRID_FONT_SCALE_LIMIT}>
            {formatPercentage(progress, language)}
          </AppText>
        </View>
        <AppText role="heading" aria-live="polite" variant="title" align="center">
          {title}
        </AppText>
        <AppText color="secondaryText" align="center">
          {t('backup.keepOpen')}
        </AppText>
        {/* In the footer, Cancel would receive the second half of a double tap that started the task. */}
        <Button variant="secondary" label={t('common.cancel')} style={styles.cancelButton} onPress={onCancel} />
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, paddingBottom: 2 * sizes.control },
  cancelButton: { minWidth: RING_SIZE, alignSelf: 'center', marginTop: spacing.md },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
  },
});
