import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import type { ToolRun } from './useToolRun';

/** What the user can do about the last run. */
export function RunNotices({ tool }: { tool: ToolRun }): ReactElement {
  const { t } = useTranslation(['ipTools', 'common']);
  const { outcome, startError, saveError } = tool;
  return (
    <>
      {outcome?.kind === 'signedOut' && (
        <Notice
          tone="caution"
          message={t('signIn.message')}
          action={{ label: t('signIn.action'), onPress: () => router.navigate('/sign-in') }}
        />
      )}
      {outcome?.kind === 'noServer' && (
        <Notice
          tone="caution"
          message={t('noServer.message')}
          action={{ label: t('noServer.action'), onPress: () => router.navigate('/settings') }}
        />
      )}
      {startError && <Notice tone="danger" title={t('startFailed')} message={startError.message} />}
      {saveError && (
        <Notice
          tone="danger"
          title={t('saveFailed')}
          message={saveError.message}
          action={{ label: t('common:retry'), onPress: tool.saveAgain }}
        />
      )}
    </>
  );
}
