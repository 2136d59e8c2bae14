import type { Point } from '@gaugelark/core/geo/plane';
import { project } from '@gaugelark/core/geo/projection';
import { toScreen, type Viewport } from '@gaugelark/core/geo/viewport';
import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { colors } from '@/theme/tokens';
import { AreaBubbles } from './AreaBubbles';
import type { GeoContent } from './content';
import { TrackLayer } from './TrackLayer';

interface GridSpacing {
  /** In screen points. */
  step: number;
  /** A point of the world where two lines cross. */
  corner: Point;
}

function gridLines(through: number, step: number, length: number): number[] {
  const first = ((through % step) + step) % step;
  return Array.from({ length: Math.ceil(length / step) }, (_, index) => first + index * step);
}

/** Squares as wide as the scale bar. With no streets, they show that the map moves. */
function Grid({ view, step, corner }: { view: Viewport } & GridSpacing) {
  const { x, y } = toScreen(view, corner);
  const lines = [
    ...gridLines(x, step, view.width).map((at) => `M${at.toFixed(1)} 0v${view.height}`),
    ...gridLines(y, step, view.height).map((at) => `M0 ${at.toFixed(1)}h${view.width}`),
  ];
  return <Path d={lines.join('')} stroke={colors.line} />;
}

function Pin({ at }: { at: Point }) {
  return (
    <G transform={`translate(${at.x} ${at.y})`}>
      <Circle r={14} fill={colors.wineTint} />
      <Path d="M0 0C-5 -8 -13 -15 -13 -24a13 13 0 1 1 26 0C13 -15 5 -8 0 0z" fill={colors.wine} />
      <Circle cy={-24} r={5} fill={colors.gold} />
    </G>
  );
}

interface PlainDrawingProps {
  content: GeoContent;
  view: Viewport;
  grid: GridSpacing;
}

/** The layers on a bare grid. Nothing is fetched to draw it. */
export function PlainDrawing({ content, view, grid }: PlainDrawingProps): ReactElement {
  return (
    <>
      <Svg width={view.width} height={view.height}>
        <Grid view={view} {...grid} />
        {content.kind === 'pin' && <Pin at={toScreen(view, project(content.position))} />}
        {content.kind === 'track' && <TrackLayer track={content} view={view} />}
      </Svg>
      {content.kind === 'areas' && <AreaBubbles areas={content.areas} view={view} />}
    </>
  );
}
