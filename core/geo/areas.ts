import type { Point } from './plane';
import type { Position } from './position';
import { project } from './projection';
import { toScreen, type Viewport } from './viewport';

export interface Area extends Position {
  label: string;
  count: number;
}

/** A bubble on the screen. It stands at the largest of the areas that it covers. */
export interface AreaBubble extends Point {
  count: number;
  labels: string[];
}

/** The screen room that a bubble and its label take. */
export const BUBBLE = { width: 96, height: 60 };

/** The areas in view. Those that would cover each other are added up, so no count is hidden. */
export function areaBubbles(areas: readonly Area[], view: Viewport): AreaBubble[] {
  const bubbles: AreaBubble[] = [];
  for (const area of [...areas].sort((a, b) => b.count - a.count)) {
    const { x, y } = toScreen(view, project(area, areas[0]));
    if (x < -BUBBLE.width || x > view.width + BUBBLE.width) continue;
    if (y < -BUBBLE.height || y > view.height + BUBBLE.height) continue;
    const covering = bubbles.find(
      (bubble) => Math.abs(bubble.x - x) < BUBBLE.width && Math.abs(bubble.y - y) < BUBBLE.height,
    );
    if (covering) {
      covering.count += area.count;
      covering.labels.push(area.label);
    } else {
      bubbles.push({ x, y, count: area.count, labels: [area.label] });
    }
  }
  return bubbles;
}
