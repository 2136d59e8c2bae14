import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CallNotice } from '@/components/ui/CallNotice';
import { Card } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useWorkChange } from '@/features/campaigns/useWorkChange';
import { assignOrder, type LocalOrder } from '@/repositories/workOrders';
import { showToast } from '@/services/toast';
import { AssigneeField } from './AssigneeField';
import { FinishButton } from './FinishButton';

export function ManagerActions({ order }: { order: LocalOrder }): ReactElement {
  const { t } = useTranslation('workOrders');
  const assignment = useWorkChange(assignOrder);
  const assign = (assigneeId: string | null): void =>
    assignment.mutate({ id: order.id, assigneeId }, { onSuccess: () => showToast(t('assigned')) });
  const { assigneeId } = assignment.isPending ? assignment.variables : order;
  return (
    <>
      <SectionTitle>{t('manage')}</SectionTitle>
      <Card className="gap-3">
        <AssigneeField label={t('assignTo')} value={assigneeId} onChange={assign} />
        <CallNotice error={assignment.error} />
        <FinishButton variant="outline" order={order} status="cancelled" />
      </Card>
    </>
  );
}
