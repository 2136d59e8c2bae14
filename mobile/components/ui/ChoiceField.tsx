import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldNote } from './FieldNote';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
  hint?: string;
}

export interface Choosing<Value> {
  label: string;
  value: Value | undefined;
  choices: readonly Choice<Value>[];
  onChange: (value: Value) => void;
}

interface ChoiceFieldProps<Value> extends Choosing<Value> {
  hint?: string;
  error?: string;
  testID?: string;
}

/** Shows the current choice, and opens the others in a sheet. */
export function ChoiceField<Value extends string | number | null>({
  label,
  value,
  choices,
  onChange,
  hint,
  error,
  testID,
}: ChoiceFieldProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const chosen = choices.find((choice) => choice.value === value);
  const shown = chosen?.label ?? t('choose');
  return (
    <View className="gap-1.5">
      <Text aria-hidden variant="strong">
        {label}
      </Text>
      <Touchable
        aria-label={t('labelled', { label, value: shown })}
        aria-expanded={open}
        onPress={() => setOpen(true)}
        testID={testID}
        className={`flex-row items-center gap-2 rounded-button border bg-surface px-4 py-3 ${error ? 'border-danger' : 'border-outline'}`}
      >
        <Text color={chosen ? 'ink' : 'inkSoft'} className="min-w-0 flex-1">
          {shown}
        </Text>
        <Icon icon={ChevronDown} color="inkSoft" />
      </Touchable>
      <FieldNote error={error} hint={hint} />
      <ChoiceSheet
        {...{ label, value, choices, onChange }}
        visible={open}
        onClose={() => setOpen(false)}
      />
    </View>
  );
}

interface ChoiceSheetProps<Value> extends Choosing<Value> {
  visible: boolean;
  onClose: () => void;
}

export function ChoiceSheet<Value extends string | number | null>({
  label,
  value,
  choices,
  onChange,
  visible,
  onClose,
}: ChoiceSheetProps<Value>): ReactElement {
  const choose = (choice: Choice<Value>): void => {
    onClose();
    onChange(choice.value);
  };
  return (
    <Sheet visible={visible} title={label} onClose={onClose}>
      <View role="radiogroup" aria-label={label} className="gap-1">
        {choices.map((choice) => (
          <ChoiceRow
            key={String(choice.value)}
            choice={choice}
            checked={choice.value === value}
            onPress={() => choose(choice)}
          />
        ))}
      </View>
    </Sheet>
  );
}

interface ChoiceRowProps {
  choice: Choice<unknown>;
  checked: boolean;
  onPress: () => void;
}

function ChoiceRow({ choice, checked, onPress }: ChoiceRowProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={checked}
      onPress={onPress}
      className={`flex-row items-center gap-2 rounded-button px-4 py-3 ${checked ? 'bg-wineTint' : ''}`}
    >
      <View className="flex-1">
        <Text variant={checked ? 'strong' : 'body'} color={checked ? 'wine' : 'ink'}>
          {choice.label}
        </Text>
        <FieldNote hint={choice.hint} />
      </View>
      {checked && <Icon icon={Check} color="wine" />}
    </Touchable>
  );
}
