import { useState, type ReactElement, type Ref } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useContentLanguage, useDirection } from '@/lib/i18n';
import { usePalette } from '@/lib/theme';

import { Field, useInputBoxStyle, type FieldProps } from './field';
import { Icon, type IconName } from './icon';
import { getTypeStyle } from './text';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  icon?: IconName;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  isLabelHidden,
  icon,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  const { fontFamily, fontSize } = getTypeStyle('rowTitle', useContentLanguage(), 500);
  const textAlign = useDirection() === 'rtl' ? 'right' : 'left';
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useInputBoxStyle(isFocused, Boolean(error));
  return (
    <Field label={label} hint={hint} error={error} isLabelHidden={isLabelHidden}>
      <View style={boxStyle}>
        {icon && <Icon name={icon} size={18} color="secondary" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={palette.placeholder}
          // Autocorrection would alter drug names and store health terms in the keyboard's cache.
          autoCorrect={false}
          maxFontSizeMultiplier={2}
          {...props}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            props.multiline && styles.multiline,
            { fontFamily, fontSize, textAlign, color: palette.text },
          ]}
        />
      </View>
    </Field>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A `TextField` bound to react-hook-form. The schema's messages are the user's text. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

export function SearchField(props: Omit<TextFieldProps, 'icon'>): ReactElement {
  return (
    <TextField
      icon="search"
      isLabelHidden
      placeholder={props.label}
      returnKeyType="search"
      clearButtonMode="while-editing"
      autoCapitalize="none"
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 0, minHeight: 52, outlineWidth: 0, outlineStyle: 'solid' },
  multiline: { minHeight: 112, paddingVertical: 14, textAlignVertical: 'top' },
});
