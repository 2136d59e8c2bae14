import { SEQUENCE_PRESETS } from '@gaugelark/core/drive/presets';
import {
  MAX_SEQUENCE_STEPS,
  STEP_TYPES,
  type TestSequence,
} from '@gaugelark/core/records/testSequence';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useController, useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { LITERAL, SchemaField } from '@/components/ui/SchemaField';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Tabs } from '@/components/ui/Tabs';
import { Text } from '@/components/ui/Text';
import { sequenceValues, takesHost, type CampaignForm } from './campaignForm';

const NEW_STEP = { type: 'ping', durationS: '10', target: '' } as const;

export function SequenceEditor({ form }: { form: CampaignForm }): ReactElement {
  const { t } = useTranslation('campaigns');
  const { control } = form;
  const steps = useFieldArray({ control, name: 'sequence.steps' });
  const loop = useController({ control, name: 'sequence.loop' }).field;
  const apply = (preset: TestSequence): void => {
    const values = sequenceValues(preset);
    form.setValue('sequence.name', values.name);
    loop.onChange(values.loop);
    steps.replace(values.steps);
  };
  return (
    <>
      <SectionTitle>{t('sequence.title')}</SectionTitle>
      <Card className="gap-3">
        <PresetChoice control={control} onChoose={apply} />
        <SwitchRow
          label={t('sequence.loop')}
          hint={t('sequence.loopHint')}
          value={loop.value}
          onChange={loop.onChange}
        />
      </Card>
      {steps.fields.map(({ id }, index) => (
        <StepCard
          key={id}
          control={control}
          index={index}
          onRaise={() => steps.swap(index, index - 1)}
          onRemove={steps.fields.length > 1 ? () => steps.remove(index) : null}
        />
      ))}
      <Button
        variant="outline"
        icon={Plus}
        label={t('sequence.addStep')}
        disabled={steps.fields.length >= MAX_SEQUENCE_STEPS}
        onPress={() => steps.append(NEW_STEP, { shouldFocus: false })}
      />
    </>
  );
}

interface PresetChoiceProps extends Pick<CampaignForm, 'control'> {
  onChoose: (preset: TestSequence) => void;
}

/** Asks before a preset takes the place of steps that were edited. */
function PresetChoice({ control, onChoose }: PresetChoiceProps): ReactElement {
  const { t } = useTranslation('campaigns');
  const sequence = useWatch({ control, name: 'sequence' });
  const [wanted, setWanted] = useState<TestSequence | null>(null);
  const named = (name: string): TestSequence | undefined =>
    SEQUENCE_PRESETS.find((preset) => preset.name === name);
  const base = named(sequence.name);
  const edited =
    base && JSON.stringify(sequenceValues(base).steps) !== JSON.stringify(sequence.steps);
  const choose = (preset?: TestSequence | null): void => {
    setWanted(null);
    if (preset) onChoose(preset);
  };
  return (
    <>
      <ChoiceField
        label={t('sequence.preset')}
        hint={t('sequence.presetHint')}
        value={sequence.name}
        choices={SEQUENCE_PRESETS.map(({ name }) => ({ value: name, label: name }))}
        onChange={(name) => (edited ? setWanted(named(name) ?? null) : choose(named(name)))}
      />
      {wanted && (
        <Notice
          tone="caution"
          message={t('sequence.replace', { name: wanted.name })}
          action={{ label: t('sequence.replaceConfirm'), onPress: () => choose(wanted) }}
        />
      )}
    </>
  );
}

interface StepCardProps extends Pick<CampaignForm, 'control'> {
  index: number;
  onRaise: () => void;
  /** Null for the only step. */
  onRemove: (() => void) | null;
}

function StepCard({ control, index, onRaise, onRemove }: StepCardProps): ReactElement {
  const { t } = useTranslation('campaigns');
  const path = `sequence.steps.${index}` as const;
  const { value: type, onChange } = useController({ control, name: `${path}.type` }).field;
  const step = { number: index + 1 };
  return (
    <Card className="gap-3" testID="sequence-step">
      <View className="flex-row items-center gap-2">
        <Text role="heading" aria-level={3} variant="heading" className="flex-1">
          {t('sequence.stepTitle', step)}
        </Text>
        {index > 0 && (
          <IconButton icon={ArrowUp} label={t('sequence.raise', step)} onPress={onRaise} />
        )}
        {onRemove && (
          <IconButton
            icon={Trash}
            color="danger"
            label={t('sequence.removeStep', step)}
            onPress={onRemove}
          />
        )}
      </View>
      <Tabs
        label={t('sequence.stepTitle', step)}
        value={type}
        choices={STEP_TYPES.map((value) => ({ value, label: t(`sequence.types.${value}`) }))}
        onChange={onChange}
      />
      <SchemaField
        control={control}
        name={`${path}.durationS`}
        label={t('sequence.seconds')}
        hint={type === 'speed' ? t('sequence.speedHint') : undefined}
        inputMode="numeric"
      />
      {takesHost(type) && (
        <SchemaField
          {...LITERAL}
          control={control}
          name={`${path}.target`}
          label={t('sequence.host')}
          hint={t(type === 'dns' ? 'sequence.dnsHint' : 'sequence.pingHint')}
          inputMode="url"
        />
      )}
    </Card>
  );
}
