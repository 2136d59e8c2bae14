import type { TestSequence } from '@gaugelark/core/records/testSequence';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FactLine } from '@/components/ui/FactLine';
import { Text } from '@/components/ui/Text';

export function SequenceSummary({ sequence }: { sequence: TestSequence }): ReactElement {
  const { t } = useTranslation('campaigns');
  const steps = sequence.steps.map(({ type, durationS, target }) =>
    t(target === null ? 'sequence.step' : 'sequence.stepWithHost', {
      type: t(`sequence.types.${type}`),
      seconds: durationS,
      host: target ?? '',
    }),
  );
  return (
    <>
      <FactLine label={t('sequence.title')} value={sequence.name} />
      <Text variant="caption" color="inkSoft">
        {t(sequence.loop ? 'sequence.repeated' : 'sequence.once', { steps: steps.join(', ') })}
      </Text>
    </>
  );
}
