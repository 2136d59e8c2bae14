import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/theme/tokens';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyViewProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  /** What to do next. The children are the buttons that do it. */
  message?: string;
  tone?: Tone;
}

export function EmptyView({ icon, title, message, tone, children }: EmptyViewProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-4 py-8">
      <IconTile large icon={icon} tone={tone} />
      <View className="w-full max-w-xs gap-1.5">
        <Text role="heading" aria-level={2} variant="title" className="text-center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="inkSoft" className="text-center">
            {message}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
