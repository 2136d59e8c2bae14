import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors, tones, type Tone } from '@/theme/tokens';
import { Text } from './Text';

interface StatusPillProps {
  label: string;
  tone?: Tone;
  testID?: string;
}

export function StatusPill({ label, tone = 'neutral', testID }: StatusPillProps): ReactElement {
  const { text, fill } = tones[tone];
  return (
    <View
      testID={testID}
      className="max-w-full flex-row items-center gap-1.5 rounded-full px-2.5 py-1.5"
      style={{ backgroundColor: colors[fill] }}
    >
      <View className="h-1.5 w-1.5 rounded-full" style={{ backgroundColor: colors[text] }} />
      <Text variant="label" color={text} className="shrink">
        {label}
      </Text>
    </View>
  );
}
