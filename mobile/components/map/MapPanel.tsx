import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import type { GeoContent, MapContent } from './content';
import { GeoMap } from './GeoMap';
import { Legend } from './Legend';
import { PlanMap } from './PlanMap';
import { StreetMapChoice } from './StreetMapChoice';
import { useStreets } from './useStreets';

/** The framed part's height in points, or `fill` for the room left on a screen that stays still. */
type Height = number | 'fill';

interface FrameProps extends PropsWithChildren {
  content: MapContent;
  height: Height;
}

const PIN_HEIGHT = 180;
const MAP_HEIGHT = 360;

function Frame({ content, height, children }: FrameProps): ReactElement {
  return (
    <>
      <View
        className="overflow-hidden rounded-card border border-line bg-surface"
        style={height === 'fill' ? { flex: 1, minHeight: PIN_HEIGHT } : { height }}
      >
        {children}
      </View>
      {'scale' in content && <Legend scale={content.scale} />}
    </>
  );
}

function GeoPanel({ content, height }: { content: GeoContent; height: Height }): ReactElement {
  const { t } = useTranslation('map');
  const { kit, failed } = useStreets();
  return (
    <>
      <Frame content={content} height={height}>
        <GeoMap content={content} streets={kit} />
      </Frame>
      {failed && <Notice tone="caution" message={t('streets.loadFailed')} />}
      <StreetMapChoice />
    </>
  );
}

/** The app's one map: a result's pin, a drive's track, counted areas or a floor plan. */
export function MapPanel({
  content,
  height = content.kind === 'pin' ? PIN_HEIGHT : MAP_HEIGHT,
}: {
  content: MapContent;
  height?: Height;
}): ReactElement {
  return (
    <View testID="map" className={height === 'fill' ? 'flex-1 gap-2' : 'gap-2'}>
      {content.kind === 'plan' ? (
        <Frame content={content} height={height}>
          <PlanMap plan={content} />
        </Frame>
      ) : (
        <GeoPanel content={content} height={height} />
      )}
    </View>
  );
}
