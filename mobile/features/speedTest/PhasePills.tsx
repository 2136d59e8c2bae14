import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { StatusPill } from '@/components/ui/StatusPill';
import { stepOf, STEPS, type LiveProgress } from './liveProgress';

const TONES = { waiting: 'neutral', active: 'brand', done: 'good' } as const;

export function PhasePills({ live }: { live: LiveProgress }): ReactElement {
  const { t } = useTranslation(['speedTest', 'common']);
  const current = useStore(live, stepOf);
  const reached = STEPS.findIndex((step) => step === current);
  return (
    <View className="flex-row flex-wrap justify-center gap-2">
      {STEPS.map((step, index) => {
        const state = index < reached ? 'done' : index === reached ? 'active' : 'waiting';
        const label = t(`phase.${step}`);
        return (
          <View
            key={step}
            accessible
            role="img"
            aria-label={t('common:labelled', { label, value: t(`phaseState.${state}`) })}
          >
            <StatusPill label={label} tone={TONES[state]} />
          </View>
        );
      })}
    </View>
  );
}
