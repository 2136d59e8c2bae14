import type { PropsWithChildren, ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';

export function SettingsSection({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <Card className="gap-3">{children}</Card>
    </>
  );
}
