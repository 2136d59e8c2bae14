import type { Direction } from '@gaugelark/core/speedtest/progress';
import type { ColorName } from '@/theme/tokens';

export const DIRECTION_COLORS: Record<Direction, ColorName> = {
  download: 'wine',
  upload: 'goldLine',
};
