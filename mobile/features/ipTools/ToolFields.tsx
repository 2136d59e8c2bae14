import { RECORD_TYPES, type RequestProblem } from '@gaugelark/core/ipTools/limits';
import type { ToolRequest } from '@gaugelark/core/ipTools/request';
import { DIAGNOSTIC_TOOLS } from '@gaugelark/core/records/diagnosticRun';
import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { Tabs } from '@/components/ui/Tabs';
import { TextField } from '@/components/ui/TextField';
import type { TypedValues } from './toolForm';

interface ToolFieldsProps {
  control: Control<TypedValues, unknown, ToolRequest>;
  onToolChange: (tool: TypedValues['tool']) => void;
  onSubmit: () => void;
}

const RECORD_CHOICES = RECORD_TYPES.map((type) => ({ value: type, label: type }));

/** The tabs share one form, so a host typed once serves every tool. */
export function ToolFields({ control, onToolChange, onSubmit }: ToolFieldsProps): ReactElement {
  const { t } = useTranslation('ipTools');
  const tool = useWatch({ control, name: 'tool' });
  const { field: recordType } = useController({ control, name: 'recordType' });
  const shared = {
    control,
    describeError: (code: string) => t(`problems.${code as RequestProblem}`),
    autoCapitalize: 'none',
    autoCorrect: false,
    enterKeyHint: 'go',
    onSubmitEditing: onSubmit,
  } as const;
  const amount = tool === 'ping' ? 'count' : 'maxHops';
  return (
    <>
      <Tabs
        label={t('tool')}
        value={tool}
        choices={DIAGNOSTIC_TOOLS.map((value) => ({ value, label: t(`tools.${value}`) }))}
        onChange={onToolChange}
      />
      <Card className="gap-3">
        <TextField
          {...shared}
          name="host"
          label={t('host.label')}
          placeholder={t('host.example')}
          inputMode="url"
          testID="ip-host"
        />
        {(tool === 'ping' || tool === 'traceroute') && (
          <TextField
            {...shared}
            key={amount}
            name={amount}
            label={t(`${amount}.label`)}
            hint={t(`${amount}.hint`)}
            inputMode="numeric"
          />
        )}
        {tool === 'dns' && (
          <ChoiceField
            label={t('recordType')}
            value={recordType.value}
            choices={RECORD_CHOICES}
            onChange={recordType.onChange}
          />
        )}
        {tool === 'portscan' && (
          <TextField
            {...shared}
            name="ports"
            label={t('ports.label')}
            placeholder={t('ports.example')}
            hint={t('ports.hint')}
            keyboardType="numbers-and-punctuation"
            testID="ip-ports"
          />
        )}
      </Card>
    </>
  );
}
