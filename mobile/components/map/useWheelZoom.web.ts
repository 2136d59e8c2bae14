import { useEffect, useState } from 'react';
import type * as Phone from './useWheelZoom';

/** Three notches of a usual wheel double the scale. */
const PIXELS_PER_DOUBLING = 300;
const PIXELS_PER_LINE = 33;

export const useWheelZoom: typeof Phone.useWheelZoom = (zoom) => {
  const [element, setElement] = useState<unknown>(null);
  useEffect(() => {
    if (!(element instanceof HTMLElement)) return;
    const onWheel = (event: WheelEvent): void => {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      const inLines = event.deltaMode === WheelEvent.DOM_DELTA_LINE;
      const pixels = event.deltaY * (inLines ? PIXELS_PER_LINE : 1);
      zoom(2 ** (-pixels / PIXELS_PER_DOUBLING), {
        x: event.clientX - left,
        y: event.clientY - top,
      });
    };
    // React's own wheel listeners are passive, and so cannot keep the page from scrolling.
    element.addEventListener('wheel', onWheel, { passive: false });
    return () => element.removeEventListener('wheel', onWheel);
  }, [element, zoom]);
  return setElement;
};
