import type { Bounds } from '@gaugelark/core/geo/plane';
import { boundsOf } from '@gaugelark/core/geo/projection';
import { scaleBarOf } from '@gaugelark/core/geo/scaleBar';
import { trackBoundsReader } from '@gaugelark/core/geo/track';
import type { Viewport } from '@gaugelark/core/geo/viewport';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { StreetMapKit } from '@/services/streetMaps';
import { usePreferences } from '@/stores/preferences';
import { Canvas } from './Canvas';
import type { GeoContent } from './content';
import { describeMap, describePosition } from './describe';
import { PlainDrawing } from './PlainDrawing';
import { ScaleRule } from './ScaleRule';
import { StreetDrawing } from './StreetDrawing';
import type { Framing } from './useViewport';

/** The Earth is one unit wide, so at 2²⁵ a phone shows a few streets. */
const FRAMING: Framing = {
  margin: 48,
  maxFitScale: 2 ** 25,
  zoomRange: (fitScale) => [fitScale / 4, 2 ** 28],
};

function useBounds(content: GeoContent): Bounds | null {
  const [trackBounds] = useState(trackBoundsReader);
  if (content.kind === 'track') return trackBounds(content.points);
  return boundsOf(content.kind === 'pin' ? [content.position] : content.areas);
}

interface GeoMapProps {
  content: GeoContent;
  /** Mapbox, once the user has agreed to it and it has loaded. */
  streets: StreetMapKit | null;
}

export function GeoMap({ content, streets }: GeoMapProps): ReactElement {
  const { t } = useTranslation('map');
  const { distanceUnit } = usePreferences();
  const bounds = useBounds(content);
  if (bounds === null) {
    return (
      <View className="flex-1 items-center justify-center bg-sunken p-4">
        <Text color="inkSoft">{t('noPositions')}</Text>
      </View>
    );
  }
  const draw = (view: Viewport): ReactElement =>
    streets ? (
      <StreetDrawing kit={streets} content={content} view={view} />
    ) : (
      <PlainDrawing
        content={content}
        view={view}
        grid={{ step: scaleBarOf(view, distanceUnit).width, corner: bounds.min }}
      />
    );
  const caption = (view: Viewport): ReactElement => (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2">
      <ScaleRule bar={scaleBarOf(view, distanceUnit)} />
      {content.kind === 'pin' && (
        <Text selectable tabular variant="caption" color="inkSoft">
          {describePosition(content.position, t)}
        </Text>
      )}
    </View>
  );
  return (
    <Canvas
      label={describeMap(content, t)}
      bounds={bounds}
      framing={FRAMING}
      still={content.kind === 'pin'}
      touchableFoot={streets !== null}
      draw={draw}
      caption={caption}
    />
  );
}
