import type { ReactNode } from 'react';
import { View } from 'react-native';

import { defineStyles } from '@/src/theme/defineStyles';
import { radii } from '@/src/theme/tokens';

import { ListRow } from './ListRow';

interface ToggleRowProps {
  title: string;
  leading?: ReactNode;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** A row that acts as one switch. */
export function ToggleRow({ isOn, onChange, ...rowProps }: ToggleRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      trailing={<ToggleTrack isOn={isOn} />}
      onPress={() => onChange(!isOn)}
    />
  );
}

export function ToggleTrack({ isOn }: { isOn: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={[styles.thumb, isOn && styles.thumbOn]} />
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  track: { width: 48, padding: 3, borderRadius: radii.pill, alignItems: 'flex-start', backgroundColor: colors.border },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: colors.secondaryText },
  thumbOn: { backgroundColor: colors.onPrimary },
}));
