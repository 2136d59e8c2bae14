import type { DayRange } from '@gaugelark/core/results/filter';
import { zodResolver } from '@hookform/resolvers/zod';
import i18next from 'i18next';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DayField } from '@/features/campaigns/DayField';
import { writeDay } from '@/features/campaigns/days';
import { typedDaySchema } from '@/features/campaigns/typedDaySchema';

const rangeSchema = z
  .object({ from: typedDaySchema, to: typedDaySchema })
  .refine(({ from, to }) => !(to < from), {
    path: ['to'],
    error: () => i18next.t('history:days.reversed'),
  });

interface DayRangeFormProps {
  initial: DayRange;
  onApply: (days: DayRange) => void;
  onCancel: () => void;
}

export function DayRangeForm({ initial, onApply, onCancel }: DayRangeFormProps): ReactElement {
  const { t } = useTranslation(['history', 'common']);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(rangeSchema),
    defaultValues: { from: writeDay(initial.from), to: writeDay(initial.to) },
  });
  return (
    <Card className="gap-3">
      <DayField control={control} name="from" label={t('days.from')} />
      <DayField control={control} name="to" label={t('days.to')} />
      <View className="flex-row flex-wrap justify-end gap-2">
        <Button variant="quiet" label={t('common:cancel')} onPress={onCancel} />
        <Button label={t('days.apply')} onPress={handleSubmit((days) => onApply(days))} />
      </View>
    </Card>
  );
}
