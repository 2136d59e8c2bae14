import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

interface FigureProps {
  label: string;
  /** Already formatted. Null draws a dash and no unit. */
  value: string | null;
  unit?: string;
  large?: boolean;
  icon?: LucideIcon;
  iconColor?: ColorName;
  /** Set on the number alone. */
  testID?: string;
}

/** A measurement under its label. Figures share a `flex-row` equally. */
export function Figure({
  label,
  value,
  unit,
  large,
  icon,
  iconColor,
  testID,
}: FigureProps): ReactElement {
  return (
    <View accessible className="flex-1 gap-0.5">
      <View className="flex-row items-center gap-1">
        {icon && <Icon icon={icon} color={iconColor} size="small" />}
        <Text variant="label" color="inkSoft" className="shrink" maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      </View>
      <View className="flex-row flex-wrap items-baseline gap-x-1">
        <Text tabular variant={large ? 'figure' : 'title'} testID={testID}>
          {value ?? '–'}
        </Text>
        {value !== null && unit !== undefined && (
          <Text variant="label" color="inkSoft" maxFontSizeMultiplier={1.3}>
            {unit}
          </Text>
        )}
      </View>
    </View>
  );
}
