import type { ReactElement } from 'react';
import { Text } from '@/components/ui/Text';

export function AxisLabel({ children }: { children: string }): ReactElement {
  return (
    <Text variant="caption" color="inkSoft" maxFontSizeMultiplier={1.4}>
      {children}
    </Text>
  );
}
