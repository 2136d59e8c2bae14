import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { FieldNote } from './FieldNote';
import { Text } from './Text';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  testID?: string;
}

export function SwitchRow({
  label,
  hint,
  value,
  onChange,
  disabled,
  testID,
}: SwitchRowProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      {/* The words widen the target for a thumb. Screen readers and keyboards use the switch. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={disabled ? undefined : () => onChange(!value)}
        className="min-h-target flex-1 justify-center gap-0.5 active:opacity-80"
      >
        <Text variant="strong" color={disabled ? 'inkSoft' : 'ink'}>
          {label}
        </Text>
        <FieldNote hint={hint} />
      </Pressable>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        hitSlop={12}
        testID={testID}
      />
    </View>
  );
}
