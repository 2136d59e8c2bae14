import { WORK_ORDER_TYPES, workOrderDraftSchema } from '@gaugelark/core/records/workOrder';
import { zodResolver } from '@hookform/resolvers/zod';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { FormScreen } from '@/components/ui/FormScreen';
import { SchemaField } from '@/components/ui/SchemaField';
import { DayField } from '@/features/campaigns/DayField';
import { typedDaySchema } from '@/features/campaigns/typedDaySchema';
import { useWork } from '@/features/campaigns/useWork';
import { useWorkChange } from '@/features/campaigns/useWorkChange';
import { createOrder } from '@/repositories/workOrders';
import { AssigneeField } from './AssigneeField';

const orderFormSchema = workOrderDraftSchema.extend({ dueDate: typedDaySchema });
const BLANK = { title: '', siteName: '', type: 'drive', assigneeId: null, dueDate: '' } as const;

export function NewWorkOrderScreen(): ReactElement {
  const params = useLocalSearchParams();
  const campaignId = orderFormSchema.shape.campaignId.safeParse(params.campaignId).data;
  return campaignId ? <OrderForm campaignId={campaignId} /> : <Redirect href="/campaigns" />;
}

function OrderForm({ campaignId }: { campaignId: string }): ReactElement {
  const { t } = useTranslation('workOrders');
  const campaign = useWork().data?.campaigns.find(({ id }) => id === campaignId);
  const save = useWorkChange(createOrder);
  const form = useForm({
    resolver: zodResolver(orderFormSchema),
    defaultValues: { ...BLANK, campaignId },
  });
  const { control } = form;
  const type = useController({ control, name: 'type' }).field;
  const assignee = useController({ control, name: 'assigneeId' }).field;
  return (
    <FormScreen
      title={t('form.title')}
      subtitle={campaign?.name}
      submitLabel={t('form.submit')}
      form={form}
      save={save}
      next={() => `/campaigns/${campaignId}`}
    >
      <Card className="gap-3">
        <SchemaField control={control} name="title" label={t('form.name')} />
        <SchemaField control={control} name="siteName" label={t('site')} />
        <ChoiceField
          label={t('type')}
          value={type.value}
          choices={WORK_ORDER_TYPES.map((value) => ({ value, label: t(`types.${value}`) }))}
          onChange={type.onChange}
        />
        <DayField control={control} name="dueDate" label={t('dueDate')} />
        <AssigneeField label={t('assignee')} value={assignee.value} onChange={assignee.onChange} />
      </Card>
    </FormScreen>
  );
}
