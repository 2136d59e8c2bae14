import { fractionToScreen, planBounds, tapToFraction } from '@gaugelark/core/geo/floorPlan';
import type { Point } from '@gaugelark/core/geo/plane';
import type { Viewport } from '@gaugelark/core/geo/viewport';
import { gradeOf } from '@gaugelark/core/rf/scales';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, Image } from 'react-native-svg';
import { colors } from '@/theme/tokens';
import { Canvas } from './Canvas';
import type { PlanContent } from './content';
import { gradeColor } from './gradeColor';
import type { Framing } from './useViewport';

const FRAMING: Framing = {
  margin: 12,
  maxFitScale: Infinity,
  zoomRange: (fitScale) => [fitScale, fitScale * 16],
};

function PlanDrawing({ plan, view }: { plan: PlanContent; view: Viewport }): ReactElement {
  const { image, points, scale } = plan;
  const corner = fractionToScreen(view, image, { x: 0, y: 0 });
  return (
    <Svg width={view.width} height={view.height}>
      <Image
        href={{ uri: image.uri }}
        x={corner.x}
        y={corner.y}
        width={image.width * view.scale}
        height={image.height * view.scale}
        preserveAspectRatio="none"
      />
      {points.map((point, index) => {
        const { x, y } = fractionToScreen(view, image, point);
        const fill = gradeColor(gradeOf(scale, point.value));
        return (
          <Circle
            key={index}
            testID="map-point"
            cx={x}
            cy={y}
            r={9}
            fill={fill}
            stroke={colors.ink}
            strokeWidth={1.5}
          />
        );
      })}
    </Svg>
  );
}

/** A plan has no place on Earth and no known scale, so it gets neither streets nor a scale bar. */
export function PlanMap({ plan }: { plan: PlanContent }): ReactElement {
  const { t } = useTranslation('map');
  const pick = (view: Viewport, tap: Point): void => {
    const fraction = tapToFraction(view, plan.image, tap);
    if (fraction) plan.onPick?.(fraction);
  };
  return (
    <Canvas
      key={plan.image.uri}
      label={t('describe.plan', { count: plan.points.length })}
      bounds={planBounds(plan.image)}
      framing={FRAMING}
      draw={(view) => <PlanDrawing plan={plan} view={view} />}
      onTap={pick}
    />
  );
}
