import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { radii } from '@/theme/tokens';
import { FieldNote } from './FieldNote';
import { Text } from './Text';

type PassedToPaper = Omit<
  TextInputProps,
  'label' | 'value' | 'onChangeText' | 'onBlur' | 'error' | 'mode' | 'theme'
>;

interface TextFieldProps<Values extends FieldValues, Parsed> extends PassedToPaper {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  /** Turns the schema's message, such as a code from core, into the user's words. */
  describeError?: (message: string) => string;
}

/** A labelled text input bound to a react-hook-form field, with its error under it. */
export function TextField<Values extends FieldValues, Parsed = Values>({
  control,
  name,
  label,
  hint,
  describeError,
  ...input
}: TextFieldProps<Values, Parsed>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const message = fieldState.error?.message;
  const error = message && describeError ? describeError(message) : message;
  return (
    <View className="gap-1.5">
      <Text aria-hidden variant="strong">
        {label}
      </Text>
      <TextInput
        dense
        mode="outlined"
        ref={ref}
        aria-label={label}
        aria-invalid={fieldState.invalid}
        accessibilityHint={error ?? hint}
        value={String(value ?? '')}
        onChangeText={onChange}
        onBlur={onBlur}
        error={fieldState.invalid}
        outlineStyle={{ borderRadius: radii.button }}
        contentStyle={input.multiline && { minHeight: 120, paddingVertical: 12 }}
        {...input}
      />
      <FieldNote error={error} hint={hint} />
    </View>
  );
}
