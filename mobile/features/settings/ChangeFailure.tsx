import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import type { PreferenceChange } from './usePreferenceChange';

/** Says that a change could not be stored, and offers to store it again. */
export function ChangeFailure({ change }: { change: PreferenceChange }): ReactElement | null {
  const { t } = useTranslation(['settings', 'common']);
  if (!change.isError) return null;
  return (
    <Notice
      tone="danger"
      title={t('saveFailed')}
      message={t('saveFailedHint', { reason: change.error.message })}
      action={{ label: t('common:retry'), onPress: () => change.mutate(change.variables) }}
    />
  );
}
