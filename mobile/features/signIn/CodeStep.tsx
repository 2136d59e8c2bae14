import type { CallReply } from '@gaugelark/core/api/calls';
import { CODE_LIFETIME_MINUTES, codeVerificationSchema } from '@gaugelark/core/api/signIn';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { CallNotice } from '@/components/ui/CallNotice';
import { Card } from '@/components/ui/Card';
import { LITERAL, SchemaField } from '@/components/ui/SchemaField';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/services/toast';
import { useRequestCode, useSignIn } from './queries';

export interface CodeRequest extends CallReply<'requestCode'> {
  serverUrl: string;
  email: string;
}

interface CodeStepProps {
  request: CodeRequest;
  onOtherEmail: () => void;
}

export function CodeStep({ request, onOtherEmail }: CodeStepProps): ReactElement {
  const { t } = useTranslation('signIn');
  const { serverUrl, email, delivery } = request;
  const signIn = useSignIn(serverUrl, email);
  const resend = useRequestCode(serverUrl);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(codeVerificationSchema),
    defaultValues: { email, code: '' },
  });
  const submit = handleSubmit(({ code }) => {
    if (signIn.isPending) return;
    resend.reset();
    signIn.mutate(code);
  });
  const sendAgain = (): void => {
    signIn.reset();
    reset();
    resend.mutate(email, { onSuccess: () => showToast(t('resent')) });
  };
  return (
    <Screen
      title={t('title')}
      subtitle={serverUrl}
      footer={<Button pill label={t('signIn')} busy={signIn.isPending} onPress={submit} />}
    >
      <Text color="inkSoft">
        {t(`sent.${delivery}`, { email, minutes: CODE_LIFETIME_MINUTES })}
      </Text>
      <Card>
        <SchemaField
          {...LITERAL}
          autoFocus
          control={control}
          name="code"
          label={t('code')}
          inputMode="numeric"
          autoComplete="one-time-code"
          enterKeyHint="done"
          onSubmitEditing={() => void submit()}
        />
      </Card>
      <CallNotice error={signIn.error ?? resend.error} />
      <Button variant="quiet" label={t('resend')} busy={resend.isPending} onPress={sendAgain} />
      <Button variant="quiet" label={t('otherEmail')} onPress={onOtherEmail} />
    </Screen>
  );
}
