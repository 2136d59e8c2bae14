import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { ColorName } from '@/theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  disabled?: boolean;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  disabled,
  testID,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      testID={testID}
      className="items-center justify-center rounded-button border border-line bg-surface"
    >
      <Icon icon={icon} color={disabled ? 'outline' : color} />
    </Touchable>
  );
}
