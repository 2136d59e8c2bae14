import type { Bounds, Point, Size } from '@gaugelark/core/geo/plane';
import type { Viewport } from '@gaugelark/core/geo/viewport';
import Maximize from 'lucide-react-native/icons/maximize';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type ComposedGesture } from 'react-native-gesture-handler';
import { IconButton } from '@/components/ui/IconButton';
import { sizes } from '@/theme/tokens';
import { useViewport, type Framing, type ViewportControl } from './useViewport';
import { useWheelZoom } from './useWheelZoom';

interface CanvasProps {
  /** What a screen reader says of the drawing. */
  label: string;
  bounds: Bounds;
  framing: Framing;
  /** No panning or zooming, so that a page scrolls freely over it. */
  still?: boolean;
  /** Leaves the bottom edge to the drawing's own buttons, such as Mapbox's attribution. */
  touchableFoot?: boolean;
  draw: (view: Viewport) => ReactNode;
  /** Goes under the drawing, beside the buttons. */
  caption?: (view: Viewport) => ReactNode;
  /** A row of its own, under the buttons. */
  tools?: (control: ViewportControl) => ReactNode;
  onTap?: (view: Viewport, point: Point) => void;
}

/** A finger that moves further than this is dragging, not tapping. */
const TAP_SLOP = 10;

function gestures(control: ViewportControl, onTap: CanvasProps['onTap']): ComposedGesture {
  const pan = Gesture.Pan()
    .withTestId('map-pan')
    .runOnJS(true)
    .minDistance(TAP_SLOP)
    .averageTouches(true)
    .onChange((event) => control.pan({ x: event.changeX, y: event.changeY }));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange((event) => control.zoom(event.scaleChange, { x: event.focalX, y: event.focalY }));
  const tap = Gesture.Tap()
    .withTestId('map-tap')
    .runOnJS(true)
    .maxDistance(TAP_SLOP)
    .onEnd(({ x, y }, tapped) => {
      if (tapped) onTap?.(control.view, { x, y });
    });
  return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
}

function Touches({
  control,
  onTap,
  touchableFoot,
}: { control: ViewportControl } & Pick<CanvasProps, 'onTap' | 'touchableFoot'>): ReactElement {
  const wheelRef = useWheelZoom(control.zoom);
  return (
    <View
      ref={wheelRef}
      style={[StyleSheet.absoluteFill, touchableFoot && { bottom: sizes.target }]}
    >
      <GestureDetector gesture={gestures(control, onTap)}>
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
    </View>
  );
}

function ZoomButtons({ control }: { control: ViewportControl }): ReactElement {
  const { t } = useTranslation('map');
  return (
    <View className="flex-row gap-1.5">
      <IconButton icon={Minus} label={t('zoomOut')} onPress={() => control.zoom(1 / 2)} />
      <IconButton icon={Plus} label={t('zoomIn')} onPress={() => control.zoom(2)} />
      <IconButton
        icon={Maximize}
        label={t('showAll')}
        disabled={!control.moved}
        onPress={control.showAll}
      />
    </View>
  );
}

/** A window on a flat world. Its buttons sit under the drawing, where they hide none of it. */
export function Canvas(props: CanvasProps): ReactElement {
  const { label, bounds, framing, still, touchableFoot, draw, caption, tools, onTap } = props;
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const control = useViewport(bounds, size, framing);
  const measured = size.width > 0 && size.height > 0;
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={label}
        testID="map-canvas"
        className="flex-1 overflow-hidden bg-sunken"
        onLayout={({ nativeEvent: { layout } }) =>
          setSize({ width: layout.width, height: layout.height })
        }
      >
        <View style={StyleSheet.absoluteFill}>{measured && draw(control.view)}</View>
        {!still && <Touches control={control} onTap={onTap} touchableFoot={touchableFoot} />}
      </View>
      <View className="flex-row items-center gap-2 border-t border-line px-3 py-2">
        <View className="flex-1">{measured && caption?.(control.view)}</View>
        {!still && <ZoomButtons control={control} />}
      </View>
      {measured && tools?.(control)}
    </>
  );
}
