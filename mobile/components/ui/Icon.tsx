import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { colors, iconSizes, type ColorName } from '@/theme/tokens';

interface IconProps {
  /** From `lucide-react-native/icons/NAME`. The package's root would add 2 MB to the bundle. */
  icon: LucideIcon;
  color?: ColorName;
  size?: keyof typeof iconSizes;
}

function Drawing({ icon: Glyph, color = 'ink', size = 'regular' }: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={iconSizes[size]} />
    </View>
  );
}

/** Decoration only: the text or control beside it carries the meaning. A recycled row keeps it. */
export const Icon = memo(Drawing);
