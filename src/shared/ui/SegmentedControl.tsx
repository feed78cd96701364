import type { ReactNode } from 'react';
import { View } from 'react-native';

import { defineStyles } from '@/src/theme/defineStyles';
import { GRID_FONT_SCALE_LIMIT, radii, sizes, spacing } from '@/src/theme/tokens';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** The track is shorter than the touch targets by this much at the top and at the bottom. */
const TRACK_INSET = 4;
const TRACK_PADDING = 3;

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  /** Sizes the control to its labels. Required inside a row, where Yoga lets growing segments take all its width. */
  isCompact?: boolean;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  isCompact = false,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <View style={styles.track} />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            style={[styles.target, !isCompact && styles.growingTarget]}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="label"
                color={isSelected ? 'text' : 'secondaryText'}
                align="center"
                maxFontSizeMultiplier={GRID_FONT_SCALE_LIMIT}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  group: { flexDirection: 'row', paddingHorizontal: TRACK_PADDING },
  track: {
    position: 'absolute',
    top: TRACK_INSET,
    bottom: TRACK_INSET,
    start: 0,
    end: 0,
    borderRadius: radii.card,
    backgroundColor: colors.primaryTint,
  },
  target: {
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingVertical: TRACK_INSET + TRACK_PADDING,
  },
  growingTarget: { flexGrow: 1 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.card - TRACK_PADDING,
    backgroundColor: colors.primaryTint,
  },
  selectedSegment: { backgroundColor: colors.raisedSurface, boxShadow: `0 1px 3px ${colors.shadow}` },
}));
