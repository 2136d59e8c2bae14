import type { AddressProblem } from '@gaugelark/core/address/serverAddress';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { FactLine } from '@/components/ui/FactLine';
import { TextField } from '@/components/ui/TextField';
import { serverUrlOf } from '@/repositories/preferences';
import { checkServer, type ServerProblem } from '@/repositories/serverCheck';
import { defaultServerUrl } from '@/services/defaultServer';
import { showToast } from '@/services/toast';
import { usePreferences } from '@/stores/preferences';
import { ChangeFailure } from './ChangeFailure';
import { serverFormSchema } from './serverForm';
import { SettingsSection } from './SettingsSection';
import { usePreferenceChange } from './usePreferenceChange';

export function ServerSection(): ReactElement {
  const { t } = useTranslation('settings');
  const preferences = usePreferences();
  const change = usePreferenceChange();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(serverFormSchema),
    values: { address: preferences.serverUrl ?? '' },
  });
  const check = useRef<AbortController>(null);
  useEffect(() => () => check.current?.abort(), []);

  async function checkAndKeep({ address }: { address: string }): Promise<void> {
    check.current?.abort();
    const { signal } = (check.current = new AbortController());
    const problem = await checkServer(address, signal);
    if (signal.aborted) return;
    if (problem) setError('address', { message: problem });
    else change.mutate({ serverUrl: address }, { onSuccess: () => showToast(t('server.saved')) });
  }

  function backToDefault(): void {
    check.current?.abort();
    change.mutate({ serverUrl: null });
  }

  const submit = (): void => void handleSubmit(checkAndKeep)();
  const isOwn = preferences.serverUrl !== null;
  const hasDefault = defaultServerUrl() !== null;
  return (
    <SettingsSection title={t('server.title')}>
      <FactLine
        label={t(isOwn || !hasDefault ? 'server.own' : 'server.default')}
        value={serverUrlOf(preferences)}
        missing={t('server.none')}
        testID="current-server"
      />
      <TextField
        control={control}
        name="address"
        label={t('server.address')}
        placeholder={t('server.example')}
        hint={t('server.hint')}
        describeError={(code) => t(`server.problems.${code as AddressProblem | ServerProblem}`)}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <Button label={t('server.save')} busy={formState.isSubmitting} onPress={submit} />
      {isOwn && (
        <Button
          variant="quiet"
          label={t(hasDefault ? 'server.reset' : 'server.forget')}
          onPress={backToDefault}
        />
      )}
      <ChangeFailure change={change} />
    </SettingsSection>
  );
}
