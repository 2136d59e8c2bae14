import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingItem } from '@/components/ui/MissingItem';
import { Screen } from '@/components/ui/Screen';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('notFound.title')}>
      <MissingItem title={t('notFound.heading')} message={t('notFound.message')} />
    </Screen>
  );
}
