import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors, tones, type Tone } from '@/theme/tokens';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const ICONS = {
  brand: Info,
  neutral: Info,
  good: CircleCheck,
  caution: TriangleAlert,
  danger: CircleAlert,
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void; busy?: boolean };
  testID?: string;
}

/** A banner in the flow of a screen. */
export function Notice({
  message,
  title,
  tone = 'neutral',
  action,
  testID,
}: NoticeProps): ReactElement {
  const { text, fill } = tones[tone];
  return (
    <View
      testID={testID}
      className="flex-row gap-2.5 rounded-button p-3"
      style={{ backgroundColor: colors[fill] }}
    >
      <Icon icon={ICONS[tone]} color={text} />
      <View className="flex-1 items-start gap-2">
        <View
          accessible
          role={tone === 'danger' ? 'alert' : 'status'}
          aria-live="polite"
          className="w-full gap-0.5 pt-px"
        >
          {title !== undefined && (
            <Text variant="strong" color={text}>
              {title}
            </Text>
          )}
          <Text variant="caption" color={text}>
            {message}
          </Text>
        </View>
        {action && <Button variant="outline" {...action} />}
      </View>
    </View>
  );
}
