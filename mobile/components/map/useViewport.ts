import { clamp, type Bounds, type Point, type Size } from '@gaugelark/core/geo/plane';
import { fitted, keptOver, panned, zoomed, type Viewport } from '@gaugelark/core/geo/viewport';
import { useState } from 'react';

/** How a kind of content is framed. Scales are screen points per world unit. */
export interface Framing {
  margin: number;
  /** The closest that the whole content is shown before the user zooms. */
  maxFitScale: number;
  /** The furthest and closest that the user can zoom, given the scale that shows everything. */
  zoomRange: (fitScale: number) => [number, number];
}

export interface ViewportControl {
  view: Viewport;
  /** False while the view shows everything and follows the content as it grows. */
  moved: boolean;
  pan: (by: Point) => void;
  /** Zooms about a point on the screen, or about the middle. */
  zoom: (factor: number, focus?: Point) => void;
  showAll: () => void;
}

export function useViewport(bounds: Bounds, size: Size, framing: Framing): ViewportControl {
  const [chosen, setChosen] = useState<Viewport | null>(null);
  const whole = fitted(bounds, size, framing.margin, framing.maxFitScale);
  const shown = (choice: Viewport | null): Viewport =>
    choice ? keptOver({ ...choice, ...size }, bounds) : whole;
  const middle = { x: size.width / 2, y: size.height / 2 };
  return {
    view: shown(chosen),
    moved: chosen !== null,
    pan: (by) => setChosen((choice) => panned(shown(choice), by)),
    zoom: (factor, focus = middle) =>
      setChosen((choice) => {
        const view = shown(choice);
        return zoomed(view, clamp(view.scale * factor, ...framing.zoomRange(whole.scale)), focus);
      }),
    showAll: () => setChosen(null),
  };
}
