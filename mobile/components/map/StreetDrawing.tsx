import { unproject } from '@gaugelark/core/geo/projection';
import type { Viewport } from '@gaugelark/core/geo/viewport';
import type { ReactElement } from 'react';
import type { StreetMapKit } from '@/services/streetMaps';
import type { GeoContent } from './content';
import { StreetLayers } from './StreetLayers';

/** Mapbox's world is this many points wide at zoom 0, and doubles with each level. */
const WORLD_AT_ZOOM_0 = 512;

interface StreetDrawingProps {
  kit: StreetMapKit;
  content: GeoContent;
  view: Viewport;
}

/** Mapbox follows the canvas's view, so both maps share their gestures, buttons and scale bar. */
export function StreetDrawing({ kit, content, view }: StreetDrawingProps): ReactElement {
  const { lat, lon } = unproject(view.center);
  const camera = {
    centerCoordinate: [lon, lat],
    zoomLevel: Math.max(0, Math.log2(view.scale / WORLD_AT_ZOOM_0)),
  };
  return (
    <kit.MapView
      testID="street-map"
      style={{ flex: 1 }}
      styleURL={kit.StyleURL.Light}
      projection="mercator"
      surfaceView={false}
      scaleBarEnabled={false}
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
    >
      <kit.Camera defaultSettings={camera} {...camera} animationMode="none" animationDuration={0} />
      <StreetLayers kit={kit} content={content} />
    </kit.MapView>
  );
}
