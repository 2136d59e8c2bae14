import type { ReactElement } from 'react';
import { Text } from './Text';

/** Names the cards below it. */
export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="label"
      color="inkSoft"
      className="mt-2 uppercase tracking-wide"
    >
      {children}
    </Text>
  );
}
