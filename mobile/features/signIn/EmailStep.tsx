import { codeRequestSchema } from '@gaugelark/core/api/signIn';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { CallNotice } from '@/components/ui/CallNotice';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { LITERAL, SchemaField } from '@/components/ui/SchemaField';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { CodeRequest } from './CodeStep';
import { useRequestCode } from './queries';

interface EmailStepProps {
  serverUrl: string;
  /** What the field starts with. */
  email: string;
  expired?: boolean;
  onSent: (request: CodeRequest) => void;
}

export function EmailStep({ serverUrl, expired, onSent, ...typed }: EmailStepProps): ReactElement {
  const { t } = useTranslation('signIn');
  const request = useRequestCode(serverUrl);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: typed,
  });
  const submit = handleSubmit(({ email }) => {
    if (request.isPending) return;
    request.mutate(email, { onSuccess: ({ delivery }) => onSent({ serverUrl, email, delivery }) });
  });
  return (
    <Screen
      title={t('title')}
      subtitle={serverUrl}
      footer={<Button pill label={t('sendCode')} busy={request.isPending} onPress={submit} />}
    >
      {expired ? (
        <Notice tone="caution" title={t('expired.title')} message={t('expired.message')} />
      ) : (
        <Text color="inkSoft">{t('intro')}</Text>
      )}
      <Card>
        <SchemaField
          {...LITERAL}
          control={control}
          name="email"
          label={t('email')}
          placeholder={t('emailExample')}
          hint={t('emailHint')}
          inputMode="email"
          autoComplete="email"
          enterKeyHint="send"
          onSubmitEditing={() => void submit()}
        />
      </Card>
      <CallNotice error={request.error} />
    </Screen>
  );
}
