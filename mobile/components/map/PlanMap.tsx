import { fractionToScreen, planBounds, tapToFraction } from '@gaugelark/core/geo/floorPlan';
import type { Point } from '@gaugelark/core/geo/plane';
import type { Viewport } from '@gaugelark/core/geo/viewport';
import { gradeOf } from '@gaugelark/core/rf/scales';
import Crosshair from 'lucide-react-native/icons/crosshair';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image as NativeImage, View } from 'react-native';
import Svg, { Circle, Image, Path } from 'react-native-svg';
import { FailureView } from '@/components/ui/FailureView';
import { IconButton } from '@/components/ui/IconButton';
import { colors } from '@/theme/tokens';
import { Canvas } from './Canvas';
import type { PlanContent } from './content';
import { gradeColor } from './gradeColor';
import { PlanAim } from './PlanAim';
import type { Framing } from './useViewport';

const FRAMING: Framing = {
  margin: 12,
  maxFitScale: Infinity,
  zoomRange: (fitScale) => [fitScale, fitScale * 16],
};

const CROSS = 'm-16 0h11m10 0h11m-16 -16v11m0 10v11';
const RING = 'm-9 0a9 9 0 0 0 18 0a9 9 0 0 0 -18 0';

/** Outlined, so that it shows on a plan of any colour. */
function Mark({ at, shape }: { at: Point; shape: string }): ReactElement {
  const line = { d: `M${at.x} ${at.y}${shape}`, fill: 'none', strokeLinecap: 'round' } as const;
  return (
    <>
      <Path {...line} stroke={colors.surface} strokeWidth={6} />
      <Path {...line} stroke={colors.wine} strokeWidth={2.5} />
    </>
  );
}

interface PlanDrawingProps {
  plan: PlanContent;
  view: Viewport;
  aiming: boolean;
}

function PlanDrawing({ plan, view, aiming }: PlanDrawingProps): ReactElement {
  const { image, points, scale, pending } = plan;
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
      {pending && <Mark at={fractionToScreen(view, image, pending)} shape={RING} />}
      {aiming && <Mark at={{ x: view.width / 2, y: view.height / 2 }} shape={CROSS} />}
    </Svg>
  );
}

/** An SVG image reports no failure, so the same address is loaded once beside it. */
function useImageCheck(uri: string): { failed: boolean; retry: () => void } {
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const failed = failedUri === uri;
  useEffect(() => {
    if (!failed)
      NativeImage.getSize(
        uri,
        () => {},
        () => setFailedUri(uri),
      );
  }, [uri, failed]);
  return { failed, retry: () => setFailedUri(null) };
}

/** A plan has no place on Earth and no known scale, so it gets neither streets nor a scale bar. */
export function PlanMap({ plan }: { plan: PlanContent }): ReactElement {
  const { t } = useTranslation('map');
  const [aiming, setAiming] = useState(false);
  const { failed, retry } = useImageCheck(plan.image.uri);
  if (failed) {
    return (
      <FailureView
        title={t('planFailed.title')}
        message={t('planFailed.message')}
        onRetry={retry}
      />
    );
  }
  const pick = (view: Viewport, tap: Point): void => {
    const fraction = tapToFraction(view, plan.image, tap);
    if (fraction) plan.onPick?.(fraction);
  };
  const aimSwitch = plan.onPick && (
    <View className="self-start">
      <IconButton
        icon={Crosshair}
        color={aiming ? 'wine' : undefined}
        label={t(aiming ? 'aim.hide' : 'aim.show')}
        onPress={() => setAiming(!aiming)}
      />
    </View>
  );
  return (
    <Canvas
      key={plan.image.uri}
      label={t('describe.plan', { count: plan.points.length })}
      bounds={planBounds(plan.image)}
      framing={FRAMING}
      draw={(view) => <PlanDrawing plan={plan} view={view} aiming={aiming} />}
      caption={() => aimSwitch}
      tools={(control) => aiming && <PlanAim plan={plan} control={control} />}
      onTap={pick}
    />
  );
}
