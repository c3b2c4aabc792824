import { type ReactNode, useState } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { colors } from '@/constants/theme';
import { t } from '@/services/i18n';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Input extends FieldValues, Output> extends TextFieldProps {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
}

/** A `TextField` bound to a react-hook-form field. */
export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Input, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

export function FormEmailField<Input extends FieldValues, Output>(
  props: FormTextFieldProps<Input, Output>,
): ReactNode {
  return (
    <FormTextField
      icon="mail"
      keyboardType="email-address"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function FormPasswordField<Input extends FieldValues, Output>(
  props: FormTextFieldProps<Input, Output> & { autoComplete: 'current-password' | 'new-password' },
): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      icon="lock"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off' : 'eye'}
          color={colors.textMuted}
          label={t(isVisible ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
