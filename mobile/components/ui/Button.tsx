import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { colors, type ColorName } from '@/theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LOOKS = {
  primary: { box: 'border-wine bg-wine', content: 'surface' },
  outline: { box: 'border-wine bg-surface', content: 'wine' },
  quiet: { box: 'border-transparent', content: 'wine' },
  danger: { box: 'border-danger bg-danger', content: 'surface' },
} as const satisfies Record<string, { box: string; content: ColorName }>;

const DISABLED_LOOK = { box: 'border-track bg-track', content: 'inkSoft' } as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LOOKS;
  icon?: LucideIcon;
  /** The tall, round shape of a screen's main action. */
  pill?: boolean;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  pill,
  grow,
  busy,
  disabled,
  testID,
}: ButtonProps): ReactElement {
  const look = disabled ? DISABLED_LOOK : LOOKS[variant];
  const shape = pill ? 'rounded-full px-6 py-4' : 'rounded-button px-4 py-2';
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      testID={testID}
      frameStyle={grow ? { flex: 1 } : undefined}
      className={`flex-row items-center justify-center gap-2 border ${shape} ${look.box}`}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[look.content]} />}
      {!busy && icon && <Icon icon={icon} color={look.content} />}
      <Text
        variant={pill ? 'heading' : 'strong'}
        color={look.content}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}
