import { COMPARED_COUNT } from '@gaugelark/core/results/comparison';
import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';

interface CompareActionsProps {
  /** Null until the user starts to select. */
  selected: string[] | null;
  onChange: (selected: string[] | null) => void;
}

export function CompareActions({ selected, onChange }: CompareActionsProps): ReactElement {
  const { t } = useTranslation(['history', 'common']);
  if (selected === null) {
    return (
      <Button pill icon={ChartColumn} label={t('choice.begin')} onPress={() => onChange([])} />
    );
  }
  return (
    <View className="flex-row gap-2">
      <Button pill variant="outline" label={t('common:cancel')} onPress={() => onChange(null)} />
      <Button
        pill
        grow
        label={t('choice.confirm', { count: selected.length })}
        disabled={selected.length < COMPARED_COUNT.min}
        onPress={() => router.navigate(`/compare?ids=${selected.join(',')}`)}
      />
    </View>
  );
}
