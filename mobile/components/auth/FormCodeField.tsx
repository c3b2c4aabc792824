import { getStringAsync } from 'expo-clipboard';
import { type ReactNode, useState } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { Platform, StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldFrame';
import { t } from '@/services/i18n';
import { showErrorMessage } from '@/stores/snackbar';
import { applyCodeEdit, CODE_LENGTH, type CodeKind, extractCode } from '@/utils/auth/codes';

import { CodeBoxes } from './CodeBoxes';

const INPUT_PROPS_BY_KIND: Record<CodeKind, TextInputProps> = {
  invite: {
    // These keyboards have Latin letters on an Arabic phone too.
    keyboardType: Platform.select({ ios: 'ascii-capable', android: 'visible-password' }),
    autoCapitalize: 'characters',
    autoComplete: 'off',
  },
  reset: { keyboardType: 'number-pad', autoComplete: 'one-time-code' },
};

interface FormCodeFieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
  kind: CodeKind;
}

/** One invisible input over six boxes, so that pasting, autofill and screen readers work as usual. */
export function FormCodeField<Input extends FieldValues, Output>({
  control,
  name,
  kind,
}: FormCodeFieldProps<Input, Output>): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const label = t(`auth.code.${kind}`);

  async function pasteCode(): Promise<void> {
    const code = extractCode(await getStringAsync(), kind);
    if (code?.length === CODE_LENGTH) {
      onChange(code);
    } else {
      showErrorMessage(t('auth.code.notInClipboard'));
    }
  }

  return (
    <View style={styles.field}>
      <View style={styles.heading}>
        <AppText aria-hidden variant="meta" weight={600}>
          {label}
        </AppText>
        <Button variant="link" icon="clipboard" label={t('auth.code.paste')} onPress={pasteCode} />
      </View>
      <View>
        <CodeBoxes
          code={value}
          focusedIndex={isFocused ? Math.min(value.length, CODE_LENGTH - 1) : undefined}
          isInvalid={error !== undefined}
        />
        <TextInput
          {...INPUT_PROPS_BY_KIND[kind]}
          ref={ref}
          aria-label={label}
          accessibilityHint={error?.message}
          autoCorrect={false}
          selectionColor="transparent"
          value={value}
          onChangeText={(text) => onChange(applyCodeEdit(value, text, kind))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
      </View>
      <FieldError message={error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -6,
  },
  // iOS sends no touches to a view with an opacity under 0.01. The small font size makes a tap on
  // any box put the caret after the last character.
  input: {
    position: 'absolute',
    inset: 0,
    opacity: 0.02,
    color: 'transparent',
    fontSize: 1,
    textAlign: 'left',
  },
});
