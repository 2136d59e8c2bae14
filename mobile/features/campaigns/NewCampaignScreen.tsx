import { DEFAULT_SEQUENCE } from '@gaugelark/core/drive/presets';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { FormScreen } from '@/components/ui/FormScreen';
import { SchemaField } from '@/components/ui/SchemaField';
import { useMembership } from '@/features/signIn/membership';
import { createCampaign } from '@/repositories/campaigns';
import { campaignFormSchema, sequenceValues } from './campaignForm';
import { DayField } from './DayField';
import { SequenceEditor } from './SequenceEditor';
import { useWorkChange } from './useWorkChange';

const BLANK = { name: '', description: '', startDate: '', endDate: '' };

export function NewCampaignScreen(): ReactElement {
  const { t } = useTranslation('campaigns');
  const { orgName } = useMembership();
  const save = useWorkChange(createCampaign);
  const form = useForm({
    resolver: zodResolver(campaignFormSchema),
    defaultValues: { ...BLANK, sequence: sequenceValues(DEFAULT_SEQUENCE) },
  });
  const { control } = form;
  return (
    <FormScreen
      title={t('form.title')}
      subtitle={orgName}
      submitLabel={t('form.submit')}
      form={form}
      save={save}
      next={({ id }) => `/campaigns/${id}`}
    >
      <Card className="gap-3">
        <SchemaField control={control} name="name" label={t('form.name')} />
        <SchemaField
          multiline
          control={control}
          name="description"
          label={t('form.description')}
          hint={t('form.optional')}
        />
        <DayField control={control} name="startDate" label={t('form.startDate')} />
        <DayField control={control} name="endDate" label={t('form.endDate')} />
      </Card>
      <SequenceEditor form={form} />
    </FormScreen>
  );
}
