import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { colors, typeScale, type ColorName, type TextVariant } from '@/theme/tokens';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Digits of equal width, so that a changing figure holds still. */
  tabular?: boolean;
}

/** Sizes that are large already grow less with the system's text size, as the platforms' own do. */
const MAX_GROWTH: Partial<Record<TextVariant, number>> = {
  gauge: 1.1,
  figure: 1.3,
  display: 1.4,
  title: 1.5,
};

export function Text({
  variant = 'body',
  color = 'ink',
  tabular,
  style,
  ...rest
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_GROWTH[variant]}
      style={[
        typeScale[variant],
        { color: colors[color] },
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...rest}
    />
  );
}
