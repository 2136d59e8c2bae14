import { memo, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';
import { colors, fonts, typeScale, type ColorName } from '@/theme/tokens';
import { ARC_LENGTH, ARC_PATH, DIAL, dialPoint } from './dial';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const MARK_RADIUS = DIAL.radius - 32;
const KNOB_RADIUS = 5;
const FRAME = { width: '100%', maxWidth: 340, aspectRatio: DIAL.width / DIAL.height } as const;
const CANVAS = { width: '100%', height: '100%', viewBox: `0 0 ${DIAL.width} ${DIAL.height}` };
const ARC = {
  d: ARC_PATH,
  fill: 'none',
  strokeWidth: DIAL.stroke,
  strokeLinecap: 'round',
} as const;

interface GaugeProps extends PropsWithChildren {
  /** How much of the arc is filled, from 0 to 1. It moves the arc without a render. */
  share: SharedValue<number>;
  marks: readonly number[];
  color: ColorName;
}

/** A dial with its children at the centre. They carry the reading for a screen reader. */
export function Gauge({ share, marks, color, children }: GaugeProps): ReactElement {
  const fill = useAnimatedProps(() => ({ strokeDashoffset: ARC_LENGTH * (1 - share.get()) }));
  const knob = useAnimatedProps(() => {
    const { x, y } = dialPoint(share.get(), DIAL.radius);
    return { cx: x, cy: y };
  });
  return (
    <View testID="gauge" className="self-center" style={FRAME}>
      <Face marks={marks} />
      {/* Apart from the face, because phones redraw a whole SVG when any part of it changes. */}
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg {...CANVAS}>
          <AnimatedPath
            {...ARC}
            stroke={colors[color]}
            strokeDasharray={[ARC_LENGTH, 2 * ARC_LENGTH]}
            animatedProps={fill}
          />
          <AnimatedCircle
            r={(DIAL.stroke / 2 + KNOB_RADIUS) / 2}
            fill={colors.surface}
            stroke={colors[color]}
            strokeWidth={DIAL.stroke / 2 - KNOB_RADIUS}
            animatedProps={knob}
          />
        </Svg>
      </View>
      <View className="absolute inset-x-0 bottom-0 top-1/4 items-center justify-center">
        {children}
      </View>
    </View>
  );
}

const Face = memo(function Face({ marks }: Pick<GaugeProps, 'marks'>): ReactElement {
  const { fontSize } = typeScale.caption;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg {...CANVAS}>
        <Path {...ARC} stroke={colors.track} />
        {marks.map((mark, index) => {
          const { x, y } = dialPoint(index / (marks.length - 1), MARK_RADIUS);
          return (
            <SvgText
              key={mark}
              x={x}
              y={y + fontSize / 3}
              textAnchor="middle"
              fontFamily={fonts.semibold}
              fontSize={fontSize}
              fill={colors.inkSoft}
            >
              {mark}
            </SvgText>
          );
        })}
      </Svg>
    </View>
  );
});
