import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors, tones, type Tone } from '@/theme/tokens';
import { Icon } from './Icon';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  large?: boolean;
}

/** An icon in a tinted rounded square. */
export function IconTile({ icon, tone = 'brand', large }: IconTileProps): ReactElement {
  const { text, fill } = tones[tone];
  return (
    <View
      className={`items-center justify-center ${large ? 'h-16 w-16 rounded-card' : 'h-10 w-10 rounded-tile'}`}
      style={{ backgroundColor: colors[fill] }}
    >
      <Icon icon={icon} color={text} size={large ? 'large' : 'regular'} />
    </View>
  );
}
