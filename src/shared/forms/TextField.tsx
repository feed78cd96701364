import { type ReactNode, useImperativeHandle, useRef, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Pressable, type TextInput, type TextInputProps, View } from 'react-native';

import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { AppTextInput } from './AppTextInput';
import type { FieldBinding } from './fieldBinding';
import { FieldMessage } from './FieldMessage';
import { useFieldStyles } from './fieldStyles';

interface TextFieldProps extends Pick<
  TextInputProps,
  'autoCapitalize' | 'autoCorrect' | 'autoFocus' | 'keyboardType' | 'readOnly' | 'style'
> {
  label: string;
  icon: IconName;
  /** Named in the error message. Longer text is refused by the schema, never cut off. */
  maxLength?: number;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  icon,
  maxLength,
  ...inputProps
}: TextFieldProps & FieldBinding<Values, Output>): ReactNode {
  const styles = useFieldStyles();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  // The form focuses its first invalid field, which scrolls the message into view.
  useImperativeHandle(ref, () => ({ focus: () => inputRef.current?.focus() }));

  return (
    <View>
      <Pressable
        accessible={false}
        tabIndex={-1}
        style={[styles.frame, isFocused && styles.focusedFrame, error && styles.invalidFrame]}
        onPress={() => inputRef.current?.focus()}
      >
        <Icon name={icon} color="secondaryText" />
        <View style={styles.body}>
          {value !== '' && (
            <AppText aria-hidden variant="caption" color="secondaryText">
              {label}
            </AppText>
          )}
          <AppTextInput
            {...inputProps}
            ref={inputRef}
            aria-label={label}
            placeholder={label}
            // On a phone pad, iOS would show the hint as a toolbar button with an English label.
            enterKeyHint={inputProps.keyboardType === 'phone-pad' ? undefined : 'done'}
            value={value}
            onChangeText={onChange}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
          />
        </View>
        {inputProps.readOnly && <Icon name="lock-outline" color="secondaryText" />}
      </Pressable>
      <FieldMessage errorCode={error?.message} values={{ maxLength }} />
    </View>
  );
}
