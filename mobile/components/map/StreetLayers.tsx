import type { Area } from '@gaugelark/core/geo/areas';
import type { Position } from '@gaugelark/core/geo/position';
import type { FeatureCollection } from 'geojson';
import { memo, useMemo, type ReactElement } from 'react';
import type { StreetMapKit } from '@/services/streetMaps';
import { colors, typeScale } from '@/theme/tokens';
import type { GeoContent, TrackContent } from './content';
import { pointShapes, trackShaper } from './streetShapes';

interface WithKit {
  kit: StreetMapKit;
}

const MARKER = {
  circleColor: colors.wine,
  circleStrokeColor: colors.surface,
  circleStrokeWidth: 2,
};

function StreetPin({ kit, position }: WithKit & { position: Position }) {
  return (
    <kit.ShapeSource id="pin" shape={pointShapes([{ lat: position.lat, lon: position.lon }])}>
      <kit.CircleLayer id="pin" style={{ ...MARKER, circleRadius: 9 }} />
    </kit.ShapeSource>
  );
}

function StreetAreas({ kit, areas }: WithKit & { areas: readonly Area[] }) {
  const textSize = typeScale.label.fontSize;
  return (
    <kit.ShapeSource
      id="areas"
      shape={pointShapes(areas)}
      cluster
      clusterProperties={{
        count: [
          ['+', ['accumulated'], ['get', 'count']],
          ['get', 'count'],
        ],
      }}
    >
      <kit.CircleLayer id="area-bubbles" style={{ ...MARKER, circleRadius: 16 }} />
      <kit.SymbolLayer
        id="area-counts"
        style={{
          textField: ['to-string', ['get', 'count']],
          textColor: colors.surface,
          textSize,
          textAllowOverlap: true,
        }}
      />
      <kit.SymbolLayer
        id="area-labels"
        style={{
          textField: ['get', 'label'],
          textColor: colors.ink,
          textSize,
          textAnchor: 'top',
          textOffset: [0, 1.6],
        }}
      />
    </kit.ShapeSource>
  );
}

const TrackPart = memo(function TrackPart(
  props: WithKit & { id: string; shape: FeatureCollection },
) {
  const { kit, id, shape } = props;
  return (
    <kit.ShapeSource id={id} shape={shape} tolerance={0}>
      <kit.LineLayer
        id={`${id}-lines`}
        style={{ lineColor: ['get', 'color'], lineWidth: 5, lineCap: 'round' }}
      />
      <kit.CircleLayer
        id={`${id}-starts`}
        filter={['==', ['geometry-type'], 'Point']}
        style={{ circleColor: ['get', 'color'], circleRadius: 3 }}
      />
    </kit.ShapeSource>
  );
});

function StreetTrack({ kit, track }: WithKit & { track: TrackContent }) {
  const shapesOf = useMemo(() => trackShaper(track.scale), [track.scale]);
  return shapesOf(track.points).map((shape, index) => (
    <TrackPart key={index} kit={kit} id={`track-${index}`} shape={shape} />
  ));
}

export function StreetLayers({ kit, content }: WithKit & { content: GeoContent }): ReactElement {
  switch (content.kind) {
    case 'pin':
      return <StreetPin kit={kit} position={content.position} />;
    case 'track':
      return <StreetTrack kit={kit} track={content} />;
    case 'areas':
      return <StreetAreas kit={kit} areas={content.areas} />;
  }
}
