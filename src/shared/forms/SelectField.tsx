import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { FieldMessage } from './FieldMessage';
import { useFieldStyles } from './fieldStyles';

interface SelectFieldProps {
  label: string;
  icon: IconName;
  /** The chosen value as text. Without one, the label stands alone. */
  valueText: string | undefined;
  errorCode?: string;
  onPress(): void;
}

/** A field whose value is chosen in a sheet. */
export function SelectField({ label, icon, valueText, errorCode, onPress }: SelectFieldProps): ReactNode {
  const styles = useFieldStyles();
  return (
    <View style={styles.stretched}>
      <Touchable
        style={[styles.frame, styles.stretched, errorCode !== undefined && styles.invalidFrame]}
        onPress={() => onPress()}
      >
        <Icon name={icon} color="secondaryText" />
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
