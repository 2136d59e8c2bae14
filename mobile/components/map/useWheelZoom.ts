import type { RefCallback } from 'react';
import type { View } from 'react-native';
import type { ViewportControl } from './useViewport';

/** Gives the ref of the view over which a mouse wheel zooms. Phones have no wheel. */
export function useWheelZoom(_zoom: ViewportControl['zoom']): RefCallback<View> | undefined {
  return undefined;
}
