import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Choice } from './ChoiceField';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TabsProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  value: Value;
  choices: readonly Choice<Value>[];
  onChange: (value: Value) => void;
}

/** A few choices side by side. Unlike Paper's segments they wrap, so no label is ever cut short. */
export function Tabs<Value extends string>({
  label,
  value,
  choices,
  onChange,
}: TabsProps<Value>): ReactElement {
  return (
    <View
      role="tablist"
      aria-label={label}
      className="flex-row flex-wrap rounded-button bg-track p-0.5"
    >
      {choices.map((choice) => {
        const selected = choice.value === value;
        return (
          <Touchable
            key={choice.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(choice.value)}
            frameStyle={{ flexGrow: 1 }}
            className={`items-center justify-center rounded-tile px-1 ${selected ? 'bg-wine' : ''}`}
          >
            <Text variant="strong" color={selected ? 'surface' : 'inkSoft'}>
              {choice.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
