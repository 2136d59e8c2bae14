import type { Position } from '@gaugelark/core/geo/position';
import type { TFunction } from 'i18next';
import type { GeoContent } from './content';

/** Five decimals are about a metre. */
export function describePosition({ lat, lon }: Position, t: TFunction<'map'>): string {
  return t('coordinates', { lat: lat.toFixed(5), lon: lon.toFixed(5) });
}

export function describeMap(content: GeoContent, t: TFunction<'map'>): string {
  switch (content.kind) {
    case 'pin':
      return t('describe.pin', { coordinates: describePosition(content.position, t) });
    case 'track':
      return t('describe.track', { count: content.points.length });
    case 'areas':
      return t('describe.areas', { count: content.areas.length });
  }
}
