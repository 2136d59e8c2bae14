import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { G, Line, Rect, Text as SvgText } from 'react-native-svg';
import { colors, typeScale, type ColorName } from '@/theme/tokens';

interface Column {
  /** Written under it. A letter or two fit. */
  name: string;
  amount: number;
  /** Written over it. */
  text: string;
}

interface ColumnsProps {
  /** What a screen reader says in place of the drawing. */
  label: string;
  columns: Column[];
  color: ColorName;
}

const PLOT_HEIGHT = 88;
/** Keeps a small amount beside a large one in sight. */
const MIN_HEIGHT = 2;
const COLUMN_SHARE = 0.6;
/** At more than this, five figures no longer fit across a small phone. */
const MAX_FONT_SCALE = 1.3;

/** Amounts side by side, on one scale from zero. */
export function Columns({ label, columns, color }: ColumnsProps): ReactElement {
  const scale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const { fontFamily, fontSize, lineHeight } = typeScale.label;
  const font = { fontFamily, fontSize: fontSize * scale, textAnchor: 'middle' } as const;
  const textHeight = lineHeight * scale;
  const base = textHeight + PLOT_HEIGHT;
  const peak = Math.max(...columns.map(({ amount }) => amount));
  const across = (slots: number): string => `${(100 * slots) / columns.length}%`;
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width="100%" height={base + textHeight + 4}>
        <Line x2="100%" y1={base} y2={base} stroke={colors.line} />
        {columns.map(({ name, amount, text }, at) => {
          const height = amount > 0 ? Math.max(MIN_HEIGHT, (PLOT_HEIGHT * amount) / peak) : 0;
          return (
            <G key={name}>
              <SvgText {...font} x={across(at + 0.5)} y={base - height - 5} fill={colors.ink}>
                {text}
              </SvgText>
              <Rect
                x={across(at + (1 - COLUMN_SHARE) / 2)}
                y={base - height}
                width={across(COLUMN_SHARE)}
                height={height}
                rx={4}
                fill={colors[color]}
              />
              <SvgText {...font} x={across(at + 0.5)} y={base + textHeight} fill={colors.inkSoft}>
                {name}
              </SvgText>
            </G>
          );
        })}
      </Svg>
    </View>
  );
}
