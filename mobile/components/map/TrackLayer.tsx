import { project } from '@gaugelark/core/geo/projection';
import { trackSketcher, type TrackTile } from '@gaugelark/core/geo/trackSketch';
import { toScreen, type Viewport } from '@gaugelark/core/geo/viewport';
import { useMemo, type ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { colors } from '@/theme/tokens';
import type { TrackContent } from './content';
import { gradeColor } from './gradeColor';

const LINE_WIDTH = 5;
/** A dark edge keeps the pale grades visible on a pale ground. */
const EDGE_WIDTH = 7;

function TileLines({ tile, edge }: { tile: TrackTile; edge?: boolean }): ReactElement {
  const { offset, shrink, strokes } = tile;
  return (
    <G transform={`translate(${offset.x.toFixed(2)} ${offset.y.toFixed(2)}) scale(${shrink})`}>
      {strokes.map(({ grade, path }) => (
        <Path
          key={String(grade)}
          d={path}
          fill="none"
          stroke={edge ? colors.inkSoft : gradeColor(grade)}
          strokeWidth={(edge ? EDGE_WIDTH : LINE_WIDTH) / shrink}
          strokeLinecap="round"
        />
      ))}
    </G>
  );
}

/** The coloured line, with a ring around its latest point. */
export function TrackLayer({ track, view }: { track: TrackContent; view: Viewport }): ReactElement {
  const { points, scale } = track;
  const sketch = useMemo(() => trackSketcher(scale), [scale]);
  const tiles = sketch(points, view);
  const latest = points.at(-1);
  const head = latest && toScreen(view, project(latest, points[0]));
  return (
    <>
      {tiles.map((tile) => (
        <TileLines key={`edge ${tile.key}`} tile={tile} edge />
      ))}
      {tiles.map((tile) => (
        <TileLines key={tile.key} tile={tile} />
      ))}
      {head && (
        <Circle cx={head.x} cy={head.y} r={9} fill="none" stroke={colors.wine} strokeWidth={3} />
      )}
    </>
  );
}
