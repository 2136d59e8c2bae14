import { LENGTH_UNITS, METRES_IN, type DistanceUnit } from '../format/units';
import { metresPerUnit } from './projection';
import type { Viewport } from './viewport';

export interface ScaleBar {
  /** In screen points. */
  width: number;
  amount: number;
  unit: keyof typeof METRES_IN;
}

const MAX_WIDTH = 96;

function roundedDown(amount: number): number {
  const power = 10 ** Math.floor(Math.log10(amount));
  return power * ([5, 2].find((step) => step * power <= amount) ?? 1);
}

/** The longest round distance that fits, true at the centre of a projected view. */
export function scaleBarOf(view: Viewport, preferred: DistanceUnit): ScaleBar {
  const metresPerPoint = metresPerUnit(view.center) / view.scale;
  const roomM = metresPerPoint * MAX_WIDTH;
  const [small, large] = LENGTH_UNITS[preferred];
  const unit = roomM >= METRES_IN[large] ? large : small;
  const amount = roundedDown(roomM / METRES_IN[unit]);
  return { width: (amount * METRES_IN[unit]) / metresPerPoint, amount, unit };
}
