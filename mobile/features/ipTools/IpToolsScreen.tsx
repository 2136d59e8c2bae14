import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Screen } from '@/components/ui/Screen';
import { DestinationNote } from '@/features/signIn/DestinationNote';
import { FollowingScroll } from './FollowingScroll';
import { RunNotices } from './RunNotices';
import { RunOutput } from './RunOutput';
import { ToolFields } from './ToolFields';
import { BLANK_FORM, toolFormSchema } from './toolForm';
import { useToolRun } from './useToolRun';

export function IpToolsScreen(): ReactElement {
  const { t } = useTranslation(['ipTools', 'common']);
  const tool = useToolRun();
  const { control, handleSubmit, setValue, clearErrors } = useForm({
    resolver: zodResolver(toolFormSchema),
    defaultValues: BLANK_FORM,
  });
  const submit = (): void =>
    void handleSubmit((request) => {
      // The output appears where the keyboard is.
      Keyboard.dismiss();
      tool.start(request);
    })();

  const action = tool.running ? (
    <Button pill variant="outline" label={t('common:cancel')} onPress={tool.cancel} />
  ) : (
    <Button pill icon={Play} label={t('run')} onPress={submit} testID="ip-run" />
  );
  return (
    <Screen scroll={false} title={t('title')} subtitle={t('subtitle')} footer={action}>
      <FollowingScroll running={tool.running}>
        <ToolFields
          control={control}
          onSubmit={submit}
          onToolChange={(next) => {
            clearErrors();
            setValue('tool', next);
          }}
        />
        <DestinationNote />
        {tool.run && <RunOutput run={tool.run} />}
        <RunNotices tool={tool} />
        <Button
          variant="outline"
          label={t('saved.title')}
          onPress={() => router.navigate('/ip-tools/runs')}
        />
      </FollowingScroll>
      <ConfirmDialog
        visible={tool.unconfirmedHost !== null}
        title={t('confirm.title', { host: tool.unconfirmedHost ?? '' })}
        message={t('confirm.message')}
        confirmLabel={t('confirm.action')}
        onConfirm={tool.confirm}
        onCancel={tool.dismiss}
      />
    </Screen>
  );
}
