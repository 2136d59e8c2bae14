import type { Grade } from '@gaugelark/core/rf/scales';
import { signalColors } from '@/theme/tokens';

const { strong, fair, weak, poor, unknown } = signalColors;
const BY_GRADE = [strong, fair, weak, poor] as const;

export function gradeColor(grade: Grade | null): string {
  return grade === null ? unknown : BY_GRADE[grade];
}
