import type { ReactNode, Ref } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { MIN_REGULAR_WINDOW_WIDTH } from '@/src/theme/tokens';

import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { FieldMessage } from './FieldMessage';
import { useFieldStyles } from './fieldStyles';

interface SelectFieldProps {
  ref?: Ref<View>;
  label: string;
  icon: IconName;
  /** The chosen value as text. Without one, the label stands alone. */
  valueText: string | undefined;
  errorCode?: string;
  /** For a half-width field, whose icon gives its space to the value in a narrow window. */
  isCompact?: boolean;
  onPress(): void;
}

/** A field whose value is chosen in a sheet. */
export function SelectField({
  ref,
  label,
  icon,
  valueText,
  errorCode,
  isCompact = false,
  onPress,
}: SelectFieldProps): ReactNode {
  const styles = useFieldStyles();
  const showIcon = useWindowDimensions().width >= MIN_REGULAR_WINDOW_WIDTH || !isCompact;
  return (
    <View ref={ref} style={styles.stretched}>
      <Touchable
        style={[styles.frame, styles.stretched, errorCode !== undefined && styles.invalidFrame]}
        onPress={() => onPress()}
      >
        {showIcon && <Icon name={icon} color="secondaryText" />}
        <View style={styles.body}>
          <AppText variant={valueText ? 'caption' : 'body'} color="secondaryText">
            {label}
          </AppText>
          {valueText ? (
            <AppText variant="bodyBold" numberOfLines={2}>
              {valueText}
            </AppText>
          ) : null}
        </View>
      </Touchable>
      <FieldMessage errorCode={errorCode} />
    </View>
  );
}
