import type { PropsWithChildren, ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { cardShadow } from '@/theme/tokens';
import { Touchable } from './Touchable';

interface CardProps extends PropsWithChildren {
  /** Makes the whole card one button. */
  onPress?: () => void;
  /** What a screen reader says for a pressable card, in place of its text. */
  label?: string;
  /** Makes a pressable card a checkbox. */
  checked?: boolean;
  /** Places a pressable card in its parent, as in a grid. */
  frameStyle?: ViewStyle;
  /** No padding, for a map or picture that reaches the corners. */
  flush?: boolean;
  /** Lays out the content, as in `gap-3`. */
  className?: string;
  testID?: string;
}

const SHADOW = { boxShadow: cardShadow };

export function Card({
  onPress,
  label,
  checked,
  frameStyle,
  flush,
  className = '',
  ...rest
}: CardProps): ReactElement {
  const box = `rounded-card border ${checked ? 'border-wine' : 'border-line'} bg-surface ${flush ? 'overflow-hidden' : 'p-4'} ${className}`;
  if (!onPress) return <View className={box} style={SHADOW} {...rest} />;
  return (
    <Touchable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={checked}
      frameStyle={frameStyle}
      onPress={() => onPress()}
      className={box}
      style={SHADOW}
      {...rest}
    />
  );
}
